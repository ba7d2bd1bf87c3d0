import { askRulebook } from '@/lib/caddy/rulebook';
import { startServer } from '@/test-support/caddy-server';
import { answerWell } from '@/test-support/loopback-model';
import { QUESTION } from '@/test-support/samples';

test('with no model, the rulebook answers under its own name', async () => {
  const { ask } = await startServer();
  expect(await ask()).toMatchObject({
    status: 200,
    ...askRulebook(QUESTION),
    model: 'Built-in rulebook (no AI model)',
  });
});

test('500 emoji are within the limits', async () => {
  const { ask } = await startServer();
  expect((await ask({ ...QUESTION, notes: '😀'.repeat(500) })).status).toBe(200);
});

describe('a bad question', () => {
  test.each([
    ['not JSON', '{"lie":', 400, 'invalid_request'],
    ['a missing field', { ...QUESTION, notes: undefined }, 400, 'invalid_request'],
    ['an extra field', { ...QUESTION, handedness: 'left' }, 400, 'invalid_request'],
    ['an unknown lie', { ...QUESTION, lie: 'lake' }, 400, 'invalid_request'],
    ['a number as text', { ...QUESTION, windMph: '10' }, 400, 'invalid_request'],
    ['a distance out of range', { ...QUESTION, distanceYd: 701 }, 400, 'invalid_request'],
    ['501 characters of notes', { ...QUESTION, notes: 'x'.repeat(501) }, 400, 'invalid_request'],
    ['a body over 8 KB', { ...QUESTION, notes: 'x'.repeat(8200) }, 413, 'too_large'],
  ])('%s never reaches the model', async (_, body, status, error) => {
    const { ask, model } = await startServer({}, answerWell);
    expect(await ask(body)).toMatchObject({ status, error, message: expect.any(String) });
    expect(model.calls).toEqual([]);
  });

  test.each([
    [{ ...QUESTION, notes: undefined }, /\. Check notes\.$/],
    [{ ...QUESTION, lie: '<b>lake', windMph: '10' }, /\. Check lie, windMph\.$/],
    [{ ...QUESTION, '<b>hand': 'left' }, /\. Send one JSON object with only lie, .*, notes\.$/],
    ['{"<b>lie":', /\. Send one JSON object/],
  ])('is told which field is at fault, and never its own text: %#', async (body, advice) => {
    const { message } = await (await startServer()).ask(body);
    expect(message).toMatch(advice);
    expect(message).not.toContain('<b>');
  });

  test('a body over 8 KB is refused when it comes with no length, too', async () => {
    const { ask } = await startServer();
    const body = new Blob(['x'.repeat(9000)]).stream();
    expect(await ask('', {}, { body, duplex: 'half' })).toMatchObject({ status: 413 });
  });

  test('another content type or method is refused', async () => {
    const { ask } = await startServer();
    expect(await ask(QUESTION, { 'Content-Type': 'text/plain' })).toMatchObject({
      status: 415,
      error: 'invalid_request',
    });
    expect(await ask(QUESTION, {}, { method: 'PUT' })).toMatchObject({
      status: 404,
      error: 'not_found',
    });
  });
});

test('a browser gets in only from a listed origin or the server’s own', async () => {
  const { ask, url } = await startServer({ CADDY_ALLOWED_ORIGINS: 'https://golf.example/' });
  const listed = await ask('nonsense', { Origin: 'https://golf.example' });
  expect(listed.headers.get('Access-Control-Allow-Origin')).toBe('https://golf.example');
  expect((await ask(QUESTION, { Origin: url })).status).toBe(200);
  expect(await ask(QUESTION, { Origin: 'https://other.example' })).toMatchObject({
    status: 403,
    error: 'forbidden_origin',
  });
});

test('the log holds a status and a time, and nothing of the shot, the caller or the key', async () => {
  const { ask, logs } = await startServer({}, answerWell);
  await ask({ ...QUESTION, notes: 'private' });
  await ask({ ...QUESTION, lie: 'private' });
  expect(logs).toEqual(['POST /caddy 200', 'POST /caddy 400 invalid_request']);
});
