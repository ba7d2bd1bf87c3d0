import { SWING_LENGTHS, type ClubDetails, type SwingLength } from '@/lib/golf/bag';
import { guessChipNumber, guessClubKind, type ClubKind } from '@/lib/golf/club-names';
import { LIMITS, RANGES } from '@/lib/golf/ranges';
import { toShown, unitOf, type Units } from '@/lib/golf/units';

import { fromShown, isValid, lengthProblem, type Entry } from './entry';

const USUAL_CARRY = 120;
/** Where a part swing's carry starts, as a share of the full one, for the golfer to correct. */
const USUAL_SHARE: Record<SwingLength, number> = { threeQuarter: 0.8, half: 0.6 };

export interface ClubValues extends Record<SwingLength, Entry | null> {
  name: string;
  fullCarryYd: Entry;
  /** These two follow the name until the golfer chooses. */
  kind?: ClubKind;
  chipNumber?: number | null;
}

type ClubProblems = Partial<Record<keyof ClubValues, string>>;

export function clubValues(saved: ClubDetails | null, units: Units): ClubValues {
  if (!saved) {
    const fullCarryYd = fromShown(USUAL_CARRY, RANGES.fullCarryYd, units);
    return { name: '', fullCarryYd, threeQuarter: null, half: null };
  }
  const { name, fullCarryYd, kind, chipNumber, partCarriesYd } = saved;
  return {
    name,
    fullCarryYd,
    chipNumber,
    kind: kind === guessClubKind(name, fullCarryYd) ? undefined : kind,
    threeQuarter: partCarriesYd?.threeQuarter ?? null,
    half: partCarriesYd?.half ?? null,
  };
}

/** The club as it stands, with guesses for what the golfer has left open. */
export function clubOf(values: ClubValues): ClubDetails {
  const name = values.name.trim();
  const fullCarryYd = isValid(values.fullCarryYd) ? values.fullCarryYd : USUAL_CARRY;
  const { kind = guessClubKind(name, fullCarryYd), chipNumber = guessChipNumber(name) } = values;
  const partCarriesYd: ClubDetails['partCarriesYd'] = {};
  for (const length of SWING_LENGTHS) {
    const carry = values[length];
    if (kind === 'wedge' && carry !== null && isValid(carry)) partCarriesYd[length] = carry;
  }
  return {
    name,
    fullCarryYd,
    kind,
    chipNumber: kind === 'putter' ? null : chipNumber,
    partCarriesYd,
  };
}

export function usualPartCarry(length: SwingLength, fullCarryYd: number, units: Units): number {
  const range = RANGES.fullCarryYd;
  const shown = toShown(
    fullCarryYd * USUAL_SHARE[length],
    unitOf('yards', units),
    range.step[units],
  );
  return fromShown(shown, range, units);
}

export function clubProblems(values: ClubValues, others: readonly ClubDetails[]): ClubProblems {
  const problems: ClubProblems = {};
  const name = nameProblem(values.name, others);
  if (name) problems.name = name;

  let longerYd = Infinity;
  const partSwings = clubOf(values).kind === 'wedge' ? SWING_LENGTHS : [];
  for (const field of ['fullCarryYd', ...partSwings] as const) {
    const carry = values[field];
    if (carry === null) continue;
    if (!isValid(carry)) problems[field] = carry.problem;
    else if (carry >= longerYd) problems[field] = 'Enter less than the longer swing carries';
    else longerYd = carry;
  }
  return problems;
}

function nameProblem(name: string, others: readonly ClubDetails[]): string | undefined {
  if (!name.trim()) return 'Enter a name, like 7i';
  const plain = (text: string): string => text.toLowerCase().replace(/[\s-]/g, '');
  const twin = others.find((other) => plain(other.name) === plain(name));
  return twin
    ? `${twin.name} is already in your bag. Give this one another name.`
    : lengthProblem(name, LIMITS.clubNameLength);
}
