import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';

import { afterThisTest, askerOf } from '@/test-support/caddy-server';

async function spawnServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { PORT: '0' },
  });
  afterThisTest(() => child.kill('SIGKILL'));
  const [greeting] = await once(child.stdout, 'data');
  const [url, port] = /http:\S+:(\d+)/.exec(greeting);
  return { child, url, port: Number(port), ask: askerOf(url) };
}

test('a closed log pipe does not end the process', async () => {
  const { child, ask } = await spawnServer();
  child.stderr.destroy();
  await once(child.stdout.destroy(), 'close');
  for (let asked = 0; asked < 5; asked++) expect((await ask()).status).toBe(200);
});

test('SIGTERM ends the process cleanly, with a silent socket open', async () => {
  const { child, port, ask } = await spawnServer();
  await once(connect(port, '127.0.0.1').resume(), 'connect');
  await ask();
  child.kill('SIGTERM');
  expect(await once(child, 'exit')).toEqual([0, null]);
});

// In Jest's own process, Node's errors are not instances of Error, and Hono passes them by.
test.each([
  ['with a length', { 'Content-Length': '100' }],
  ['in chunks', {}],
])('an upload %s that is aborted is not blamed on the model', async (_, headers) => {
  const { child, url } = await spawnServer();
  const upload = request(`${url}/caddy`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
  });
  upload.write('{"lie":', () => upload.destroy());
  const [[line]] = await Promise.all([once(child.stdout, 'data'), once(upload, 'error')]);
  expect(String(line)).toMatch(/^POST \/caddy 400 \d+ms invalid_request \(the caller hung up\)/);
});
