import { RANGES } from './ranges';
import { clamp, sum } from './rounding';

export const WHOLE_PUTT_PCT = 100;

/** Whole percentages that total 100, with the remainder at the hole: 33, 33, 34. */
export function evenShare(index: number, count: number): number {
  const share = Math.floor(WHOLE_PUTT_PCT / count);
  return index === count - 1 ? WHOLE_PUTT_PCT - share * index : share;
}

/**
 * Moves one segment's length toward `wanted` and keeps the total at 100. The next segment gives or
 * takes the difference, and the one after it once that runs out.
 */
export function resplit(lengths: readonly number[], index: number, wanted: number): number[] {
  const { min } = RANGES.lengthPct;
  const result = [...lengths];
  const length = clamp(wanted, min, WHOLE_PUTT_PCT - min * (lengths.length - 1));
  result[index] = length;

  let excess = sum(result) - WHOLE_PUTT_PCT;
  for (let offset = 1; offset < lengths.length; offset++) {
    const other = (index + offset) % lengths.length;
    const before = result[other] ?? min;
    const after = Math.max(min, before - excess);
    result[other] = after;
    excess -= before - after;
  }
  return result;
}
