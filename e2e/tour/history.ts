import type { Tour } from './scene';

export const tourHistory: Tour = async (golfer, look) => {
  await golfer.open('History');
  await golfer.rows.first().waitFor();
  await look('history');
  await golfer
    .button(/^Delete/)
    .first()
    .tap();
  await look('delete-sheet');
  await golfer.finishSheet('Cancel');

  await golfer.useUnits('Meters');
  await look('settings');
  await golfer.open('History');
  await golfer.choose('Filter by tool', 'Putt');
  await golfer.rows.first().tap();
  await look('putt-reopened-metric');
  await golfer.tap('Adjust');
  await look('putt-metric');
  await golfer.open('Home');
  await look('home');
};
