import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';

import { CADDY_PATH } from '@/lib/caddy/contract';
import { askRulebook } from '@/lib/caddy/rulebook';

import { CaddyError, callerHungUp } from './caddy-error';
import { isFromThisMachine } from './caller';
import { createLimits } from './limits';
import { askModel } from './model';
import { readQuestion } from './read-question';
import type { ServerSettings } from './settings';

const MAX_BODY_BYTES = 8 * 1024;
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** POST /caddy. `log` gets one line a question, with nothing of the question or its sender. */
export function createApp(settings: ServerSettings, log: (line: string) => void): Hono {
  const { model, allowedOrigins, isLocalOnly } = settings;
  const limits = createLimits(settings);
  const app = new Hono();

  app.get('/health', (c) => c.json({ ok: true }));

  app.use(CADDY_PATH, async (c, next) => {
    const started = performance.now();
    await next();
    const took = Math.round(performance.now() - started);
    const cause = c.error ? causeOf(asCaddyError(c.error, c)) : '';
    log(`${c.req.method} ${CADDY_PATH} ${c.res.status} ${took}ms ${cause}`.trim());
  });

  app.use(
    CADDY_PATH,
    async (c, next) => {
      if (isLocalOnly && !isFromThisMachine(c)) {
        throw new CaddyError('other_machine', 'see CADDY_ALLOW_NETWORK');
      }
      if (!isWelcome(c, allowedOrigins)) throw new CaddyError('origin');
      c.header('Cache-Control', 'no-store');
      await next();
    },
    cors({ origin: allowedOrigins, allowMethods: ['POST'], allowHeaders: ['Content-Type'] }),
  );

  app.post(
    CADDY_PATH,
    async (c, next) => {
      await limits.countCaller(c);
      await next();
    },
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError() {
        throw new CaddyError('too_large');
      },
    }),
    async (c) => {
      const question = await readQuestion(c);
      if (!model) return c.json(askRulebook(question));
      const { signal } = c.req.raw;
      return c.json(await limits.withinDailyCap(c, () => askModel(model, question, signal)));
    },
  );

  app.notFound((c) => refuse(c, new CaddyError('not_found')));
  app.onError((error, c) => refuse(c, asCaddyError(error, c)));
  return app;
}

/**
 * Phones send no Origin. A page is let in if it is listed, or is this server's own on loopback.
 * Any other name has to be listed, because a stranger's domain can be pointed at this address.
 */
function isWelcome(c: Context, allowedOrigins: readonly string[]): boolean {
  const { origin, host = '' } = c.req.header();
  if (origin === undefined || allowedOrigins.includes(origin)) return true;
  return LOOPBACK_HOST.test(host) && origin === `http://${host}`;
}

/** An upload that stops midway throws from whatever was reading it. */
function asCaddyError(error: Error, c: Context): CaddyError {
  if (error instanceof CaddyError) return error;
  return c.req.raw.signal.aborted ? callerHungUp() : new CaddyError('unexpected', error.name);
}

function causeOf({ code, hint }: CaddyError): string {
  return hint ? `${code} (${hint})` : code;
}

function refuse(c: Context, { code, message, status }: CaddyError): Response {
  return c.json({ error: code, message }, status);
}
