import { TABLES } from '@/lib/data/tables';
import { sampleBackup } from '@/test-support/sample-backup';
import { AWKWARD_TEXT, samplePages } from '@/test-support/samples';

import { chooseBackup, downloadBackup } from './backup';
import { expect, test } from './fixtures';
import { Golfer } from './golfer';
import { writeStore } from './store';

test('a backup restores into a fresh profile with nothing missing', async ({
  golfer,
  page,
  browser,
  appUrl,
}) => {
  await writeStore(page, samplePages(200));
  await golfer.setUp();
  await golfer.open('Chip');
  await golfer.save(AWKWARD_TEXT);
  await golfer.useUnits('Meters');
  const { name, text } = await downloadBackup(golfer);
  expect(name).toMatch(/^golf-caddy-\d{4}-\d\d-\d\d\.json$/);

  const next = new Golfer(await browser.newPage());
  await next.launch(appUrl);
  await next.open('History');
  await next.open('Settings');
  await chooseBackup(next, text);
  await expect(next.view).toContainText('50 putts, 51 chips, 50 approaches and 50 caddy questions');
  expect(await next.stored()).toEqual({});
  await next.finishSheet('Restore');

  const { settings, ...tables } = TABLES;
  expect((await next.storedRows(settings.name))[0]).toEqual({
    ...(await golfer.storedRows(settings.name))[0],
    todayStimp: null,
  });
  for (const table of Object.values(tables)) {
    expect(await next.storedRows(table.name)).toEqual(await golfer.storedRows(table.name));
  }
  await expect(next.option('Units', 'Meters')).toBeChecked();
  await next.open('History');
  await expect(next.rows.first()).toContainText(AWKWARD_TEXT);
  await next.page.close();
});

test('a long restore shows its progress, and finishes at a second try if it is interrupted', async ({
  golfer,
  page,
}) => {
  const text = sampleBackup(5000);
  await golfer.open('Chip');
  await golfer.save('Here first');
  await golfer.open('Settings');
  await chooseBackup(golfer, text);
  // Another tab takes the write lock partway through, and keeps it.
  await page.evaluate(() =>
    new MutationObserver(() => {
      const percent = Number(document.querySelector('[role=progressbar]')?.ariaValueNow);
      if (percent > 0) void navigator.locks.request('golf-caddy/', () => new Promise(() => {}));
    }).observe(document, { subtree: true, attributeFilter: ['aria-valuenow'] }),
  );
  await golfer.tap('Restore');
  await expect(page.getByRole('progressbar')).toHaveText(/^[1-9]\d?%$/);

  await golfer.relaunch();
  await golfer.open('Settings');
  await chooseBackup(golfer, text);
  await golfer.finishSheet('Restore');
  expect(await golfer.storedRows('chipPlans')).toHaveLength(1251);
  expect(await golfer.storedRows('puttReadings')).toHaveLength(1250);
});
