import { roundTo } from './rounding';

export interface Club {
  id: string;
  name: string;
  /** Its number in the Rule of 12, from 6 to 12. */
  chipNumber: number | null;
  fullCarryYd: number;
  sortOrder: number;
}

export type ClubDetails = Pick<Club, 'name' | 'chipNumber' | 'fullCarryYd'>;

export interface ClubPick {
  club: Club;
  powerPct: number;
  /** How far the longest club falls short, or 0 when a club reaches. */
  shortByYd: number;
}

/** Typical carries for a 15–20 handicap, from caddiehq.com's estimates. */
export const STARTER_BAG: readonly ClubDetails[] = [
  { name: 'Driver', fullCarryYd: 220, chipNumber: null },
  { name: '3W', fullCarryYd: 200, chipNumber: null },
  { name: '4i', fullCarryYd: 165, chipNumber: null },
  { name: '5i', fullCarryYd: 155, chipNumber: null },
  { name: '6i', fullCarryYd: 145, chipNumber: 6 },
  { name: '7i', fullCarryYd: 135, chipNumber: 7 },
  { name: '8i', fullCarryYd: 125, chipNumber: 8 },
  { name: '9i', fullCarryYd: 115, chipNumber: 9 },
  { name: 'PW', fullCarryYd: 105, chipNumber: 10 },
  { name: 'GW', fullCarryYd: 95, chipNumber: 11 },
  { name: 'SW', fullCarryYd: 80, chipNumber: 12 },
  { name: 'LW', fullCarryYd: 65, chipNumber: null },
];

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

/** The same carry with the next longer club, if the bag has one. */
export function nextClubUp(carryYd: number, club: Club, clubs: readonly Club[]): ClubPick | null {
  const longer = clubs.filter((each) => wholeCarry(each) > wholeCarry(club));
  return pickClub(carryYd, longer);
}

function wholeCarry(club: Club): number {
  return roundTo(club.fullCarryYd);
}
