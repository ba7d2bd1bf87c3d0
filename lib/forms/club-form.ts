import type { ClubDetails } from '@/lib/golf/bag';
import { LIMITS, RANGES } from '@/lib/golf/ranges';
import type { Units } from '@/lib/golf/units';

import { fromShown, isValid, lengthProblem, type Entry } from './entry';

export type ClubValues = Omit<ClubDetails, 'fullCarryYd'> & { fullCarryYd: Entry };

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
