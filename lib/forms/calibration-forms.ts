import type { Preferences } from '@/lib/data/schemas/settings';
import type { ClubDetails } from '@/lib/golf/bag';
import type { PutterReference } from '@/lib/golf/putt';
import { LIMITS, RANGES } from '@/lib/golf/ranges';
import type { Units } from '@/lib/golf/units';

import { fromShown, isValid, lengthProblem, type Entry } from './entry';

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
export type ClubValues = Omit<ClubDetails, 'fullCarryYd'> & { fullCarryYd: Entry };

export function putterValues(
  saved: PutterReference | null,
  { units, defaultStimp }: Preferences,
): PutterValues {
  const { backstroke, roll } = PUTTER_START[units];
  return {
    backstrokeIn: saved?.backstrokeIn ?? fromShown(backstroke, RANGES.backstrokeIn, units),
    rollFt: saved?.rollFt ?? fromShown(roll, RANGES.rollFt, units),
    stimp: saved?.stimp ?? defaultStimp,
  };
}

export function clubValues(saved: ClubDetails | null, units: Units): ClubValues {
  return {
    name: saved?.name ?? '',
    fullCarryYd: saved?.fullCarryYd ?? fromShown(120, RANGES.fullCarryYd, units),
    chipNumber: saved?.chipNumber ?? null,
  };
}

export function clubProblems(values: ClubValues): Partial<Record<keyof ClubValues, string>> {
  const name = values.name.trim()
    ? lengthProblem(values.name, LIMITS.clubNameLength)
    : 'Enter a name, like 7i';
  return {
    ...(name && { name }),
    ...(!isValid(values.fullCarryYd) && { fullCarryYd: values.fullCarryYd.problem }),
  };
}
