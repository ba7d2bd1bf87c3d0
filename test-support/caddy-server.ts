import type { ServerResponse } from 'node:http';

import { createApp } from '@/server/app';
import { listen } from '@/server/listen';
import { parseEnvironment, type Environment } from '@/server/settings';

import { loopbackModel } from './loopback-model';
import { QUESTION } from './samples';

export const MODEL_KEY = 'sk-test-key';

const cleanups: (() => void)[] = [];

afterEach(() => {
  jest.useRealTimers();
  for (const cleanup of cleanups.splice(0)) cleanup();
});

export function afterThisTest(cleanup: () => void) {
  cleanups.push(cleanup);
}

/** The real server on loopback. With `respond`, it stands in front of a loopback model. */
export async function startServer(
  environment: Environment = {},
  respond?: (response: ServerResponse) => void,
) {
  const model = respond && (await loopbackModel(respond));
  afterThisTest(() => model?.stop());
  const settings = parseEnvironment({
    ...(model && {
      CADDY_MODEL_URL: model.url,
      CADDY_MODEL: 'test-model',
      CADDY_MODEL_KEY: MODEL_KEY,
    }),
    ...environment,
  });

  const logs: string[] = [];
  const app = createApp(settings, (line) => logs.push(line.replace(/ \d+ms/, '')));
  const listening = await listen(app, '127.0.0.1', 0);
  afterThisTest(() => listening.server.close().closeAllConnections());
  return { ...listening, ask: askerOf(listening.url), logs, model };
}

export function askerOf(url: string) {
  return async (body: unknown = QUESTION, headers = {}, init = {}) => {
    const response = await fetch(`${url}/caddy`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
      ...init,
    });
    return { status: response.status, headers: response.headers, ...(await response.json()) };
  };
}

/** Fakes the server's deadlines, and leaves sockets running. */
export function fakeDeadlines() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
}

export async function until(isSo: () => boolean) {
  let isTestOver = false;
  afterThisTest(() => (isTestOver = true));
  while (!isSo() && !isTestOver) await new Promise(setImmediate);
}
