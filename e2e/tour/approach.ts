import type { Tour } from './scene';

export const tourApproach: Tour = async (golfer, look) => {
  await golfer.open('Chip');
  await golfer.type({ Carry: 5, Roll: 20 });
  await look('chip');
  await golfer.save();

  await golfer.open('Approach');
  await golfer.setStimp(10);
  await look('approach');
  await golfer.type({ 'To pin': 150, 'To front': 140, Elevation: 15 });
  await look('approach-uphill');
  await golfer.save('Into the sun');
  await golfer.type({ Elevation: 0, 'Green slope': -5 });
  await look('approach-downslope');
  await golfer.type({ 'To pin': 24, 'To front': 6, 'Green slope': '+4' });
  await look('approach-chip');
  await golfer.type({ 'Green slope': 0, 'To pin': 400, 'To front': 380, Elevation: -30 });
  await look('approach-out-of-range');
  await golfer.type({ 'To pin': 5, 'To front': 0, Elevation: '+30' });
  await look('approach-steep');
  await golfer.type({ 'To front': 100, 'To pin': 90 });
  await look('approach-bad-input');
};
