import { yardsIn } from '@/lib/format/amounts';
import { FULL_SWING_PCT } from '@/lib/golf/approach';
import { aimOffFor, type BagClub } from '@/lib/golf/club-choice';
import { estimateShot, pinDepth, type PinDepth } from '@/lib/golf/conditions';
import type { Units } from '@/lib/golf/units';

import {
  AFTER_RELIEF,
  LIE_COACHING,
  LONG_SPLASH,
  TERRAIN_COACHING,
  type LieCoaching,
  type TerrainCoaching,
} from './coaching';
import type { Question } from './contract';

/** Nearly every golfer reaches the first, and nearly none the second. */
const REACH_YD = { sure: 100, never: 320 };
/** A splash needs less loft from the first distance, and cannot go beyond the second. */
const SPLASH_YD = { long: 30, most: 60 };
const PITCH_UNDER_YD = 65;
/** A wind that changes the distance by this share changes the swing too. */
const STRONG_WIND_SHARE = { head: 0.08, tail: -0.05 };

/** What the phone knows and the server does not. */
export interface Golfer {
  units: Units;
  bagClub: BagClub | null;
}

/** A shot as a coach sizes it up. */
export interface Situation extends Question {
  bagClub: BagClub | null;
  ground: LieCoaching;
  slope: TerrainCoaching | null;
  /** Without a bag it is often unknown, and the words must then hold either way. */
  reach: 'reaches' | 'just_short' | 'lay_up' | 'unknown';
  strongWind: 'head' | 'tail' | null;
  depth: PinDepth;
  playsLikeYd: number;
  aimOffYd: number;
  isFeelShot: boolean;
  isPartSwing: boolean;
  /** A distance in the golfer's units. */
  yards: (distanceYd: number) => string;
}

export function sizeUp(question: Question, { units, bagClub }: Golfer): Situation {
  const { playsLikeYd, isFeelShot, adjustments } = estimateShot(question);
  const feelReach = question.distanceYd > SPLASH_YD.most ? 'lay_up' : 'reaches';
  return {
    ...question,
    bagClub,
    ground: groundFor(question, isFeelShot),
    slope: TERRAIN_COACHING[question.terrain],
    reach: isFeelShot ? feelReach : reachOf(playsLikeYd, bagClub),
    strongWind: strongWind(adjustments.wind / question.distanceYd),
    depth: pinDepth(question.pinPosition),
    playsLikeYd,
    aimOffYd: aimOffFor(question, bagClub),
    isFeelShot,
    isPartSwing: bagClub ? bagClub.powerPct < FULL_SWING_PCT : playsLikeYd < PITCH_UNDER_YD,
    yards: yardsIn(units),
  };
}

/** In sand the distance decides the stroke, whatever the bunker is called. */
function groundFor({ lie, distanceYd }: Question, isFeelShot: boolean): LieCoaching {
  if (lie === 'plugged' && !isFeelShot) return AFTER_RELIEF;
  if (!lie.endsWith('bunker') || !isFeelShot) return LIE_COACHING[lie];
  return distanceYd < SPLASH_YD.long ? LIE_COACHING.greenside_bunker : LONG_SPLASH;
}

function reachOf(playsLikeYd: number, club: BagClub | null): Situation['reach'] {
  if (club?.leavesYd !== undefined) return 'lay_up';
  if (club) return club.shortByYd > 0 ? 'just_short' : 'reaches';
  if (playsLikeYd <= REACH_YD.sure) return 'reaches';
  return playsLikeYd > REACH_YD.never ? 'lay_up' : 'unknown';
}

function strongWind(share: number): Situation['strongWind'] {
  if (share >= STRONG_WIND_SHARE.head) return 'head';
  return share <= STRONG_WIND_SHARE.tail ? 'tail' : null;
}
