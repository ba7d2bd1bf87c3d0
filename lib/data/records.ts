import * as v from 'valibot';

import { questionFields } from '@/lib/caddy/contract';
import { TECHNIQUES } from '@/lib/golf/chip';
import { HANDS, SIDES } from '@/lib/golf/putt';
import { numberIn, textUpTo } from '@/lib/golf/range-schema';
import { LIMITS, RANGES } from '@/lib/golf/ranges';

const id = v.pipe(v.string(), v.nonEmpty());
const figure = v.pipe(v.number(), v.finite());
const timestamp = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const note = textUpTo(LIMITS.noteLength);
const optionalText = v.nullable(v.string());

export const stampFields = { id, createdAt: timestamp, updatedAt: timestamp };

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

export const puttReadingSchema = v.object({
  ...stampFields,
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
  note,
});

export const chipPlanSchema = v.object({
  ...stampFields,
  kind: v.literal('chip'),
  carryYd: numberIn(RANGES.chipCarryYd),
  rollYd: numberIn(RANGES.chipRollYd),
  slopePct: numberIn(RANGES.slopePct),
  ratio: figure,
  club: v.string(),
  technique: v.picklist(TECHNIQUES),
  outsideRule: v.boolean(),
  note,
});

export const approachPlanSchema = v.object({
  ...stampFields,
  kind: v.literal('approach'),
  frontYd: numberIn(RANGES.frontYd),
  pinYd: numberIn(RANGES.pinYd),
  elevationYd: numberIn(RANGES.elevationYd),
  slopePct: numberIn(RANGES.slopePct),
  stimp: numberIn(RANGES.stimp),
  playsLikeYd: figure,
  carryYd: figure,
  rollYd: figure,
  landAtYd: figure,
  apexYd: figure,
  clubId: optionalText,
  clubName: optionalText,
  powerPct: v.nullable(figure),
  outOfRange: v.boolean(),
  shortByYd: figure,
  nextClub: v.nullable(v.object({ name: v.string(), powerPct: figure })),
  note,
});

export const aiConsultSchema = v.object({
  ...stampFields,
  ...questionFields,
  kind: v.literal('caddy'),
  /** The golfer's own club for the shot. It stays on the phone. */
  bagClub: v.nullable(v.object({ name: v.string(), powerPct: figure, shortByYd: figure })),
  status: v.picklist(['draft', 'pending', 'answered', 'failed']),
  /** Names the request whose reply this record will take. */
  attemptId: optionalText,
  setup: optionalText,
  swing: optionalText,
  club: optionalText,
  mistake: optionalText,
  model: optionalText,
  errorCode: optionalText,
  errorMessage: optionalText,
});

export type PuttReading = v.InferOutput<typeof puttReadingSchema>;
export type ChipPlan = v.InferOutput<typeof chipPlanSchema>;
export type ApproachPlan = v.InferOutput<typeof approachPlanSchema>;
export type AiConsult = v.InferOutput<typeof aiConsultSchema>;

/** The records that take a note on Save. */
export type NotedRecord = PuttReading | ChipPlan | ApproachPlan;
export type SavedRecord = NotedRecord | AiConsult;
export type Tool = SavedRecord['kind'];
export const TOOLS: readonly Tool[] = ['putt', 'chip', 'approach', 'caddy'];
export type RecordOf<T extends Tool> = Extract<SavedRecord, { kind: T }>;

/** A shot and its answer, before Save gives it an id, dates and a note. */
export type Unsaved<R extends NotedRecord> = R extends unknown
  ? Omit<R, keyof typeof stampFields | 'note'>
  : never;
