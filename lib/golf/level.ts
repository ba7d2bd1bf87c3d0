import { gradeOf, type Slope } from './plane-roll';
import { RANGES } from './ranges';
import { roundTo } from './rounding';

/** How long a phone lies still for one reading. */
export const STILL_MS = 2000;

const AXES = ['x', 'y', 'z'] as const;
/** In g. A sensor's own noise stays under the first, and a hand's slow sway passes the second. */
const MAX_NOISE = 0.006;
const MAX_SWAY = 0.001;
/** After a longer silence, as when the app was in the background, the count starts again. */
const MAX_GAP_MS = 1000;
/** No green tilts a phone this far, so it is in a hand. */
const HELD_FROM_PCT = 20;
/** Two readings of a phone that was left alone never differ by this much. */
const MOVED_FROM_PCT = 0.8;

/** In g, with x to the phone's right, y toward its top edge and z out of its screen. */
export type Gravity = Record<(typeof AXES)[number], number>;

/** A sensor's reading, with z positive while the phone is face up. */
export interface Sample extends Gravity {
  atMs: number;
}

/** The slope under a phone that lies face up, whichever sign the platform gives gravity. */
export function slopeFromGravity({ x, y, z }: Gravity): Slope {
  return { slopePct: (100 * y) / z + 0, sideSlopePct: (100 * x) / z + 0 };
}

/** Half a turn reverses the ground's slope and leaves the phone's own, so they average to that. */
export function zeroFrom(first: Slope, turned: Slope): Slope {
  return {
    slopePct: (first.slopePct + turned.slopePct) / 2,
    sideSlopePct: (first.sideSlopePct + turned.sideSlopePct) / 2,
  };
}

/** A reading less the phone's own tilt, to 0.1%. */
export function groundSlope(reading: Slope, zero: Slope): Slope {
  return {
    slopePct: roundTo(reading.slopePct - zero.slopePct, 0.1),
    sideSlopePct: roundTo(reading.sideSlopePct - zero.sideSlopePct, 0.1),
  };
}

export function hasMoved(reading: Slope, before: Slope): boolean {
  return gradeOf(groundSlope(reading, before)) >= MOVED_FROM_PCT;
}

export function isTooSteep({ slopePct, sideSlopePct }: Slope): boolean {
  return (
    Math.abs(slopePct) > RANGES.slopePct.max || Math.abs(sideSlopePct) > RANGES.sideSlopePct.max
  );
}

function isLyingFlat(gravity: Gravity): boolean {
  return gravity.z > 0 && gradeOf(slopeFromGravity(gravity)) < HELD_FROM_PCT;
}

/** Adds a sample to the run over which the phone has lain still, and drops what no longer belongs. */
export function extendStillRun(run: readonly Sample[], sample: Sample): Sample[] {
  if (!isLyingFlat(sample)) return [];
  const last = run.at(-1);
  if (!last || sample.atMs - last.atMs > MAX_GAP_MS) return [sample];

  const samples = [...run, sample];
  while (spanMs(samples.slice(1)) >= STILL_MS || !isStill(samples)) samples.shift();
  return samples;
}

export function spanMs(run: readonly Sample[]): number {
  return (run.at(-1)?.atMs ?? 0) - (run[0]?.atMs ?? 0);
}

export function meanSlope(run: readonly Sample[]): Slope {
  const along = (axis: keyof Gravity): number => mean(run.map((sample) => sample[axis]));
  return slopeFromGravity({ x: along('x'), y: along('y'), z: along('z') });
}

/** Noise jumps from sample to sample by more than it spreads. Sway spreads by more than it jumps. */
function isStill(samples: readonly Sample[]): boolean {
  return AXES.every((axis) => {
    const values = samples.map((sample) => sample[axis]);
    const center = mean(values);
    const spread = mean(values.map((value) => (value - center) ** 2));
    const jumps = mean(values.map((value, i) => (value - (values[i - 1] ?? value)) ** 2));
    return spread <= Math.min(MAX_NOISE ** 2, MAX_SWAY ** 2 + jumps);
  });
}

function mean(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}
