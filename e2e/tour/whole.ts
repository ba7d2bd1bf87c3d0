import { tourApproach } from './approach';
import { tourCaddy } from './caddy';
import { tourCalibration } from './calibration';
import { tourFirstLaunch } from './first-launch';
import { tourGreen } from './green';
import { tourHistory } from './history';
import { tourPutt } from './putt';
import type { Tour } from './scene';

export const TOURS: Record<string, Tour> = {
  'first-launch': tourFirstLaunch,
  calibration: tourCalibration,
  putt: tourPutt,
  green: tourGreen,
  approach: tourApproach,
  caddy: tourCaddy,
  history: tourHistory,
};

/** Every tour in turn, from a fresh install. */
export const tour: Tour = async (golfer, look) => {
  for (const each of Object.values(TOURS)) await each(golfer, look);
};
