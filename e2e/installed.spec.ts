import { once } from 'node:events';
import { cpSync, readFileSync, renameSync, rmSync, appendFileSync, writeFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { basename } from 'node:path';
import { pipeline } from 'node:stream';

import { chromium, type Page } from '@playwright/test';

import { serveBuild } from '@/scripts/serve-build';

import { expect, test } from './fixtures';
import { Golfer } from './golfer';

test.use({ serviceWorkers: 'allow' });

const untilCached = (page: Page) => page.waitForFunction('navigator.serviceWorker.controller');

/** Starts a browser on a profile that is kept on disk, as a phone's is. */
async function startBrowser(options = {}) {
  const context = await chromium.launchPersistentContext(
    test.info().outputPath('profile'),
    options,
  );
  const page = await context.newPage();
  return { context, page, golfer: new Golfer(page) };
}

/** Turns the build in `web` into another, whose bundle has a new name and sets `isNewVersion`. */
function publishNewVersion(web: string) {
  const [bundle] = /\/_expo\/[^"]+/.exec(readFileSync(`${web}/index.html`, 'utf8'))!;
  const renamed = bundle.replace(/\w{32}/, 'f'.repeat(32));
  renameSync(web + bundle, web + renamed);
  appendFileSync(web + renamed, '\nwindow.isNewVersion = true;');
  for (const file of [`${web}/index.html`, `${web}/sw.js`]) {
    const text = readFileSync(file, 'utf8');
    writeFileSync(
      file,
      text.replace(basename(bundle), basename(renamed)).replaceAll('revision:"', 'revision:"new'),
    );
    for (const compressed of ['.br', '.gz']) rmSync(file + compressed);
  }
}

test('after one visit it can be installed, and every tool and History open with no network', async () => {
  const server = await serveBuild();
  const first = await startBrowser();
  try {
    await first.golfer.launch(server.url);
    await untilCached(first.page);
    const session = await first.context.newCDPSession(first.page);
    expect(await session.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
    await first.golfer.open('Chip');
    await first.golfer.save('With a signal');
  } finally {
    await first.context.close();
    server.stop();
  }

  const { context, page, golfer } = await startBrowser({ offline: true });
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await golfer.launch(server.url);
  await page.waitForFunction('[...document.fonts].every((font) => font.status === "loaded")');
  for (const tool of ['Putt', 'Chip', 'Approach'] as const) {
    await golfer.open(tool);
    await expect(golfer.answer).toContainText(/\w/);
  }
  await golfer.open('AI Caddy');
  await expect(golfer.field('Distance')).toBeVisible();
  await page.goto(`${server.url}/history`);
  await expect(golfer.rows).toContainText('With a signal');
  await context.close();
});

test('a question to the caddy passes the service worker by', async ({ golfer, page }) => {
  await untilCached(page);
  await golfer.open('AI Caddy');
  const [reply] = await Promise.all([page.waitForResponse('**/caddy'), golfer.askFirstTime()]);
  expect([reply.status(), reply.fromServiceWorker()]).toEqual([200, false]);
  expect(await page.evaluate(() => caches.match('/caddy', { ignoreMethod: true }))).toBeUndefined();
});

test('a new version leaves the open shot alone, and takes over at the next launch', async ({
  page,
}, testInfo) => {
  const folder = testInfo.outputPath('dist');
  for (const name of ['golf-caddy.js', 'web'])
    cpSync(`dist/${name}`, `${folder}/${name}`, { recursive: true });
  const server = await serveBuild({}, folder);
  const golfer = new Golfer(page);
  try {
    await golfer.launch(server.url);
    await untilCached(page);
    await golfer.open('Chip');
    await golfer.type({ Carry: 33 });

    publishNewVersion(`${folder}/web`);
    await page.evaluate(async () => {
      const { serviceWorker } = navigator;
      void (await serviceWorker.ready).update();
      await new Promise((resolve) => serviceWorker.addEventListener('controllerchange', resolve));
    });
  } finally {
    server.stop();
  }
  await golfer.open('Approach');
  await expect(golfer.answer).toContainText(/\d/);
  await golfer.open('Chip');
  await golfer.save();
  expect(await page.evaluate('window.isNewVersion')).toBeUndefined();

  await golfer.relaunch();
  expect(await page.evaluate('window.isNewVersion')).toBe(true);
  expect(await golfer.storedRows('chipPlans')).toMatchObject([{ carryYd: 33 }]);
});

test('a first visit transfers at most 650 KB, and a repeat visit under 10 KB', async ({
  appUrl,
}) => {
  let bytes = 0;
  const meter = createServer((client) => {
    const server = connect(Number(new URL(appUrl).port), '127.0.0.1');
    server.on('data', (chunk) => (bytes += chunk.length));
    pipeline(client, server, client, () => {});
  });
  await once(meter.listen(0, '127.0.0.1').unref(), 'listening');

  async function visit() {
    bytes = 0;
    const { context, page, golfer } = await startBrowser();
    await golfer.launch(`http://127.0.0.1:${(meter.address() as AddressInfo).port}`);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await context.close();
    return bytes;
  }
  expect(await visit()).toBeLessThanOrEqual(650_000);
  expect(await visit()).toBeLessThan(10_000);
  meter.close();
});

test('a stalled font does not leave the page blank', async ({ page, appUrl }) => {
  await page.route('**/*.ttf', () => {});
  await page.goto(appUrl, { waitUntil: 'commit' });
  await expect(new Golfer(page).button('History')).toBeVisible();
  const serifs = await page.evaluate(() =>
    [...document.fonts]
      .filter(({ family }) => family.includes('Fraunces'))
      .map(({ status, display }) => `${status}, ${display}`),
  );
  expect(serifs).toEqual(['loading, swap', 'loading, swap']);
});

test('over plain HTTP it says at once that it needs HTTPS', async ({ appUrl }) => {
  const { context, page, golfer } = await startBrowser({
    args: ['--host-resolver-rules=MAP golf.test 127.0.0.1', '--no-proxy-server'],
  });
  await page.goto(`http://golf.test:${new URL(appUrl).port}/putt`);
  await expect(golfer.view).toContainText('Golf Caddy needs HTTPS');
  await expect(golfer.view).toBeInViewport({ ratio: 1 });
  expect(await page.pageErrors()).toEqual([]);
  await context.close();
});
