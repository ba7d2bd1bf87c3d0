import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { createApp } from './app';
import { listen } from './listen';
import { parseEnvironment } from './settings';
import { webFiles } from './web-files';

const HASH = '0123456789abcdef'.repeat(2);
const BUNDLE = `/index-${HASH}.js`;
const PAGE = '<!doctype html><title>Golf Caddy</title>';
const FILES = {
  '/index.html': PAGE,
  '/sw.js': '// worker\n'.repeat(200),
  '/manifest.json': '{}',
  [`/Fraunces.${HASH}.ttf`]: 'font',
  [BUNDLE]: 'plain',
  [`${BUNDLE}.br`]: brotliCompressSync('from .br'),
  [`${BUNDLE}.gz`]: gzipSync('from .gz'),
};

const root = mkdtempSync(join(tmpdir(), 'golf-caddy-web-'));
let running;

beforeAll(async () => {
  for (const [name, content] of Object.entries(FILES)) writeFileSync(join(root, name), content);
  const app = createApp(parseEnvironment({}), () => {}).route('/', webFiles(root));
  running = await listen(app, '127.0.0.1', 0);
});

afterAll(() => {
  running.server.close().closeAllConnections();
  rmSync(root, { recursive: true });
});

async function get(path, headers = {}) {
  const response = await fetch(running.url + path, { headers });
  const text = await response.text();
  return { ...Object.fromEntries(response.headers), status: response.status, text };
}

test.each([
  ['gzip, br', 'from .br'],
  ['gzip', 'from .gz'],
  ['identity', 'plain'],
])('a browser that accepts %s gets the matching file', async (encodings, text) => {
  expect(await get(BUNDLE, { 'Accept-Encoding': encodings })).toMatchObject({
    text,
    'content-type': expect.stringContaining('javascript'),
  });
});

test.each([BUNDLE, `/Fraunces.${HASH}.ttf`])('%s is cached for good', async (path) => {
  expect((await get(path))['cache-control']).toContain('immutable');
});

test.each(['/', '/putt', '/sw.js', '/manifest.json'])('%s is revalidated', async (path) => {
  const first = await get(path);
  expect(first).toMatchObject({ status: 200, 'cache-control': 'no-cache' });
  expect(await get(path, { 'If-None-Match': first.etag })).toMatchObject({
    status: 304,
    'cache-control': 'no-cache',
  });
});

test('a file that changed is sent again', async () => {
  const { etag } = await get('/manifest.json');
  writeFileSync(join(root, 'manifest.json'), '[]');
  expect(await get('/manifest.json', { 'If-None-Match': etag })).toMatchObject({ text: '[]' });
});

test.each(['/putt', '/history/', '/ai-caddy?id=1.5'])('%s opens the app', async (path) => {
  expect(await get(path)).toMatchObject({ status: 200, text: PAGE });
});

test('the API keeps its addresses, and a missing file is neither the app nor cached', async () => {
  expect((await get('/health')).text).toBe('{"ok":true}');
  expect((await get('/caddy')).status).toBe(404);
  expect(await get(`/gone-${HASH}.js`)).toMatchObject({ status: 404, 'cache-control': 'no-cache' });
});

test.each(['bytes=9999-', 'bytes=9-2', 'nonsense'])(
  'Range: %s gets the whole file',
  async (Range) => {
    expect(await get('/', { Range })).toMatchObject({ status: 200, text: PAGE });
  },
);
