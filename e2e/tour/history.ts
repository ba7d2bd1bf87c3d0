import { chooseBackup } from '@/e2e/backup';
import { sampleBackup } from '@/test-support/sample-backup';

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
  await golfer.button('Delete all data').scrollIntoViewIfNeeded();
  await look('settings-data');
  await chooseBackup(golfer, sampleBackup(8).slice(0, -1));
  await look('restore-refused');
  await golfer.finishSheet('OK');
  await chooseBackup(golfer, sampleBackup(50).replace('"kind":"putt"', '"kind":null'));
  await look('restore-sheet');
  await golfer.finishSheet('Cancel');

  await golfer.open('History');
  await golfer.choose('Filter by tool', 'Putt');
  await golfer.rows.first().tap();
  await look('putt-reopened-metric');
  await golfer.tap('Adjust');
  await look('putt-metric');
  await golfer.open('Home');
  await look('home');
};
