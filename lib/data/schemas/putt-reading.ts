import * as v from 'valibot';

import type { Table } from '@/lib/data/pages';
import { HANDS, SIDES } from '@/lib/golf/putt';
import { numberIn } from '@/lib/golf/range-schema';
import { LIMITS, RANGES } from '@/lib/golf/ranges';

import { figure, RECORD_PAGES, recordFields } from './fields';

const slopeSchema = v.object({ slopePct: figure, sideSlopePct: figure });

const bySlopeSchema = v.object({
  /** Its size. The segment's direction is the high side. */
  sideSlopePct: numberIn(RANGES.sideSlopePct),
  /** Without one, the segment has the whole putt's. */
  slopePct: v.optional(numberIn(RANGES.slopePct)),
  /** What the level read, and what the golfer had felt before it. */
  measured: v.optional(slopeSchema),
  felt: v.optional(slopeSchema),
  /** From format 1, where a break could be typed over the one found. */
  isOverridden: v.optional(v.boolean()),
});

const segmentSchema = v.object({
  lengthPct: numberIn(RANGES.lengthPct),
  direction: v.picklist(SIDES),
  breakIn: numberIn(RANGES.breakIn),
  fingers: figure,
  /** Present where the segment was read by slope. */
  bySlope: v.optional(bySlopeSchema),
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
  /** Set where the aim was solved from the slopes. Otherwise the aim is the sum of the breaks. */
  paceFt: v.nullable(figure),
  aimIn: figure,
  aimSide: v.picklist([...SIDES, 'straight']),
  strokeIn: v.nullable(figure),
});

export type PuttReading = v.InferOutput<typeof puttReadingSchema>;

export const PUTT_READINGS: Table<PuttReading> = {
  name: 'puttReadings',
  schema: puttReadingSchema,
  pages: RECORD_PAGES,
  fromFormat1: (row) => ({ paceFt: null, ...row }),
};
