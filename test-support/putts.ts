import * as fc from 'fast-check';

import { FLAT_SEGMENT, PUTT_FORM, type PuttValues } from '@/lib/forms/putt-form';
import { sideOf } from '@/lib/golf/putt';
import { RANGES } from '@/lib/golf/ranges';

import { anyPutt, within } from './arbitraries';
import { CONTEXT, evaluated } from './samples';

/** A form read by break. Each row is a length and a break, right positive. */
export function byBreak(rows: number[][], putt: Partial<PuttValues> = {}): PuttValues {
  const segments = rows.map(([lengthPct, inches]) => ({
    ...FLAT_SEGMENT,
    lengthPct,
    direction: sideOf(inches),
    breakIn: Math.abs(inches),
  }));
  return { ...PUTT_FORM.blank(CONTEXT), segments, ...putt };
}

/** A form read by slope. Each row is a length, an uphill and a side slope, right positive. */
export function bySlope(rows: number[][], putt: Partial<PuttValues> = {}): PuttValues {
  const segments = rows.map(([lengthPct, slopePct, side]) => ({
    ...FLAT_SEGMENT,
    lengthPct,
    slopePct,
    direction: sideOf(side),
    sideSlopePct: Math.abs(side),
  }));
  return { ...PUTT_FORM.blank(CONTEXT), breakEntry: 'slope', segments, ...putt };
}

export const readOf = (values: Partial<PuttValues>) => evaluated(PUTT_FORM, values);

const anySlope = fc.record({
  slopePct: within(RANGES.slopePct),
  sideSlopePct: within(RANGES.sideSlopePct),
});

/** Any putt that has an answer, in either read. */
export const anyRead = fc
  .tuple(anyPutt, fc.constantFrom('length', 'slope'), fc.tuple(anySlope, anySlope, anySlope))
  .map(([putt, breakEntry, slopes]) => {
    const segments = putt.segments.map((each, index) => ({ ...each, ...slopes[index] }));
    return readOf({ ...putt, breakEntry, segments });
  })
  .filter((read) => read !== undefined);
