import { RANGES } from './ranges';
import { sum } from './rounding';

export const WHOLE_PUTT_PCT = 100;

/** Whole percentages that total 100, with the remainder at the hole: 33, 33, 34. */
export function evenShare(index: number, count: number): number {
  const share = Math.floor(WHOLE_PUTT_PCT / count);
  return index === count - 1 ? WHOLE_PUTT_PCT - share * index : share;
}

/**
 * Makes one segment a step longer or shorter at its neighbor's expense, so that the total is 100
 * and the opposite step undoes it. Null where either has no more to give.
 */
export function stepLength(
  lengths: readonly number[],
  index: number,
  direction: 1 | -1,
): number[] | null {
  const { min, step } = RANGES.lengthPct;
  const neighbor = index === lengths.length - 1 ? index - 1 : index + 1;
  const stepped = lengths.map((each, i) => (i === index ? each + direction * step.imperial : each));
  const excess = sum(stepped) - WHOLE_PUTT_PCT;
  const result = stepped.map((each, i) => (i === neighbor ? each - excess : each));
  return Math.min(...result) < min ? null : result;
}

/** A figure averaged over the whole putt. */
export function meanByLength<Segment extends { lengthPct: number }>(
  segments: readonly Segment[],
  figureOf: (segment: Segment) => number,
): number {
  return sum(segments.map((each) => (figureOf(each) * each.lengthPct) / WHOLE_PUTT_PCT));
}

/** Gives each segment the shares of the way to the cup at which it starts and ends. */
export function withSpans<Segment extends { lengthPct: number }>(
  segments: readonly Segment[],
): (Segment & { from: number; to: number })[] {
  let to = 0;
  return segments.map((segment) => {
    const from = to;
    to += segment.lengthPct / WHOLE_PUTT_PCT;
    return { ...segment, from, to };
  });
}
