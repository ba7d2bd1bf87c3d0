import { playableClubs, type Club } from './bag';
import { RANGES } from './ranges';
import { clamp, roundTo, settle } from './rounding';

export const TECHNIQUES = ['bump_and_run', 'standard', 'high_flight'] as const;
export type Technique = (typeof TECHNIQUES)[number];

const RULE_TOTAL = 12;
const SLOPE_PCT_PER_CLUB = 2;
const BUMP_AND_RUN_RATIO = 4;
const WEDGE_NAMES: Record<number, string> = { 10: 'PW', 11: 'GW', 12: 'SW' };

export interface ChipShot {
  carryYd: number;
  rollYd: number;
  /** Uphill is positive. */
  slopePct: number;
}

export interface ChipAdvice {
  /** Roll to carry, after slope. */
  ratio: number;
  club: string;
  technique: Technique;
  outsideRule: boolean;
}

export function planChip(shot: ChipShot, clubs: readonly Club[] = []): ChipAdvice {
  const slopeSteps = Math.trunc(settle(shot.slopePct / SLOPE_PCT_PER_CLUB));
  const levelRatio = roundTo(shot.rollYd / shot.carryYd);
  // With no roll, there is nothing for an upslope to shorten.
  const ratio = levelRatio + (levelRatio === 0 ? Math.min(0, slopeSteps) : slopeSteps);
  const chipNumber = chipNumberFor(ratio);

  return {
    ratio,
    club: chipClub(chipNumber, clubs)?.name ?? standardClubName(chipNumber),
    technique: techniqueFor(ratio),
    outsideRule: chipNumber !== RULE_TOTAL - ratio,
  };
}

export function standardClubName(chipNumber: number): string {
  return WEDGE_NAMES[chipNumber] ?? `${chipNumber}-iron`;
}

/** The first club in the bag with this number. */
export function chipClub(chipNumber: number, clubs: readonly Club[]): Club | undefined {
  return playableClubs(clubs)
    .filter((club) => club.chipNumber === chipNumber)
    .sort((a, b) => a.sortOrder - b.sortOrder)[0];
}

export function chipNumberFor(ratio: number): number {
  return clamp(RULE_TOTAL - ratio, RANGES.chipNumber.min, RANGES.chipNumber.max);
}

function techniqueFor(ratio: number): Technique {
  if (ratio >= BUMP_AND_RUN_RATIO) return 'bump_and_run';
  return ratio >= 1 ? 'standard' : 'high_flight';
}
