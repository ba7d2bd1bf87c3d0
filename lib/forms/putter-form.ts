import type { PutterReference } from '@/lib/golf/putt';
import { RANGES } from '@/lib/golf/ranges';
import type { Units } from '@/lib/golf/units';

import { fromShown, type Entry } from './entry';

export const PUTTER_LABELS = {
  backstrokeIn: 'Backstroke',
  rollFt: 'It rolled',
  stimp: 'That green’s stimp',
};

/** Where the steppers start for a golfer who has not calibrated, in each system's round figures. */
const PUTTER_START: Record<Units, { backstroke: number; roll: number }> = {
  imperial: { backstroke: 8, roll: 20 },
  metric: { backstroke: 20, roll: 6 },
};

export type PutterValues = Record<keyof PutterReference, Entry>;

export function putterValues(
  saved: PutterReference | null,
  units: Units,
  todayStimp: number,
): PutterValues {
  const { backstroke, roll } = PUTTER_START[units];
  return {
    backstrokeIn: saved?.backstrokeIn ?? fromShown(backstroke, RANGES.backstrokeIn, units),
    rollFt: saved?.rollFt ?? fromShown(roll, RANGES.rollFt, units),
    stimp: saved?.stimp ?? todayStimp,
  };
}
