import type { Tour } from './scene';

export const tourCaddy: Tour = async (golfer, look) => {
  const { page } = golfer;
  await golfer.open('AI Caddy');
  await golfer.choose('Lie', 'Rough');
  await golfer.choose('Terrain', 'Ball above feet');
  await golfer.choose('Pin position', 'Back left');
  await golfer.type({ 'Wind speed': 10 });
  await look('caddy-form');
  await golfer.tap('Ask');
  await look('caddy-disclosure');

  await page.route('**/caddy', () => {}, { times: 1 });
  await golfer.finishSheet('Accept and ask');
  await golfer.button('Cancel').waitFor();
  await look('caddy-waiting');
  await golfer.tap('Cancel');
  await page.route('**/caddy', (route) => route.abort(), { times: 1 });
  await golfer.tap('Ask');
  await golfer.view.getByText('Could not reach').waitFor();
  await look('caddy-failed');
  await golfer.tap('Retry');
  await golfer.view.getByText('Answered by').waitFor();
  await look('caddy-answer');

  await golfer.tap('New shot');
  await page.context().setOffline(true);
  await golfer.button(/Needs internet/).waitFor();
  await look('caddy-offline');
  await golfer.choose('Lie', 'Deep rough');
  await golfer.tap('Rulebook');
  await look('caddy-rulebook');
  await page.context().setOffline(false);
  await golfer.tap('New shot');

  await golfer.open('Approach');
  await golfer.tap('Next shot');
  await golfer.tap(/Ask the AI caddy/);
  await golfer.field('Notes').scrollIntoViewIfNeeded();
  await look('caddy-handed-over');

  await golfer.open('History');
  await golfer.rows.first().tap();
  await look('caddy-reopened');
  await golfer.tap('Edit shot');
  await golfer.choose('Lie', 'Fairway');
  await golfer.tap('Ask');
  await look('caddy-changed-sheet');
  await golfer.finishSheet('Keep both');
};
