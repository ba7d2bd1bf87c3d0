import type { Tour } from './scene';

export const tourCalibration: Tour = async (golfer, look) => {
  await golfer.tap('Add club distances');
  await look('calibration-empty');
  await golfer.calibratePutter();
  await golfer.tap('Use the starter bag');
  await golfer.tap('Add a club');
  await golfer.tap('Save club');
  await look('club-sheet');
  await golfer.type({ Name: '56°' });
  await golfer.tap('Add ¾ swing');
  await golfer.tap('Add ½ swing');
  await look('club-sheet-wedge');
  await golfer.finishSheet('Cancel');
  await look('calibration');
};
