import { planApproach } from './approach';
import { longestFirst, playableClubs, type Club, type PartSwing } from './bag';
import type { ClubKind } from './club-names';
import {
  estimateShot,
  pinDepth,
  type Lie,
  type PinPosition,
  type ShotConditions,
} from './conditions';
import { roundTo } from './rounding';

const LAY_UP_OVER_YD = 10;
const FRONT_GAP_YD = { front: 5, middle: 12, back: 20 };

const WOODS: ClubKind[] = ['driver', 'wood'];
const LONG_CLUBS: ClubKind[] = [...WOODS, 'hybrid', 'long_iron'];

export const BARRED_KINDS: Record<Lie, ClubKind[]> = {
  tee: [],
  fairway: ['driver'],
  first_cut: ['driver'],
  rough: WOODS,
  flyer: WOODS,
  divot: WOODS,
  hardpan: WOODS,
  pine_straw: WOODS,
  // The free drop may well be in the rough.
  plugged: WOODS,
  fairway_bunker: [...WOODS, 'long_iron'],
  greenside_bunker: LONG_CLUBS,
  deep_rough: LONG_CLUBS,
};

/** With the green out of reach anyway, getting out matters more than the extra yards. */
const TOO_RISKY_FOR_A_LAY_UP: Partial<Record<Lie, ClubKind[]>> = {
  fairway_bunker: ['hybrid'],
  deep_rough: ['iron'],
};

/** The green as Approach knew it. */
export interface KnownGreen {
  /** From the front to the pin. */
  frontGapYd: number;
  slopePct: number;
}

export interface ShotToGreen extends ShotConditions {
  pinPosition: PinPosition;
  stimp: number;
  green?: KnownGreen | null;
}

/** The golfer's club, as a consult keeps it. Format 1 kept only the first three fields. */
export interface BagClub {
  name: string;
  powerPct: number;
  /** How far the longest club that the lie allows falls short. */
  shortByYd: number;
  kind?: ClubKind;
  /** In plays-like yards, for a shot at the green. */
  flight?: { carryYd: number; rollYd: number; runPastYd: number };
  partSwing?: PartSwing | null;
  /** Only a lay-up has it: from where the ball lands to the pin. */
  leavesYd?: number;
}

export interface ClubChoice {
  /** Null for a feel shot, and where the bag has no club that the lie allows. */
  clubId: string | null;
  layUp: boolean;
  bagClub: BagClub | null;
}

const NO_CLUB: ClubChoice = { clubId: null, layUp: false, bagClub: null };

/** Plans the shot as Approach does, with every adjustment in the elevation's place. */
export function chooseClub(shot: ShotToGreen, clubs: readonly Club[]): ClubChoice {
  const { lie, distanceYd, pinPosition, stimp, green } = shot;
  const { isFeelShot, playsLikeYd } = estimateShot(shot);
  if (isFeelShot) return NO_CLUB;

  const playable = playableClubs(clubs, BARRED_KINDS[lie]);
  const { clubId, powerPct, shortByYd, partSwing, carryYd, rollYd, runPastYd } = planApproach(
    {
      frontYd: distanceYd - (green?.frontGapYd ?? FRONT_GAP_YD[pinDepth(pinPosition)]),
      pinYd: distanceYd,
      elevationYd: playsLikeYd - distanceYd,
      slopePct: green?.slopePct ?? 0,
      stimp,
    },
    playable,
  );
  const layUp = shortByYd > LAY_UP_OVER_YD;
  const club = layUp ? layUpClub(lie, playable) : playable.find(({ id }) => id === clubId);
  if (!club || powerPct === null) return NO_CLUB;

  const outcome = layUp
    ? { leavesYd: roundTo(distanceYd * (1 - club.fullCarryYd / playsLikeYd)) }
    : { flight: { carryYd: carryYd - shortByYd, rollYd, runPastYd }, partSwing };
  const bagClub = { name: club.name, powerPct, shortByYd, kind: club.kind, ...outcome };
  return { clubId: club.id, layUp, bagClub };
}

/** How far to aim off for the crosswind, right being positive. A lay-up drifts only as far as it flies. */
export function aimOffFor(shot: ShotConditions, club: BagClub | null): number {
  return roundTo(estimateShot(shot).aimOffYd * (1 - (club?.leavesYd ?? 0) / shot.distanceYd));
}

function layUpClub(lie: Lie, playable: readonly Club[]): Club | undefined {
  const clubs = longestFirst(playable);
  return playableClubs(clubs, TOO_RISKY_FOR_A_LAY_UP[lie])[0] ?? clubs.at(-1);
}
