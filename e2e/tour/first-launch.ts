import type { Tour } from './scene';

export const tourFirstLaunch: Tour = async (golfer, look) => {
  await look('home-first-launch');
  await golfer.open('History');
  await golfer.view.getByText('No saved reads yet').waitFor();
  await look('history-empty');
  await golfer.open('Putt');
  await look('putt-first-launch');
  await golfer.open('Approach');
  await look('approach-no-clubs');
};
