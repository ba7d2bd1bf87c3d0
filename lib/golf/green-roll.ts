import {
  frictionAt,
  isUphill,
  planeOf,
  rewind,
  speedToRoll,
  tauToCross,
  type Motion,
  type Plane,
  type Slope,
} from './plane-roll';
import { REFERENCE_STIMP } from './putt';
import { roundTo } from './rounding';

export const RUN_PAST_FT = 17 / 12;
/** Every path has this many steps, which one, two or three segments share evenly. */
export const PATH_STEPS = 36;

/** Where gravity is more than this share of friction, a ball creeps on for minutes. */
const HOLDING_SHARE = 0.98;
/** Every loop is counted, so a solve always ends. */
const MAX_BISECTIONS = 40;
const TOLERANCE_FT = 2e-4;

export interface SlopedPutt {
  distanceFt: number;
  stimp: number;
  /** Bands across the line, from ball to cup. The last runs on past the cup. */
  segments: readonly (Slope & { lengthPct: number })[];
}

/** A place on the way, measured from the ball, and when the ball passes it. */
export interface PathPoint {
  forwardFt: number;
  rightFt: number;
  seconds: number;
}

export interface PuttLine {
  /** The start line's offset at the cup's distance. Right is positive. */
  aimIn: number;
  path: PathPoint[];
}

export interface SolvedPutt extends PuttLine {
  /** How far the same hit rolls on a flat green at stimp 10. */
  paceFt: number;
}

type Band = Plane & { depthFt: number };

/** The ball's way over one band. Its place and time at the end are counted from the cup. */
interface Crossing {
  band: Band;
  end: Motion;
  endsAt: PathPoint;
  tau: number;
}

/**
 * The start line and pace of the ball that passes over the cup's center with 17 in left to roll.
 * Null where no ball can stop by the cup.
 *
 * The 17 in fixes the speed at the cup, which leaves one unknown: the heading there.
 */
export function solvePutt({ distanceFt, stimp, segments }: SlopedPutt): SolvedPutt | null {
  const bands = segments
    .map((each) => ({ ...planeOf(each, stimp), depthFt: (distanceFt * each.lengthPct) / 100 }))
    .reverse();
  const [atCup] = bands;
  if (!atCup || atCup.pull > HOLDING_SHARE * atCup.friction) return null;

  let [low, high] = [-1, 1];
  for (let i = 0; i < MAX_BISECTIONS; i++) {
    const middle = (low + high) / 2;
    const { crossings, driftFt } = traceBack(bands, atCup, headingAt(atCup, middle));
    if (Math.abs(driftFt) < TOLERANCE_FT) return puttAlong(crossings.reverse(), distanceFt);
    if (driftFt > 0) high = middle;
    else low = middle;
  }
  return null;
}

/**
 * Every heading in turn, from leftmost at −1 to rightmost at 1. On a fast slope the ball arrives
 * all but on the fall line, so the scale is logarithmic there.
 */
function headingAt(plane: Plane, share: number): number {
  const halfTangent = Math.sign(share) * Math.exp(Math.tan(Math.PI * (Math.abs(share) - 0.5)));
  return 2 * Math.atan(isUphill(plane) ? -1 / halfTangent : halfTangent);
}

/** Follows a ball back from the cup, and finds how far to the right it has come in all. */
function traceBack(
  bands: readonly Band[],
  atCup: Plane,
  heading: number,
): { crossings: Crossing[]; driftFt: number } {
  const crossings: Crossing[] = [];
  let motion: Motion = { speed: speedToRoll(atCup, heading, RUN_PAST_FT), heading };
  let endsAt: PathPoint = { forwardFt: 0, rightFt: 0, seconds: 0 };
  let { fall } = atCup;

  for (const band of bands) {
    const end = { speed: motion.speed, heading: motion.heading + (fall - band.fall) };
    const tau = tauToCross(band, end, band.depthFt);
    // It came in along the band, from one side.
    if (tau === null) return { crossings, driftFt: sideOfEntry(band, end) * Infinity };

    const roll = rewind(band, end, tau);
    crossings.push({ band, end, endsAt, tau });
    endsAt = less(endsAt, roll);
    motion = roll;
    fall = band.fall;
  }
  return { crossings, driftFt: -endsAt.rightFt };
}

function sideOfEntry(band: Band, { heading }: Motion): number {
  const isRightOfFall = (Math.sin(heading) || band.fall) > 0;
  return isRightOfFall === isUphill(band) ? -1 : 1;
}

function puttAlong(crossings: readonly Crossing[], distanceFt: number): SolvedPutt | null {
  const [first] = crossings;
  if (!first) return null;
  const hit = rewind(first.band, first.end, first.tau);
  const ball = less(first.endsAt, hit);
  const points = crossings.flatMap((each) => pointsOver(each, PATH_STEPS / crossings.length));

  return {
    aimIn: roundTo(12 * distanceFt * Math.tan(first.band.fall + hit.heading), 0.01),
    paceFt: roundTo(hit.speed ** 2 / (2 * frictionAt(REFERENCE_STIMP)), 0.001),
    path: [ball, ...points].map((point) => less(point, ball)),
  };
}

/** Points about evenly spaced in time, the last of them on the band's far edge. */
function pointsOver({ band, end, endsAt, tau: whole }: Crossing, count: number): PathPoint[] {
  const points: PathPoint[] = [];
  let tau = whole;
  let roll = rewind(band, end, tau);
  for (let left = count; left > 1; left--) {
    tau -= Math.min(roll.seconds / left / roll.speed, tau / 2);
    roll = rewind(band, end, tau);
    points.push(less(endsAt, roll));
  }
  return [...points, endsAt];
}

function less(point: PathPoint, by: PathPoint): PathPoint {
  return {
    forwardFt: point.forwardFt - by.forwardFt,
    rightFt: point.rightFt - by.rightFt,
    seconds: point.seconds - by.seconds,
  };
}
