import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { fakeDeadlines, startServer } from '@/test-support/caddy-server';
import { answerWell, MODEL_ADVICE } from '@/test-support/loopback-model';

const HEADERS = 'POST /caddy HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n';
const HALF_A_BODY = `${HEADERS}Content-Length: 100\r\n\r\n{"lie":`;

/** Connects, sends this much, and goes quiet. */
async function stallAfter(server, sent) {
  const socket = connect(server.address().port, '127.0.0.1');
  socket.write(sent);
  await once(server, sent.includes('\r\n\r\n') ? 'request' : 'connection');
  return socket;
}

test.each([
  ['nothing', ''],
  ['half its headers', HEADERS],
  ['half its body', HALF_A_BODY],
])('a caller that sends %s is dropped at the receive timeout', async (_, sent) => {
  const { server } = await startServer();
  expect(server.requestTimeout + server.connectionsCheckingInterval).toBeLessThan(10_500);
  // Node's own clock cannot be faked, so the wait is cut short instead.
  Object.assign(server, { requestTimeout: 200, headersTimeout: 200 });
  expect(await text(await stallAfter(server, sent))).toContain('408 Request Timeout');
});

describe('stopping', () => {
  test('answers the open question, and then does not wait for a silent socket', async () => {
    const { ask, server, stop } = await startServer({}, (response) => {
      stop();
      jest.advanceTimersByTime(17_000);
      answerWell(response);
    });
    await stallAfter(server, '');
    fakeDeadlines();
    const [reply] = await Promise.all([ask(), once(server, 'close')]);
    expect(reply).toMatchObject(MODEL_ADVICE);
  });

  test('gives up on a stalled upload within 20 s', async () => {
    const { server, stop } = await startServer();
    const socket = await stallAfter(server, HALF_A_BODY);
    fakeDeadlines();
    stop();
    jest.advanceTimersByTime(19_500);
    const [received] = await Promise.all([text(socket), once(server, 'close')]);
    expect(received).toBe('');
  });
});
