import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

/** A question is small, so a caller that takes longer than this to send one is dropped. */
const RECEIVE_TIMEOUT_MS = 10_000;

export interface Listening {
  server: Server;
  url: string;
}

export async function listen(app: Hono, host: string, port: number): Promise<Listening> {
  const server = createServer(
    { requestTimeout: RECEIVE_TIMEOUT_MS },
    getRequestListener(app.fetch),
  );
  await once(server.listen(port, host), 'listening');
  const bound = server.address() as AddressInfo;
  return { server, url: `http://${host.includes(':') ? `[${host}]` : host}:${bound.port}` };
}
