const DUST = 1e9;

/** Clears floating-point dust, so that 0.1 + 0.2 sits exactly on a 0.3 boundary. Never gives −0. */
export function settle(value: number): number {
  return Math.round(value * DUST) / DUST + 0;
}

/** Rounds to the nearest multiple of `step`, with halves going away from zero. */
export function roundTo(value: number, step = 1): number {
  return settle(Math.sign(value) * Math.round(settle(Math.abs(value) / step)) * step);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sum(values: readonly number[]): number {
  return settle(values.reduce((total, value) => total + value, 0));
}
