import { QUESTION } from '@/test-support/samples';

import { httpCaddy } from './http-service';
import { STAND_IN_ANSWER } from './stand-in';

const fetchSpy = jest.spyOn(globalThis, 'fetch');
const ask = (address = 'https://caddy.example/', input = QUESTION) =>
  httpCaddy({ address, allowPlainHttp: false }).ask(input);
const replyWith = (body, status = 200) =>
  fetchSpy.mockResolvedValue(
    new Response(typeof body === 'string' ? body : JSON.stringify(body), { status }),
  );

beforeEach(() => fetchSpy.mockReset().mockRejectedValue(new TypeError('fetch failed')));

test('sends the eight fields and nothing else, with no cookies', async () => {
  replyWith(STAND_IN_ANSWER);
  expect(await ask(undefined, { ...QUESTION, id: 'mine', bagClub: '7i' })).toEqual(STAND_IN_ANSWER);

  const [url, { body, credentials, headers }] = fetchSpy.mock.calls[0];
  expect([url, credentials]).toEqual(['https://caddy.example/caddy', 'omit']);
  expect(JSON.parse(body)).toEqual(QUESTION);
  expect(headers).toEqual({ 'Content-Type': 'application/json' });
});

test.each([
  '',
  'http://caddy.example',
  'http://localhost.example',
  'http://127.0.0.1@caddy.example',
])('a release build sends nothing to %j', async (address) => {
  expect(await ask(address)).toMatchObject({ error: 'not_configured' });
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('loopback needs no HTTPS, and a server that is down has its own message', async () => {
  expect(await ask('http://localhost:8787')).toMatchObject({ error: 'unreachable' });
});

test('an error comes back with its message', async () => {
  replyWith({ error: 'busy', message: 'Busy.' }, 503);
  expect(await ask()).toEqual({ error: 'busy', message: 'Busy.' });
});

test.each(['Just hit it.', '{"setup": 4}'])(
  'the malformed reply %j is one block under Setup',
  async (text) => {
    replyWith(text);
    expect(await ask()).toEqual({ setup: text, swing: '', club: '', mistake: '', model: null });
  },
);

test.each([
  ['<h1>Bad gateway</h1>', 502],
  ['', 200],
  ['x'.repeat(9000), 200],
])('unusable reply %# is a failure, not advice', async (body, status) => {
  replyWith(body, status);
  expect(await ask()).toMatchObject({ error: 'bad_reply' });
});
