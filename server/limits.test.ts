import { fakeDeadlines, startServer, until } from '@/test-support/caddy-server';
import { answerWell, fails, says } from '@/test-support/loopback-model';
import { QUESTION } from '@/test-support/samples';

describe('the per-minute limit', () => {
  const from = (address) => ({ 'X-Forwarded-For': address });

  test('one caller is limited, whatever X-Forwarded-For claims', async () => {
    const { ask, logs } = await startServer({ CADDY_RATE_PER_MINUTE: '1' });
    expect((await ask(QUESTION, from('192.0.2.1'))).status).toBe(200);
    const second = await ask(QUESTION, from('192.0.2.2'));
    expect(second).toMatchObject({ status: 429, error: 'rate_limited' });
    expect(Number(second.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect(logs[1]).toContain('CADDY_RATE_PER_MINUTE');
  });

  test.each([
    ['192.0.2.1', '192.0.2.2', 200],
    ['192.0.2.1', '192.0.2.9, 192.0.2.1', 429],
    ['192.0.2.1:5001', '192.0.2.1:5002', 429],
    ['192.0.2.1:5001', '192.0.2.2:5001', 200],
    ['192.0.2.1', '::ffff:192.0.2.1', 429],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
    ['2001:db8::1', '2001:DB8:0:0:ffff:0:0:2', 429],
    ['2001:db8::1', '[2001:db8::2]:443', 429],
    ['2001:db8::1', '2001:db8:0:1::1', 200],
    ['unknown', 'nonsense', 429],
  ])('behind a proxy, %s and then %s gets %d', async (first, second, status) => {
    const { ask } = await startServer({ CADDY_RATE_PER_MINUTE: '1', CADDY_TRUSTED_PROXIES: '1' });
    expect((await ask(QUESTION, from(first))).status).toBe(200);
    expect((await ask(QUESTION, from(second))).status).toBe(status);
  });
});

describe('the daily cap', () => {
  /** A cap of one, before a model that responds as given at first, and well after that. */
  const startCapped = (...responses) =>
    startServer({ CADDY_DAILY_CAP: '1' }, (response) =>
      (responses.shift() ?? answerWell)(response),
    );

  test('counts model calls only, and has its own line in the log', async () => {
    const { ask, model, logs } = await startCapped();
    await ask('nonsense');
    expect((await ask()).status).toBe(200);
    expect(await ask()).toMatchObject({ status: 429, message: expect.stringContaining('today') });
    expect(model.calls).toHaveLength(1);
    expect(logs[2]).toContain('CADDY_DAILY_CAP');
  });

  test.each([
    ['a 500', fails(500), 502],
    ['a 503', fails(503), 503],
    ['a wrong key', fails(401), 502],
    ['a gateway’s page', fails(200), 502],
    ['an error midway', says('Take', 'error'), 502],
    ['a dropped connection', (response) => response.destroy(), 502],
    ['a model that hangs', () => jest.advanceTimersByTime(18_000), 504],
  ])('is not used up by %s', async (_, outage, status) => {
    const { ask } = await startCapped(outage, outage);
    fakeDeadlines();
    for (const expected of [status, status, 200, 429]) expect((await ask()).status).toBe(expected);
  });

  test('is held by an open call, and not used up by those turned away meanwhile', async () => {
    const open = [];
    const { ask } = await startCapped((response) => open.push(response));
    const first = ask();
    await until(() => open.length > 0);
    expect((await ask()).status).toBe(429);
    fails(500)(open[0]);
    await first;
    expect((await ask()).status).toBe(200);
  });

  test('counts an answer that was cut off, since it is billed', async () => {
    const { ask } = await startCapped(says('Take', 'length'));
    expect((await ask()).status).toBe(502);
    expect((await ask()).status).toBe(429);
  });

  test('cannot be dodged by hanging up', async () => {
    const phone = new AbortController();
    const { ask, logs } = await startCapped(() => phone.abort());
    await expect(ask(QUESTION, {}, { signal: phone.signal })).rejects.toThrow();
    await until(() => logs.length > 0);
    expect((await ask()).status).toBe(429);
  });
});
