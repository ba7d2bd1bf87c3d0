import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

/** A question is small, so a caller that takes longer than this to send one is dropped. */
const RECEIVE_TIMEOUT_MS = 10_000;
/** Left to itself, Node looks for such callers only every 30 s. */
const RECEIVE_CHECK_MS = 250;
/** Long enough for an open question to reach the model's deadline. */
const STOP_TIMEOUT_MS = 19_000;

export interface Listening {
  server: Server;
  url: string;
  /** Takes no more callers, and drops every connection once the open requests are answered. */
  stop: () => void;
}

export async function listen(app: Hono, host: string, port: number): Promise<Listening> {
  const server = createServer(
    { requestTimeout: RECEIVE_TIMEOUT_MS, connectionsCheckingInterval: RECEIVE_CHECK_MS },
    getRequestListener(app.fetch),
  );
  const stop = gracefulStop(server);
  await once(server.listen(port, host), 'listening');
  const bound = server.address() as AddressInfo;
  return { server, stop, url: `http://${host.includes(':') ? `[${host}]` : host}:${bound.port}` };
}

/** `close()` alone waits on a silent socket for ever, since it also ends Node's timeout checks. */
function gracefulStop(server: Server): () => void {
  let openRequests = 0;
  function dropIfDone(): void {
    if (!server.listening && openRequests === 0) server.closeAllConnections();
  }

  server.on('request', (_, response) => {
    openRequests++;
    response.once('close', () => {
      openRequests--;
      dropIfDone();
    });
  });

  return () => {
    server.close();
    dropIfDone();
    setTimeout(() => server.closeAllConnections(), STOP_TIMEOUT_MS).unref();
  };
}
