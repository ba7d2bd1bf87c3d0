import { serveBuild } from '@/scripts/serve-build';
import { loopbackModel, MODEL_ADVICE } from '@/test-support/loopback-model';
import { AWKWARD_TEXT, QUESTION } from '@/test-support/samples';

import { expect, test } from './fixtures';
import { emulatePhone } from './phone';
import { writeStore } from './store';

test('exactly eight fields go through the real server to a model', async ({
  golfer,
  page,
  context,
}) => {
  const model = await loopbackModel();
  const server = await serveBuild({ CADDY_MODEL_URL: model.url, CADDY_MODEL: 'loopback-1' });
  try {
    await context.addCookies([{ name: 'who', value: 'me', url: server.url }]);
    await golfer.launch(server.url);
    await golfer.setUp();
    await golfer.useUnits('Meters');
    await golfer.open('Approach');
    await golfer.tap(/Ask the AI caddy/);
    await golfer.choose('Lie', 'Rough');
    await golfer.choose('Terrain', 'Ball above feet');
    await golfer.choose('Pin position', 'Back left');
    await golfer.choose('Wind direction', 'From the left');
    await golfer.type({ Distance: '137,16', 'Wind speed': 16.09344, Notes: AWKWARD_TEXT });

    const sent = page.waitForRequest('**/caddy');
    await golfer.askFirstTime();
    const request = await sent;
    expect(request.postDataJSON()).toEqual({ ...QUESTION, windDir: 'left', notes: AWKWARD_TEXT });
    expect(await request.allHeaders()).not.toHaveProperty('cookie');

    await expect(golfer.view).toContainText('Answered by loopback-1');
    await expect(golfer.view).toContainText(MODEL_ADVICE.setup);
    await expect(golfer.view).toContainText(/The club you carry 173 \w+ \(158 m\)/);
    expect(model.calls).toHaveLength(1);
  } finally {
    server.stop();
    model.stop();
  }
});

test('a slow caddy fails at 20 s, and Retry reuses the record', async ({ golfer, page }) => {
  await page.clock.install();
  await page.route('**/caddy', () => {}, { times: 1 });
  await golfer.open('AI Caddy');
  await golfer.askFirstTime();
  await expect(golfer.button('Cancel')).toBeVisible();
  await page.clock.fastForward(20_000);
  await expect(golfer.view).toContainText('Caddy is slow, try again');

  await golfer.tap('Retry');
  await expect(golfer.view).toContainText('Answered by Built-in rulebook (no AI model)');
  expect(await golfer.storedRows('aiConsults')).toMatchObject([{ status: 'answered' }]);
});

test('a question left pending by a killed app is failed in History', async ({ golfer, page }) => {
  await page.route('**/caddy', () => {});
  await golfer.open('AI Caddy');
  await golfer.askFirstTime();
  await expect(golfer.button('Cancel')).toBeVisible();
  const pending = await golfer.stored();

  await golfer.relaunch();
  await writeStore(page, pending);
  await golfer.relaunch();
  await golfer.open('History');
  await expect
    .poll(() => golfer.storedRows('aiConsults'))
    .toMatchObject([{ status: 'failed', errorCode: 'interrupted' }]);
});

test('replacing a reopened consult’s shot drops its answer, after a question', async ({
  golfer,
}) => {
  await golfer.open('AI Caddy');
  await golfer.askFirstTime();
  await expect(golfer.view).toContainText('Answered by');
  await golfer.open('History');
  await golfer.rows.tap();
  await golfer.tap('Edit shot');
  await golfer.choose('Lie', 'Tee');
  await golfer.tap('Update');
  await expect(golfer.view).toContainText('Updating drops it');
  await golfer.finishSheet('Update');
  await expect
    .poll(() => golfer.storedRows('aiConsults'))
    .toMatchObject([{ lie: 'tee', status: 'draft', setup: null }]);
});

test('New shot brings the first lie back into view', async ({ golfer }) => {
  await golfer.open('AI Caddy');
  await golfer.choose('Lie', 'Pine straw');
  await expect(golfer.option('Lie', 'Fairway')).not.toBeInViewport();
  await golfer.tap('New shot');
  await expect(golfer.option('Lie', 'Fairway')).toBeChecked();
  await expect(golfer.option('Lie', 'Fairway')).toBeInViewport({ ratio: 1 });
});

test('with the network off, advice is one tap away and nothing is sent', async ({
  golfer,
  page,
  context,
}) => {
  await emulatePhone(page, 360, 640);
  await golfer.setUp();
  await golfer.open('AI Caddy');
  await context.setOffline(true);
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));

  await golfer.choose('Lie', 'Fairway bunker');
  await golfer.type({ Distance: 190 });
  await golfer.tap('Rulebook');
  await expect(golfer.view.getByTestId(/^advice-/)).toHaveCount(4);
  await expect(golfer.view).toContainText('not from AI');
  await expect(golfer.button('Ask: Needs internet')).toBeDisabled();
  await expect(golfer.answer).toContainText('6i lay-up');
  for (const part of ['answer', 'advice-club', 'advice-mistake']) {
    await expect(golfer.view.getByTestId(part)).toBeInViewport({ ratio: 1 });
  }
  expect(requests).toEqual([]);
});
