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

test('an error’s message is never markup', async () => {
  replyWith({ error: 'proxy', message: '<h1>Bad gateway</h1>' }, 502);
  expect(await ask()).toEqual({
    error: 'proxy',
    message: 'The caddy could not answer. Try again.',
  });
});

test('plain text is one block under Setup', async () => {
  replyWith('Just hit it.');
  expect(await ask()).toEqual({
    setup: 'Just hit it.',
    swing: '',
    club: '',
    mistake: '',
    model: null,
  });
});

test('the sections that came are the answer when one is missing', async () => {
  replyWith({ ...STAND_IN_ANSWER, swing: undefined });
  expect(await ask()).toEqual({ ...STAND_IN_ANSWER, swing: '' });
});

test('a server that passes on its model’s thinking and prose is understood', async () => {
  replyWith(`<think>{"setup":"Draft"}</think>Here: ${JSON.stringify(STAND_IN_ANSWER)}`);
  expect(await ask()).toEqual({ ...STAND_IN_ANSWER, model: null });
});

test('a captive portal’s page is a failure that points at the Wi-Fi', async () => {
  replyWith('<!DOCTYPE html><html><body>Welcome to the clubhouse</body></html>');
  expect(await ask()).toEqual({ error: 'bad_reply', message: expect.stringContaining('Wi-Fi') });
});

test.each([
  ['<h1>Bad gateway</h1>', 502],
  ['', 200],
  ['{}', 200],
  ['{"setup":"Ball back.","sw', 200],
  ['x'.repeat(9000), 200],
])('unusable reply %# is a failure, not advice', async (body, status) => {
  replyWith(body, status);
  expect(await ask()).toMatchObject({ error: 'bad_reply' });
});
