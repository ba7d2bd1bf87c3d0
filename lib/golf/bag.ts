import { guessChipNumber, guessClubKind, type ClubKind } from './club-names';
import { roundTo } from './rounding';

export { guessClubKind };

export const SWING_LENGTHS = ['threeQuarter', 'half'] as const;
export type SwingLength = (typeof SWING_LENGTHS)[number];

const PART_SWING_WITHIN_YD = 4;

export interface Club {
  id: string;
  name: string;
  kind: ClubKind;
  /** Its number in the Rule of 12, from 6 to 12. */
  chipNumber: number | null;
  fullCarryYd: number;
  /** What the golfer's shorter swings with a wedge carry. */
  partCarriesYd?: Partial<Record<SwingLength, number>>;
  sortOrder: number;
}

export type ClubDetails = Omit<Club, 'id' | 'sortOrder'>;

export interface PartSwing {
  name: string;
  length: SwingLength;
}

export interface ClubPick {
  club: Club;
  powerPct: number;
  /** How far the longest club falls short, or 0 when a club reaches. */
  shortByYd: number;
}

/** Typical carries for a 15–20 handicap, from caddiehq.com's estimates. */
export const STARTER_BAG: readonly ClubDetails[] = Object.entries({
  Driver: 220,
  '3W': 200,
  '4i': 165,
  '5i': 155,
  '6i': 145,
  '7i': 135,
  '8i': 125,
  '9i': 115,
  PW: 105,
  GW: 95,
  SW: 80,
  LW: 65,
}).map(([name, fullCarryYd]) => ({
  name,
  fullCarryYd,
  kind: guessClubKind(name, fullCarryYd),
  chipNumber: guessChipNumber(name),
}));

export function longestFirst(clubs: readonly Club[]): Club[] {
  return [...clubs].sort((a, b) => b.fullCarryYd - a.fullCarryYd || a.sortOrder - b.sortOrder);
}

/** The bag without the barred kinds, or its putter. A club that comes with no kind goes by its name. */
export function playableClubs(clubs: readonly Club[], barred: readonly ClubKind[] = []): Club[] {
  return clubs.filter(
    ({ name, fullCarryYd, kind = guessClubKind(name, fullCarryYd) }) =>
      kind !== 'putter' && !barred.includes(kind),
  );
}

/** The shortest club that carries the distance, or else the longest. Null for an empty bag. */
export function pickClub(carryYd: number, clubs: readonly Club[]): ClubPick | null {
  // The id settles an exact tie, so that reordering the bag never changes the answer.
  const shortestFirst = [...clubs].sort(
    (a, b) => a.fullCarryYd - b.fullCarryYd || (a.id < b.id ? -1 : 1),
  );
  const club = shortestFirst.find((each) => wholeCarry(each) >= carryYd) ?? shortestFirst.at(-1);
  if (!club) return null;

  return {
    club,
    powerPct: Math.min(100, roundTo((carryYd / wholeCarry(club)) * 100)),
    shortByYd: Math.max(0, carryYd - wholeCarry(club)),
  };
}

/** The same carry with the next longer club, if the bag has one short of the driver. */
export function nextClubUp(carryYd: number, club: Club, clubs: readonly Club[]): ClubPick | null {
  const longer = clubs.filter((each) => wholeCarry(each) > wholeCarry(club));
  return pickClub(carryYd, playableClubs(longer, ['driver']));
}

/** The golfer's own part swing that comes nearest the carry, if one is near enough. */
export function findPartSwing(carryYd: number, clubs: readonly Club[]): PartSwing | null {
  let nearest: PartSwing | null = null;
  let leastMissYd = PART_SWING_WITHIN_YD + 1;
  for (const { name, partCarriesYd } of clubs) {
    for (const length of SWING_LENGTHS) {
      const partYd = partCarriesYd?.[length];
      const missYd = partYd ? Math.abs(roundTo(partYd) - carryYd) : Infinity;
      if (missYd < leastMissYd) [nearest, leastMissYd] = [{ name, length }, missYd];
    }
  }
  return nearest;
}

function wholeCarry(club: Club): number {
  return roundTo(club.fullCarryYd);
}
