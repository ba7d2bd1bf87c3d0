import { roundTo, sum } from './rounding';

export const LIES = [
  'tee',
  'fairway',
  'first_cut',
  'rough',
  'flyer',
  'deep_rough',
  'fairway_bunker',
  'greenside_bunker',
  'plugged',
  'divot',
  'hardpan',
  'pine_straw',
] as const;

export const TERRAINS = [
  'flat',
  'uphill',
  'downhill',
  'ball_above_feet',
  'ball_below_feet',
] as const;

/** Where the wind comes from, facing the target, clockwise in eighths of a turn. */
export const WIND_DIRECTIONS = [
  'head',
  'head_right',
  'right',
  'tail_right',
  'tail',
  'tail_left',
  'left',
  'head_left',
] as const;

/** In reading order on a green seen from the fairway. */
export const PIN_POSITIONS = [
  'back_left',
  'back_center',
  'back_right',
  'middle_left',
  'middle_center',
  'middle_right',
  'front_left',
  'front_center',
  'front_right',
] as const;

export type Lie = (typeof LIES)[number];
export type Terrain = (typeof TERRAINS)[number];
export type WindDirection = (typeof WIND_DIRECTIONS)[number];
export type PinPosition = (typeof PIN_POSITIONS)[number];
export type PinDepth = 'front' | 'middle' | 'back';

const LIE_SHARE: Partial<Record<Lie, number>> = {
  first_cut: 0.02,
  rough: 0.05,
  flyer: -0.07,
  deep_rough: 0.13,
  fairway_bunker: 0.07,
  pine_straw: 0.03,
};
const TERRAIN_SHARE: Partial<Record<Terrain, number>> = {
  uphill: 0.05,
  downhill: -0.05,
  ball_below_feet: 0.05,
};
const HEADWIND_SHARE_PER_MPH = 0.01;
const TAILWIND_SHARE_PER_MPH = 0.005;
const DRIFT_SHARE_PER_MPH = 0.005;
const FEEL_SHOT_UNDER_YD = 40;

export interface ShotConditions {
  lie: Lie;
  terrain: Terrain;
  windMph: number;
  windDir: WindDirection;
  elevationYd: number;
  distanceYd: number;
}

export interface ShotEstimate {
  playsLikeYd: number;
  /** With the distance, these add up to the plays-like figure. */
  adjustments: { wind: number; elevation: number; lie: number; terrain: number };
  /** How far to aim off for the crosswind: right is positive. */
  aimOffYd: number;
  /** Greenside sand and short shots get technique, with no adjustment or full-swing club. */
  isFeelShot: boolean;
}

export function estimateShot(shot: ShotConditions): ShotEstimate {
  const { distanceYd, windMph } = shot;
  if (shot.lie === 'greenside_bunker' || distanceYd < FEEL_SHOT_UNDER_YD) {
    // The rules of thumb are for a ball in full flight: by them, a chip down a bank plays nothing.
    const adjustments = { wind: 0, elevation: 0, lie: 0, terrain: 0 };
    return { playsLikeYd: distanceYd, adjustments, aimOffYd: 0, isFeelShot: true };
  }

  const angle = (windDegrees(shot.windDir) * Math.PI) / 180;
  const headMph = windMph * Math.cos(angle);
  const windShare = headMph * (headMph > 0 ? HEADWIND_SHARE_PER_MPH : TAILWIND_SHARE_PER_MPH);

  const adjustments = {
    wind: roundTo(distanceYd * windShare),
    elevation: shot.elevationYd,
    lie: roundTo(distanceYd * (LIE_SHARE[shot.lie] ?? 0)),
    terrain: roundTo(distanceYd * (TERRAIN_SHARE[shot.terrain] ?? 0)),
  };

  return {
    playsLikeYd: Math.max(1, sum([distanceYd, ...Object.values(adjustments)])),
    adjustments,
    aimOffYd: roundTo(distanceYd * windMph * Math.sin(angle) * DRIFT_SHARE_PER_MPH),
    isFeelShot: false,
  };
}

export function pinDepth(position: PinPosition): PinDepth {
  return position.split('_')[0] as PinDepth;
}

/** Clockwise from a headwind. */
export function windDegrees(direction: WindDirection): number {
  return WIND_DIRECTIONS.indexOf(direction) * (360 / WIND_DIRECTIONS.length);
}
