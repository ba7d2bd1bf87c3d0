import type { Context } from 'hono';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { CaddyError, type FailureKind } from './caddy-error';
import { callerKey } from './caller';
import type { ServerSettings } from './settings';

const MINUTE_S = 60;
const DAY_S = 24 * 60 * 60;
const EVERYONE = 'all';
const HINTS = {
  too_often: 'per-minute limit: see CADDY_RATE_PER_MINUTE',
  daily_cap: 'daily cap: see CADDY_DAILY_CAP',
};

/**
 * The model was never asked, or was down. A bad answer is still billed, and so is one that the
 * caller hung up on, so those count.
 */
const UNCOUNTED: FailureKind[] = ['daily_cap', 'outage', 'busy', 'timeout'];

/** Each throws once its limit is spent. */
interface Limits {
  countCaller: (c: Context) => Promise<void>;
  withinDailyCap: <T>(c: Context, callModel: () => Promise<T>) => Promise<T>;
}

export function createLimits({ ratePerMinute, dailyCap, trustedProxies }: ServerSettings): Limits {
  const callers = new RateLimiterMemory({ points: ratePerMinute, duration: MINUTE_S });
  const modelCalls = new RateLimiterMemory({ points: dailyCap, duration: DAY_S });

  return {
    countCaller: (c) => spend(c, callers, callerKey(c, trustedProxies), 'too_often'),

    // Counts first and gives back after, so that calls made at once cannot pass the cap together.
    async withinDailyCap(c, callModel) {
      try {
        await spend(c, modelCalls, EVERYONE, 'daily_cap');
        return await callModel();
      } catch (error) {
        if (error instanceof CaddyError && UNCOUNTED.includes(error.kind)) {
          await modelCalls.reward(EVERYONE);
        }
        throw error;
      }
    },
  };
}

async function spend(
  c: Context,
  limiter: RateLimiterMemory,
  key: string,
  failure: keyof typeof HINTS,
): Promise<void> {
  await limiter.consume(key).catch(({ msBeforeNext }: { msBeforeNext: number }) => {
    c.header('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
    throw new CaddyError(failure, HINTS[failure]);
  });
}
