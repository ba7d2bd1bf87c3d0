import {
  findPartSwing,
  nextClubUp,
  pickClub,
  playableClubs,
  type Club,
  type PartSwing,
} from './bag';
import type { ChipShot } from './chip';
import { REFERENCE_STIMP } from './putt';
import { RANGES } from './ranges';
import { clamp, roundTo, settle } from './rounding';

export const FULL_SWING_PCT = 85;

const CHIP_UNDER_POWER_PCT = 50;
const BASE_ROLL_SHARE = 0.1;
const ROLL_SHARE_PER_SLOPE_PCT = 0.02;
const MAX_ROLL_SHARE = 0.3;
const FRONT_MARGIN_YD = 2;
const MIN_PLAYS_LIKE_YD = 1;
const APEX_SHARE = { full: 0.12, partial: 0.08 };

export interface ApproachShot {
  frontYd: number;
  pinYd: number;
  /** Elevation and slope are positive where they rise away from the golfer. */
  elevationYd: number;
  slopePct: number;
  stimp: number;
}

export type GreenDistances = Pick<ApproachShot, 'frontYd' | 'pinYd'>;

export interface ApproachAdvice {
  playsLikeYd: number;
  /** Carry and roll are plays-like yards. */
  carryYd: number;
  rollYd: number;
  /** How far past the pin the ball stops, where the front forces a longer carry. */
  runPastYd: number;
  /** Where to land the ball, measured on the ground. */
  landAtYd: number;
  apexYd: number;
  clubId: string | null;
  clubName: string | null;
  powerPct: number | null;
  outOfRange: boolean;
  shortByYd: number;
  nextClub: { name: string; powerPct: number } | null;
  partSwing: PartSwing | null;
}

type Flight = Pick<ApproachAdvice, 'carryYd' | 'landAtYd' | 'rollYd' | 'apexYd'>;

export type ApproachFault = 'pin_before_front' | 'too_short';

export function planApproach(shot: ApproachShot, clubs: readonly Club[] = []): ApproachAdvice {
  const { frontYd, pinYd, elevationYd, slopePct, stimp } = shot;
  const playsLikeYd = settle(pinYd + elevationYd);
  const rollShare = clamp(
    BASE_ROLL_SHARE * (stimp / REFERENCE_STIMP) - slopePct * ROLL_SHARE_PER_SLOPE_PCT,
    0,
    MAX_ROLL_SHARE,
  );
  const pinHighCarryYd = roundTo(playsLikeYd * (1 - rollShare));
  const carryYd = Math.max(roundTo(frontYd + elevationYd + FRONT_MARGIN_YD), pinHighCarryYd);
  const playable = playableClubs(clubs);
  const pick = pickClub(carryYd, playable);
  const next = pick && nextClubUp(carryYd, pick.club, playable);
  const isPartial = pick !== null && pick.powerPct < FULL_SWING_PCT;
  const shortByYd = pick?.shortByYd ?? 0;

  return {
    playsLikeYd,
    carryYd,
    rollYd: Math.max(0, settle(playsLikeYd - pinHighCarryYd)),
    runPastYd: carryYd - pinHighCarryYd,
    landAtYd: settle(carryYd - elevationYd),
    apexYd: settle(carryYd * (isPartial ? APEX_SHARE.partial : APEX_SHARE.full)),
    clubId: pick?.club.id ?? null,
    clubName: pick?.club.name ?? null,
    powerPct: pick?.powerPct ?? null,
    outOfRange: shortByYd > 0,
    shortByYd,
    nextClub: next && { name: next.club.name, powerPct: next.powerPct },
    partSwing: findPartSwing(carryYd, playable),
  };
}

/** What the plan's club really does. The roll is the green's, so a ball that lands short has none. */
export function actualFlight(plan: ApproachShot & ApproachAdvice): Flight {
  if (!plan.outOfRange) return plan;
  const carryYd = plan.carryYd - plan.shortByYd;
  const landAtYd = Math.max(1, settle(plan.landAtYd - plan.shortByYd));
  return {
    carryYd,
    landAtYd,
    rollYd: landAtYd < plan.frontYd ? 0 : plan.rollYd,
    apexYd: (plan.apexYd * carryYd) / plan.carryYd,
  };
}

/** A soft shot as a chip, landed just on the green. Null for one that the chip calculator cannot take. */
export function asChip(plan: ApproachShot & ApproachAdvice): ChipShot | null {
  const { frontYd, pinYd, slopePct, powerPct } = plan;
  if (powerPct === null || powerPct >= CHIP_UNDER_POWER_PCT) return null;
  const carryYd = settle(clamp(frontYd + FRONT_MARGIN_YD, pinYd - RANGES.chipRollYd.max, pinYd));
  if (carryYd > RANGES.chipCarryYd.max) return null;
  return { carryYd, rollYd: settle(pinYd - carryYd), slopePct };
}

/** Why distances that are each in range make no shot together. */
export function findApproachFault(shot: ApproachShot): ApproachFault | null {
  if (shot.pinYd < shot.frontYd) return 'pin_before_front';
  return settle(shot.pinYd + shot.elevationYd) < MIN_PLAYS_LIKE_YD ? 'too_short' : null;
}

/** Moves the pin as far toward `wantedYd` as still makes a shot, with the front at the same gap. */
export function movePin(shot: ApproachShot, wantedYd: number): GreenDistances {
  const gapYd = shot.pinYd - shot.frontYd;
  const nearest = Math.max(RANGES.pinYd.min, gapYd, MIN_PLAYS_LIKE_YD - shot.elevationYd);
  const pinYd = settle(clamp(wantedYd, nearest, RANGES.pinYd.max));
  return { pinYd, frontYd: Math.max(0, settle(pinYd - gapYd)) };
}
