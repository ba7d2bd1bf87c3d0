import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';

import { CADDY_PATH } from '@/lib/caddy/contract';
import { askRulebook } from '@/lib/caddy/rulebook';

import { CaddyError } from './caddy-error';
import { createLimits } from './limits';
import { askModel } from './model';
import { readQuestion } from './read-question';
import type { ServerSettings } from './settings';

const MAX_BODY_BYTES = 8 * 1024;
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** POST /caddy. `log` gets one line a question, with nothing of the question or its sender. */
export function createApp(settings: ServerSettings, log: (line: string) => void): Hono {
  const { model, allowedOrigins } = settings;
  const limits = createLimits(settings);
  const app = new Hono();

  app.get('/health', (c) => c.json({ ok: true }));

  app.use(CADDY_PATH, async (c, next) => {
    const started = performance.now();
    await next();
    const failure =
      c.error instanceof CaddyError ? `${c.error.code} ${c.error.hint}` : c.error?.name;
    const took = Math.round(performance.now() - started);
    log(`${c.req.method} ${CADDY_PATH} ${c.res.status} ${took}ms ${failure ?? ''}`.trim());
  });

  app.use(
    CADDY_PATH,
    async (c, next) => {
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
      await limits.countModelCall(c);
      return c.json(await askModel(model, question, c.req.raw.signal));
    },
  );

  app.notFound((c) => refuse(c, new CaddyError('not_found')));
  app.onError((error, c) =>
    refuse(c, error instanceof CaddyError ? error : new CaddyError('model')),
  );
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

function refuse(c: Context, { code, message, status }: CaddyError): Response {
  return c.json({ error: code, message }, status);
}
