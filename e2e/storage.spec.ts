import { chromium, type Page } from '@playwright/test';

import format1 from '@/lib/data/fixtures/format-1.json';

import { expect, test } from './fixtures';
import { Golfer } from './golfer';
import { writeStore } from './store';

const fillLocalStorage = (page: Page) =>
  page.evaluate((pages) => void Object.assign(localStorage, pages, { other: 'kept' }), format1);
const readLocalStorage = (page: Page) => page.evaluate(() => ({ ...localStorage }));

async function deleteAll(golfer: Golfer) {
  await golfer.open('Settings');
  await golfer.tap('Delete all data');
  await golfer.finishSheet('Delete');
}

test('a killed browser keeps a save, and keeps Delete all', async ({ appUrl }, testInfo) => {
  async function useAndKill(work: (golfer: Golfer) => Promise<void>) {
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'));
    const session = await context.browser()!.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const golfer = new Golfer(await context.newPage());
    await golfer.launch(appUrl);
    await work(golfer);
    process.kill(processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
    await new Promise((resolve) => context.once('close', resolve));
  }

  await useAndKill(async (golfer) => {
    await golfer.open('Chip');
    await golfer.save('Just in time');
  });
  await useAndKill(async (golfer) => {
    await golfer.open('History');
    await expect(golfer.rows).toContainText('Just in time');
    await deleteAll(golfer);
  });
  await useAndKill(async (golfer) => expect(await golfer.stored()).toEqual({}));
});

test('the browser is asked to keep the data at the first save', async ({ golfer, page }) => {
  await page.evaluate('window.asked = 0; void (navigator.storage.persist = async () => ++asked)');
  await golfer.setUp();
  expect(await page.evaluate('asked')).toBe(1);
});

test('a format 1 localStorage moves across whole, and only once', async ({ golfer, page }) => {
  await fillLocalStorage(page);
  await golfer.relaunch();
  await golfer.open('History');
  await expect(golfer.rows).toHaveCount(7);
  expect(await golfer.stored()).toMatchObject(format1);
  expect(await readLocalStorage(page)).toEqual({ other: 'kept' });

  await deleteAll(golfer);
  // A browser that is killed now never learns that localStorage was cleared.
  await fillLocalStorage(page);
  await golfer.relaunch();
  await golfer.open('History');
  await expect(golfer.view).toContainText('No saved reads yet');
  expect(await readLocalStorage(page)).toEqual({ other: 'kept' });
});

test('what a version 1.0 tab saves after the move is added to it', async ({ golfer, page }) => {
  await fillLocalStorage(page);
  await golfer.relaunch();
  const key = 'golf-caddy/chipPlans/44';
  const [chip] = JSON.parse(format1[key]).rows;
  const late = { ...chip, id: 'late', updatedAt: '2099-01-01T00:00:00.000Z' };
  await page.evaluate((pages) => void Object.assign(localStorage, pages), {
    [key]: JSON.stringify({ format: 1, rows: [late] }),
  });
  await golfer.relaunch();
  expect(await golfer.storedRows('chipPlans')).toEqual([chip, late]);

  // A killed browser brings the old page back, after the record has been edited here.
  const edited = { ...late, note: 'Edited since', updatedAt: '2099-02-01T00:00:00.000Z' };
  await writeStore(page, { [key]: JSON.stringify({ format: 2, rows: [chip, edited] }) });
  await page.evaluate((pages) => void Object.assign(localStorage, pages), {
    [key]: JSON.stringify({ format: 1, rows: [late] }),
  });
  await golfer.relaunch();
  expect(await golfer.storedRows('chipPlans')).toEqual([chip, edited]);
});

test('a move that is interrupted loses nothing, and is made at the next launch', async ({
  golfer,
  page,
  appUrl,
}) => {
  await fillLocalStorage(page);
  await page.addInitScript(`if (location.search) {
    const { put } = IDBObjectStore.prototype;
    let count = 0;
    IDBObjectStore.prototype.put = function (...entry) {
      const request = put.apply(this, entry);
      if (++count === 5) request.onsuccess = () => this.transaction.abort();
    };
  }`);
  await golfer.launch(`${appUrl}/?interrupted`);
  await expect(golfer.view).toContainText('Could not read');
  expect(await golfer.stored()).toEqual({});
  expect(await readLocalStorage(page)).toMatchObject(format1);

  await golfer.launch(appUrl);
  expect(await golfer.stored()).toMatchObject(format1);
});

test('a full store refuses the save and keeps the form', async ({ page, context, appUrl }) => {
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: appUrl, quotaSize: 1 });
  const golfer = new Golfer(page);
  await golfer.launch(appUrl);
  await golfer.open('Chip');
  await golfer.tap('Save');
  await golfer.type({ Note: 'Keep me' });
  await golfer.tap('Save');
  await expect(golfer.view).toContainText('Storage is full');
  await expect(golfer.field('Note')).toHaveValue('Keep me');

  await session.send('Storage.overrideQuotaForOrigin', { origin: appUrl });
  await golfer.finishSheet('Save');
  expect(await golfer.storedRows('chipPlans')).toMatchObject([{ note: 'Keep me' }]);
});

test('Delete all data resets another tab’s form', async ({ golfer, context, appUrl }) => {
  const other = new Golfer(await context.newPage());
  await other.launch(appUrl);
  await other.open('Chip');
  await other.type({ Carry: 33 });
  await deleteAll(golfer);
  await expect(other.field('Carry')).toHaveValue('5');
});
