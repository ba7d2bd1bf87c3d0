import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { CaddyError } from './caddy-error';
import type { ServerSettings } from './settings';

const MINUTE_S = 60;
const DAY_S = 24 * 60 * 60;

interface Limits {
  /** Each counts one use, and throws once the limit is spent. */
  countCaller: (c: Context) => Promise<void>;
  countModelCall: (c: Context) => Promise<void>;
}

export function createLimits({ ratePerMinute, dailyCap, trustedProxies }: ServerSettings): Limits {
  const callers = new RateLimiterMemory({ points: ratePerMinute, duration: MINUTE_S });
  const modelCalls = new RateLimiterMemory({ points: dailyCap, duration: DAY_S });

  return {
    countCaller: (c) => spend(c, callers, callerOf(c, trustedProxies), 'too_often'),
    countModelCall: (c) => spend(c, modelCalls, 'all', 'daily_cap'),
  };
}

async function spend(
  c: Context,
  limiter: RateLimiterMemory,
  key: string,
  failure: 'too_often' | 'daily_cap',
): Promise<void> {
  await limiter.consume(key).catch(({ msBeforeNext }: { msBeforeNext: number }) => {
    c.header('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
    throw new CaddyError(failure);
  });
}

/** Each trusted proxy appends one address. Anything to the left of those is the caller's claim. */
function callerOf(c: Context, trustedProxies: number): string {
  const forwarded = c.req.header('X-Forwarded-For')?.split(',').at(-trustedProxies)?.trim();
  return (trustedProxies > 0 && forwarded) || (getConnInfo(c).remote.address ?? 'unknown');
}
