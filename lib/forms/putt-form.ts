import type { PuttReading, Unsaved } from '@/lib/data/records';
import type { Preferences } from '@/lib/data/schemas/settings';
import { amount } from '@/lib/format/amounts';
import { aimFromSlope, segmentBreak } from '@/lib/golf/green-roll';
import {
  pacedFeet,
  readPutt,
  strokeLength,
  type PutterReference,
  type Side,
} from '@/lib/golf/putt';
import { RANGES } from '@/lib/golf/ranges';
import { sum } from '@/lib/golf/rounding';
import { evenShare, resplit, WHOLE_PUTT_PCT } from '@/lib/golf/segments';

import { isValid, resolveEntries, type Entry, type Outcome } from './entry';
import type { ToolForm } from './tool-form';

export const PUTT_LABELS = { steps: 'Steps', slopePct: 'Slope', stimp: 'Stimp' };

const CANNOT_STOP = 'Too steep for this green speed: the ball will not stop by the hole.';

export interface SegmentValues {
  lengthPct: Entry;
  direction: Side;
  breakIn: Entry;
  sideSlopePct: Entry;
  /** Takes the place of the break found from the slope. */
  overrideIn: Entry | null;
}

export interface PuttValues {
  steps: Entry;
  slopePct: Entry;
  /** Null follows today's stimp. */
  stimp: number | null;
  breakEntry: Preferences['breakEntry'];
  segments: SegmentValues[];
}

export interface PuttEvaluation {
  reading: Outcome<Unsaved<PuttReading>>;
  /** For each segment, the break that its side slope gives, where there is one. */
  foundBreaks: (number | null)[];
}

type Segment = Omit<PuttReading['segments'][number], 'fingers'>;

const FLAT_SEGMENT: SegmentValues = {
  lengthPct: WHOLE_PUTT_PCT,
  direction: 'right',
  breakIn: 0,
  sideSlopePct: 0,
  overrideIn: null,
};

export const PUTT_FORM: ToolForm<'putt', PuttValues> = {
  tool: 'putt',
  blank: ({ settings }) => newPuttValues(settings.breakEntry),
  valuesOf: puttValuesOf,
  evaluate: (values, { settings, putter, todayStimp }) =>
    evaluatePutt({ ...values, stimp: values.stimp ?? todayStimp }, settings, putter).reading,
  fillGaps: ({ strokeIn, adjustedFt }, { putter }) => ({
    strokeIn: strokeIn ?? (putter && strokeLength(adjustedFt, putter)),
  }),
};

export function newPuttValues(breakEntry: PuttValues['breakEntry']): PuttValues {
  return { steps: 5, slopePct: 0, stimp: null, breakEntry, segments: [FLAT_SEGMENT] };
}

export function puttValuesOf({
  steps,
  slopePct,
  stimp,
  segments,
}: Unsaved<PuttReading>): PuttValues {
  return {
    steps,
    slopePct,
    stimp,
    breakEntry: segments.some(({ bySlope }) => bySlope) ? 'slope' : 'length',
    segments: segments.map(({ lengthPct, direction, breakIn, bySlope }) => ({
      lengthPct,
      direction,
      breakIn,
      sideSlopePct: bySlope?.sideSlopePct ?? 0,
      overrideIn: bySlope?.isOverridden ? breakIn : null,
    })),
  };
}

/** A reopened putt, with nothing worked out again. */
export function savedPutt(reading: PuttReading): PuttEvaluation {
  return {
    reading: { value: reading },
    foundBreaks: reading.segments.map(({ breakIn, bySlope }) =>
      bySlope?.isOverridden === false ? breakIn : null,
    ),
  };
}

