import { REFERENCE_STIMP } from './putt';
import { settle } from './rounding';

/** A Stimpmeter releases the ball at 6 ft/s, so friction slows it by 6² / (2 × stimp) ft/s². */
const STIMP_FRICTION = 18;
/** A rolling sphere feels five sevenths of gravity, in ft/s². */
const ROLLING_GRAVITY = (5 / 7) * 32.174;
const RUN_PAST_FT = 17 / 12;

// Fixed counts, so a solve always ends and always costs the same.
const BISECTIONS = 48;
const NEWTON_STEPS = 6;
/** How far below the cup's own bearing the search for the arrival heading reaches, in ln u. */
const HEADING_SEARCH_SPAN = 40;

export interface SlopedPutt {
  distanceFt: number;
  stimp: number;
  /** Uphill is positive. */
  slopePct: number;
  sideSlopePct: number;
}

/**
 * How far from the cup's center to aim, in inches, for a ball that passes over the center at the
 * pace that stops it 17 in beyond. Null where the ball cannot stop by the hole.
 *
 * Headings are measured from straight downhill and carried as u = tan(heading / 2), in which the
 * path has a closed form. docs/calculations.md derives it.
 */
export function aimFromSlope(putt: SlopedPutt): number | null {
  const { distanceFt, stimp, slopePct, sideSlopePct } = putt;
  const pull = (ROLLING_GRAVITY * Math.hypot(slopePct, sideSlopePct)) / 100;
  const grip = STIMP_FRICTION / stimp / pull;
  if (grip <= 1) return null;
  if (settle(sideSlopePct) === 0) return 0;

  const bearing = Math.atan2(Math.abs(sideSlopePct), -slopePct);
  const acrossFt = distanceFt * Math.sin(bearing);
  const downFt = distanceFt * Math.cos(bearing);

  // The ball only ever turns downhill, so it arrives on a heading between zero and the bearing.
  let high = Math.log(Math.tan(bearing / 2));
  let low = high - HEADING_SEARCH_SPAN;
  let startHeading = bearing;
  for (let i = 0; i < BISECTIONS; i++) {
    const middle = (low + high) / 2;
    const start = traceBack(Math.exp(middle), grip, acrossFt);
    startHeading = start.heading;
    if (start.downFt > downFt) low = middle;
    else high = middle;
  }

  // On the very edge of stopping, the only line left starts away from the hole.
  const offLine = startHeading - bearing;
  return offLine < Math.PI / 2 ? settle(12 * distanceFt * Math.tan(offLine)) : null;
}

/** The break to enter for a segment, at stimp 10, when the whole putt on its slope needs `aimIn`. */
export function segmentBreak(aimIn: number, stimp: number, lengthPct: number): number {
  return settle(aimIn * (REFERENCE_STIMP / stimp) * (lengthPct / 100));
}

/**
 * Follows a ball that reaches the cup on heading `u` back to where it was `acrossFt` across the
 * fall line, and gives its heading there and how far downhill it has come since.
 */
function traceBack(u: number, grip: number, acrossFt: number): { heading: number; downFt: number } {
  const n = 2 * grip;
  const scale = RUN_PAST_FT / (1 / (n - 2) + (2 * u ** 2) / n + u ** 4 / (n + 2));
  const a = (2 * scale * u) / (n - 1);
  const b = (2 * scale * u ** 3) / (n + 1);

  // `turn` is ln(start u / arrival u). The distance across is convex in it, and either term alone
  // overestimates it, so Newton's method closes in from above without overshooting.
  let turn = Math.min(Math.log1p(acrossFt / a) / (n - 1), Math.log1p(acrossFt / b) / (n + 1));
  for (let i = 0; i < NEWTON_STEPS; i++) {
    const first = a * Math.expm1((n - 1) * turn);
    const second = b * Math.expm1((n + 1) * turn);
    turn -= (first + second - acrossFt) / ((n - 1) * (first + a) + (n + 1) * (second + b));
  }

  const grown = (power: number): number => Math.expm1(power * turn) / power;
  return {
    heading: 2 * Math.atan(u * Math.exp(turn)),
    downFt: scale * (grown(n - 2) - u ** 4 * grown(n + 2)),
  };
}
