import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export const MODEL_ADVICE = {
  setup: 'Ball back, grip down.',
  swing: 'Three-quarter swing.',
  club: 'The club you carry 173 yd.',
  mistake: 'Swinging harder.',
};

export interface ModelCall {
  url: string | undefined;
  headers: IncomingHttpHeaders;
  body: Record<string, unknown> & { messages: { role: string; content: string }[] };
}

export function completion(choice: object) {
  return (response: ServerResponse) => void response.end(JSON.stringify({ choices: [choice] }));
}

export function says(content: unknown, finishReason = 'stop') {
  return completion({ message: { content }, finish_reason: finishReason });
}

export function fails(status: number, headers = {}) {
  return (response: ServerResponse) =>
    void response.writeHead(status, headers).end('upstream secret');
}

export const answerWell = says(JSON.stringify(MODEL_ADVICE));

/** A Chat Completions server on loopback, which records what it is sent. */
export async function loopbackModel(respond: (response: ServerResponse) => void = answerWell) {
  const calls: ModelCall[] = [];
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as ModelCall['body'];
    calls.push({ url: request.url, headers: request.headers, body });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    calls,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    stop: () => void server.close().closeAllConnections(),
  };
}
