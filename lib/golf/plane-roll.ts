/**
 * A ball on one tilted plane, followed backward in closed form.
 *
 * Its progress is counted as τ, where dτ = dt / speed. In τ, speed plus downhill velocity, speed
 * less downhill velocity, and velocity across the fall line are each a plain exponential.
 * docs/calculations.md derives it.
 */

/** A Stimpmeter releases the ball at 6 ft/s, so friction slows it by 6² / (2 × stimp) ft/s². */
const STIMP_FRICTION = 18;
/** A rolling sphere feels five sevenths of gravity, in ft/s². */
const ROLLING_GRAVITY = (5 / 7) * 32.174;
/** `Math.exp` overflows just past this. */
const MAX_EXPONENT = 700;
const MAX_STEPS = 30;
const TOLERANCE_FT = 1e-8;

export interface Slope {
  /** Uphill is positive. */
  slopePct: number;
  /** Positive where the right is high. */
  sideSlopePct: number;
}

export interface Plane {
  /** In ft/s², as is the pull of gravity. */
  friction: number;
  pull: number;
  /** The way downhill, in radians to the right of the line from ball to cup. */
  fall: number;
}

export interface Motion {
  speed: number;
  /** Radians to the right of straight downhill. */
  heading: number;
}

/** An earlier motion, and how far the ball has rolled since. */
export interface Roll extends Motion {
  forwardFt: number;
  rightFt: number;
  seconds: number;
}

export function frictionAt(stimp: number): number {
  return STIMP_FRICTION / stimp;
}

export function gradeOf({ slopePct, sideSlopePct }: Slope): number {
  return Math.hypot(slopePct, sideSlopePct);
}

export function planeOf(slope: Slope, stimp: number): Plane {
  const pull = (ROLLING_GRAVITY * gradeOf(slope)) / 100;
  const fall = pull === 0 ? 0 : Math.atan2(-slope.sideSlopePct, -slope.slopePct);
  return { friction: frictionAt(stimp), pull, fall };
}

export function isUphill({ fall }: Plane): boolean {
  return Math.abs(fall) > Math.PI / 2;
}

/** The speed at which a ball on this heading has `pathFt` left to roll. */
export function speedToRoll({ friction, pull }: Plane, heading: number, pathFt: number): number {
  const down = Math.cos(heading);
  const pathAtUnitSpeed =
    (1 + down) ** 2 / (8 * (friction - pull)) +
    (1 - down ** 2) / (4 * friction) +
    (1 - down) ** 2 / (8 * (friction + pull));
  return Math.sqrt(pathFt / pathAtUnitSpeed);
}

/** The ball as it was `tau` before it had the motion `end`. */
export function rewind({ friction, pull, fall }: Plane, end: Motion, tau: number): Roll {
  const endPlus = 2 * end.speed * Math.cos(end.heading / 2) ** 2;
  const endCross = end.speed * Math.sin(end.heading);
  const endMinus = (endCross * endCross) / endPlus;
  const plus = endPlus * Math.exp((friction - pull) * tau);
  const cross = endCross * Math.exp(friction * tau);
  const minus = (cross * cross) / plus;

  const plusTime = (plus - endPlus) / (friction - pull);
  const minusTime = (minus - endMinus) / (friction + pull);
  const downFt = (plusTime * (plus + endPlus) - minusTime * (minus + endMinus)) / 8;
  const acrossFt =
    (cross * plus - endCross * endPlus) / (4 * friction - 2 * pull) +
    (cross * minus - endCross * endMinus) / (4 * friction + 2 * pull);

  const cos = Math.cos(fall);
  const sin = Math.sin(fall);
  return {
    speed: (plus + minus) / 2,
    heading: 2 * Math.atan(cross / plus),
    forwardFt: downFt * cos - acrossFt * sin,
    rightFt: downFt * sin + acrossFt * cos,
    seconds: (plusTime + minusTime) / 2,
  };
}

/** The τ in which the ball came `depthFt` forward. Null where it cannot have come from so far. */
export function tauToCross(plane: Plane, end: Motion, depthFt: number): number | null {
  let low = 0;
  let high = Math.min(tauSinceSideways(plane, end), MAX_EXPONENT / plane.friction);
  // An endless reach overflows, with either sign.
  if (high <= 0 || Math.abs(rewind(plane, end, high).forwardFt) < depthFt) return null;

  let tau = tauToGain(plane, end, depthFt);
  for (let step = 0; step < MAX_STEPS; step++) {
    if (!(tau > low && tau < high)) tau = Math.min((low + high) / 2, 2 * low + 1);
    const roll = rewind(plane, end, tau);
    const shortFt = depthFt - roll.forwardFt;
    if (Math.abs(shortFt) < TOLERANCE_FT) return tau;
    if (shortFt > 0) low = tau;
    else high = tau;
    tau += tauToGain(plane, roll, shortFt);
  }
  return null;
}

/** Followed back up a slope, a ball turns until it is rolling square across the line. */
function tauSinceSideways(plane: Plane, { heading }: Motion): number {
  if (isUphill(plane) || heading === 0) return Infinity;
  const halfTangent = Math.tan(heading / 2);
  const sideways = (Math.sign(halfTangent) * Math.PI) / 2 - plane.fall;
  return Math.log(Math.tan(sideways / 2) / halfTangent) / plane.pull;
}

/** A Newton step that fits an exponential in place of a line, so a straight roll takes just one. */
function tauToGain(plane: Plane, { speed, heading }: Motion, forwardFt: number): number {
  const { friction, pull, fall } = plane;
  const forward = Math.cos(fall + heading);
  const growth = 2 * friction - pull * (Math.cos(fall) / forward + Math.cos(heading));
  return Math.log1p((growth * forwardFt) / (speed * speed * forward)) / growth;
}
