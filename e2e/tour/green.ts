import { emulateTilt, pickUp } from '@/e2e/tilt';

import type { Tour } from './scene';

export const tourGreen: Tour = async (golfer, look) => {
  const see = (text: RegExp) => golfer.view.getByText(text).waitFor();
  await golfer.open('Putt');
  await golfer.tap('Next putt');
  await golfer.tap(/^Stimp/);
  await golfer.tap('Find today’s speed');
  await golfer.type({ 'Steps out': 4.5, 'Steps back': 7 });
  await look('find-speed');
  await golfer.finishSheet(/^Use stimp/);
  await golfer.tap(/^Stimp/);
  await golfer.type({ Stimp: 12 });
  await look('stimp-sheet');
  await golfer.finishSheet('Done');

  await golfer.tap('Measure');
  await see(/by feel/);
  await look('level-missing');
  await golfer.finishSheet('Done');

  const lay = await emulateTilt(golfer.page);
  await golfer.choose('Read', 'By slope');
  await golfer.type({ Slope: -1, 'Side slope': 3 });
  await golfer.tap('Measure');
  await see(/1 of 2/);
  await look('level-zero');
  await lay(1, 1);
  await see(/half a turn/);
  await look('level-turn');
  await lay(-1, -1);
  await see(/^Zeroed/);
  await look('level');
  await lay(2, 7.5);
  await see(/too steep/);
  await look('level-too-steep');
  await lay(-1.4, 2.3);
  await see(/^Measured/);
  await pickUp(lay);
  await look('putt-measured');
  await golfer.tap('Calculate');
  await look('putt-measured-read');
  await golfer.tap('Next putt');
  await golfer.choose('Read', 'By break');
};