export function evaluatePutt(
  values: PuttValues & { stimp: Entry },
  { stepLengthFt, handedness, units }: Preferences,
  calibration: PutterReference | null,
): PuttEvaluation {
  const { value: putt, problem } = resolveEntries(PUTT_LABELS, values);
  if (!putt) return { reading: { problem }, foundBreaks: [] };

  const distanceFt = pacedFeet(putt.steps, stepLengthFt);
  const foundBreaks = values.segments.map(({ lengthPct, sideSlopePct }) => {
    if (values.breakEntry !== 'slope' || !isValid(lengthPct) || !isValid(sideSlopePct)) return null;
    const aimIn = aimFromSlope({ ...putt, distanceFt, sideSlopePct });
    return aimIn === null ? null : segmentBreak(aimIn, putt.stimp, lengthPct);
  });
  const refuse = (reason: string): PuttEvaluation => ({
    reading: { problem: reason },
    foundBreaks,
  });

  const segments: Segment[] = [];
  for (const [index, entered] of values.segments.entries()) {
    const segment = resolveSegment(entered, values.breakEntry, foundBreaks[index] ?? null);
    if (!segment.value) return refuse(segment.problem);
    if (segment.value.breakIn > RANGES.breakIn.max) {
      const most = amount(RANGES.breakIn.max, 'inches', units);
      return refuse(`This breaks more than ${most}, too much for one aim point. Lag it by eye.`);
    }
    segments.push(segment.value);
  }
  const unbalanced = totalProblem(values.segments);
  if (unbalanced) return refuse(unbalanced);

  const read = readPutt({ ...putt, stepLengthFt, segments, calibration });
  return {
    reading: { value: { kind: 'putt', ...putt, stepLengthFt, handedness, ...read } },
    foundBreaks,
  };
}

export function totalProblem(segments: readonly SegmentValues[]): string | undefined {
  const lengths = segments.map(({ lengthPct }) => lengthPct);
  if (!lengths.every(isValid) || sum(lengths) === WHOLE_PUTT_PCT) return undefined;
  return `Segments total ${sum(lengths)}%. They must total ${WHOLE_PUTT_PCT}%.`;
}

export function splitEvenly(segments: readonly SegmentValues[]): SegmentValues[] {
  return segments.map((segment, index) => ({
    ...segment,
    lengthPct: evenShare(index, segments.length),
  }));
}

export function addSegment(segments: readonly SegmentValues[]): SegmentValues[] {
  return splitEvenly([...segments, FLAT_SEGMENT]);
}

export function removeSegment(segments: readonly SegmentValues[], index: number): SegmentValues[] {
  return splitEvenly(segments.filter((_, each) => each !== index));
}

export function editSegment(
  segments: readonly SegmentValues[],
  index: number,
  patch: Partial<SegmentValues>,
): SegmentValues[] {
  return segments.map((segment, each) => (each === index ? { ...segment, ...patch } : segment));
}

/** Sets one length, and lets the other segments make up the difference. */
export function rebalance(
  segments: readonly SegmentValues[],
  index: number,
  lengthPct: number,
): SegmentValues[] {
  const current = segments.map((each) => (isValid(each.lengthPct) ? each.lengthPct : 1));
  const lengths = resplit(current, index, lengthPct);
  return segments.map((segment, each) =>
    segment.lengthPct === lengths[each] ? segment : { ...segment, lengthPct: lengths[each] ?? 1 },
  );
}

function resolveSegment(
  { lengthPct, direction, breakIn, sideSlopePct, overrideIn }: SegmentValues,
  breakEntry: PuttValues['breakEntry'],
  foundIn: number | null,
): Outcome<Segment> {
  if (!isValid(lengthPct)) return { problem: 'Check the segment lengths' };
  if (breakEntry === 'length') {
    return isValid(breakIn)
      ? { value: { lengthPct, direction, breakIn } }
      : { problem: 'Check the break' };
  }

  if (!isValid(sideSlopePct)) return { problem: 'Check the side slope' };
  const chosenIn = overrideIn ?? foundIn;
  if (chosenIn === null) return { problem: CANNOT_STOP };
  if (!isValid(chosenIn)) return { problem: 'Check the break' };
  const bySlope = { sideSlopePct, isOverridden: overrideIn !== null };
  return { value: { lengthPct, direction, breakIn: chosenIn, bySlope } };
}
