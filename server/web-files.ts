import { extname } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { etag } from 'hono/etag';
import { secureHeaders } from 'hono/secure-headers';

import { CADDY_PATH } from '@/lib/caddy/contract';

/** Expo puts an MD5 of the content in the name of each bundle and asset. */
export const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** The exported web app in `root`. Mount it after the API, whose routes then come first. */
export function webFiles(root: string): Hono {
  const app = new Hono();
  app.get(
    '*',
    secureHeaders(),
    ignoreRange,
    etag(),
    cacheControl,
    serveStatic({ root, precompressed: true, rewriteRequestPath: fileFor }),
  );
  return app;
}

/** A screen's address, such as /putt, has no file of its own. */
function fileFor(path: string): string {
  return extname(path) || path === CADDY_PATH ? path : '/index.html';
}

/** serveStatic throws on a bad Range. The app asks for none, and HTTP lets a server ignore it. */
const ignoreRange: MiddlewareHandler = (c, next) => {
  c.req.raw.headers.delete('Range');
  return next();
};

const cacheControl: MiddlewareHandler = async (c, next) => {
  await next();
  const neverChanges = c.res.ok && HASHED_NAME.test(c.req.path);
  c.header('Cache-Control', neverChanges ? 'public, max-age=31536000, immutable' : 'no-cache');
};
