import { expect, test } from './fixtures';
import type { Golfer } from './golfer';

const title = (golfer: Golfer) => golfer.view.getByRole('heading').first();

test('each screen has an address that survives a reload', async ({ golfer, page, appUrl }) => {
  for (const [screen, path] of [
    ['Putt', 'putt'],
    ['Chip', 'chip'],
    ['Approach', 'approach'],
    ['AI Caddy', 'ai-caddy'],
    ['History', 'history'],
    ['Settings', 'settings'],
    ['Calibration', 'calibration'],
  ] as const) {
    await golfer.open(screen);
    await expect(page).toHaveURL(`${appUrl}/${path}`);
    await page.reload();
    await expect(title(golfer)).toHaveText(screen);
    await expect(page).toHaveTitle(`${screen} · Golf Caddy`);
  }
  await golfer.tap('Back');
  await expect(page).toHaveURL(appUrl);
  await golfer.launch(`${appUrl}/nowhere`);
  await expect(page).toHaveURL(appUrl);
});

test('Back and Forward retrace every visit', async ({ golfer, page }) => {
  for (const tab of ['Putt', 'Chip', 'Putt', 'Approach'] as const) await golfer.open(tab);
  for (const expected of ['Putt', 'Chip', 'Putt', 'Golf Caddy']) {
    await page.goBack();
    await expect(title(golfer)).toHaveText(expected);
  }
  await page.goForward();
  await expect(title(golfer)).toHaveText('Putt');
});

test('Back after a reload keeps a half-entered shot', async ({ golfer, page }) => {
  await golfer.open('Chip');
  await page.reload();
  await golfer.type({ Carry: 33 });
  await page.goBack();
  await expect(title(golfer)).toHaveText('Golf Caddy');
  await golfer.open('Chip');
  await expect(golfer.field('Carry')).toHaveValue('33');
});

test('Back closes a sheet, then uncovers the form, then leaves the tool', async ({
  golfer,
  page,
}) => {
  await golfer.open('Putt');
  await golfer.tap('Calculate');
  await golfer.tap('Save');
  await golfer.field('Note').waitFor();
  for (const expected of ['Your read', 'Putt', 'Golf Caddy']) {
    await page.goBack();
    await expect(title(golfer)).toHaveText(expected);
  }
});

test('a sheet or a page closed by its own button leaves no step behind', async ({
  golfer,
  page,
}) => {
  const place = () => page.evaluate('navigation.currentEntry.index');
  await golfer.open('Putt');
  await golfer.button('Calculate').waitFor();
  const atTheForm = await place();
  await golfer.tap('Calculate');
  await golfer.save();
  await golfer.tap('Next putt');
  await expect.poll(place).toBe(atTheForm);
  await page.goBack();
  await expect(title(golfer)).toHaveText('Golf Caddy');
});

test('after a crash, Back to Home goes Home whatever the address', async ({
  golfer,
  page,
  appUrl,
}) => {
  await page.addInitScript('crypto.randomUUID = null');
  await page.goto(`${appUrl}/putt`);
  await golfer.tap('Back to Home');
  await expect(title(golfer)).toHaveText('Golf Caddy');
  await expect(page).toHaveURL(appUrl);
});
