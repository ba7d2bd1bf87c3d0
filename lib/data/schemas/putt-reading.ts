import * as v from 'valibot';

import type { Table } from '@/lib/data/pages';
import { HANDS, SIDES } from '@/lib/golf/putt';
import { numberIn } from '@/lib/golf/range-schema';
import { LIMITS, RANGES } from '@/lib/golf/ranges';

import { figure, RECORD_PAGES, recordFields } from './fields';

const segmentSchema = v.object({
  lengthPct: numberIn(RANGES.lengthPct),
  direction: v.picklist(SIDES),
  breakIn: numberIn(RANGES.breakIn),
  fingers: figure,
  /** Present where the segment was read by slope. */
  bySlope: v.optional(
    v.object({ sideSlopePct: numberIn(RANGES.sideSlopePct), isOverridden: v.boolean() }),
  ),
});

const puttReadingSchema = v.object({
  ...recordFields,
  kind: v.literal('putt'),
  steps: numberIn(RANGES.steps),
  stepLengthFt: numberIn(RANGES.stepLengthFt),
  stimp: numberIn(RANGES.stimp),
  slopePct: numberIn(RANGES.slopePct),
  handedness: v.picklist(HANDS),
  segments: v.pipe(v.array(segmentSchema), v.minLength(1), v.maxLength(LIMITS.segments)),
  measuredFt: figure,
  adjustedFt: figure,
  aimIn: figure,
  aimSide: v.picklist([...SIDES, 'straight']),
  strokeIn: v.nullable(figure),
});

export type PuttReading = v.InferOutput<typeof puttReadingSchema>;

export const PUTT_READINGS: Table<PuttReading> = {
  name: 'puttReadings',
  schema: puttReadingSchema,
  pages: RECORD_PAGES,
};
