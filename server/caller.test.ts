import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { json } from 'node:stream/consumers';

import { afterThisTest, startServer } from '@/test-support/caddy-server';
import { answerWell } from '@/test-support/loopback-model';
import { QUESTION } from '@/test-support/samples';

import { behindExpo } from './settings';

const PHONE = '::ffff:192.0.2.7';
const COMPUTER = '192.0.2.1';

jest.mock('expo/metro-config', () => ({ getDefaultConfig: () => ({ server: {} }) }));
jest.mock('node:os', () => ({
  ...jest.requireActual('node:os'),
  networkInterfaces: () => ({ wifi: [{ address: '192.0.2.1' }] }),
}));

/** Asks through Metro's proxy, as under `npm start`, on a loopback socket relabeled as `address`. */
async function askThroughMetro(address, headers = {}, environment = {}) {
  const { url, model, logs } = await startServer(behindExpo(environment), answerWell);
  process.env.CADDY_DEV_SERVER = url;
  jest.resetModules();
  const metro = createServer(jest.requireActual('@/metro.config').server.enhanceMiddleware());
  metro.on('connection', (socket) =>
    Object.defineProperty(socket, 'remoteAddress', { value: address }),
  );
  await once(metro.listen(0, '127.0.0.1'), 'listening');
  afterThisTest(() => metro.close().closeAllConnections());

  const asking = request(`http://127.0.0.1:${metro.address().port}/caddy`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
  });
  const [response] = await once(asking.end(JSON.stringify(QUESTION)), 'response');
  return {
    ...(await json(response)),
    status: response.statusCode,
    modelCalls: model.calls.length,
    logs,
  };
}

describe('under npm start, with a key set', () => {
  test.each([
    ['a browser', '::1', { Host: 'localhost:8081' }],
    ['a browser over IPv4', '::ffff:127.0.0.1', {}],
    ['a simulator', `::ffff:${COMPUTER}`, { Host: `${COMPUTER}:8081` }],
  ])('%s on this computer is answered', async (_, address, headers) => {
    expect(await askThroughMetro(address, headers)).toMatchObject({ status: 200 });
  });

  test.each([
    ['a phone', PHONE, { Host: `${COMPUTER}:8081` }],
    ['a phone whose headers say loopback', PHONE, { 'X-Forwarded-For': '127.0.0.1' }],
    ['a tunnel with its own name', '::1', { Host: 'tunnel.example' }],
    ['a tunnel that forwards', '::1', { 'X-Forwarded-For': PHONE }],
  ])('%s is refused, and told the setting', async (_, address, headers) => {
    expect(await askThroughMetro(address, headers)).toMatchObject({
      status: 403,
      modelCalls: 0,
      message: expect.stringContaining('CADDY_ALLOW_NETWORK=on'),
      logs: [expect.stringContaining('CADDY_ALLOW_NETWORK')],
    });
  });

  test.each([
    [{ CADDY_ALLOW_NETWORK: 'on' }, 200],
    [{ CADDY_ALLOW_NETWORK: ' ' }, 403],
    [{ HOST: '0.0.0.0' }, 403],
  ])('%j gets a phone %d', async (environment, status) => {
    expect(await askThroughMetro(PHONE, {}, environment)).toMatchObject({ status });
  });
});

test('under npm start, a model with no key answers a phone', async () => {
  expect(await askThroughMetro(PHONE, {}, { CADDY_MODEL_KEY: '' })).toMatchObject({ status: 200 });
});

test('behind the operator’s own proxy, a model with a key answers a phone', async () => {
  const { ask } = await startServer({ CADDY_TRUSTED_PROXIES: '1' }, answerWell);
  expect(await ask(QUESTION, { 'X-Forwarded-For': PHONE })).toMatchObject({ status: 200 });
});
