import type { PuttReading, Unsaved } from '@/lib/data/records';
import type { Preferences } from '@/lib/data/schemas/settings';
import type { Slope } from '@/lib/golf/plane-roll';
import { readPutt, strokeLength, type Side } from '@/lib/golf/putt';
import { roundTo, sum } from '@/lib/golf/rounding';
import { meanByLength, WHOLE_PUTT_PCT } from '@/lib/golf/segments';
import { readBySlope, slopeOf } from '@/lib/golf/slope-read';
import { segmentFieldName } from '@/lib/words/segment-words';

import { isValid, resolveEntries, type Entry, type Outcome } from './entry';
import type { FormContext, ToolForm } from './tool-form';

export const PUTT_LABELS = {
  steps: 'Steps',
  slopePct: 'Slope',
  lengthPct: 'Length',
  breakIn: 'Break',
  sideSlopePct: 'Side slope',
};

const CANNOT_STOP =
  'Too steep for this green speed: the ball will not stop by the hole. Just get it started.';

export interface SegmentValues {
  lengthPct: Entry;
  direction: Side;
  /** For the read by break. */
  breakIn: Entry;
  /** For the read by slope, as are the rest. */
  slopePct: Entry;
  sideSlopePct: Entry;
  measured?: Slope;
  /** What the golfer had set before measuring. A zero is a slope that they had not set. */
  felt?: Slope;
}

export interface PuttValues {
  steps: Entry;
  /** The whole putt's, for the read by break. */
  slopePct: Entry;
  /** Null follows today's stimp. */
  stimp: number | null;
  breakEntry: Preferences['breakEntry'];
  segments: SegmentValues[];
  /** The index of the segment whose inputs show. */
  selected: number;
}

type Segment = Omit<PuttReading['segments'][number], 'fingers'>;

export const FLAT_SEGMENT: SegmentValues = {
  lengthPct: WHOLE_PUTT_PCT,
  direction: 'right',
  breakIn: 0,
  slopePct: 0,
  sideSlopePct: 0,
};

export const PUTT_FORM: ToolForm<'putt', PuttValues> = {
  tool: 'putt',
  blank: ({ settings: { breakEntry } }) => ({
    steps: 5,
    slopePct: 0,
    stimp: null,
    breakEntry,
    segments: [FLAT_SEGMENT],
    selected: 0,
  }),
  valuesOf,
  evaluate,
  fillGaps: ({ strokeIn, paceFt, adjustedFt }, { putter }) => ({
    strokeIn: strokeIn ?? (putter && strokeLength(paceFt ?? adjustedFt, putter)),
  }),
};

export function totalProblem(segments: readonly SegmentValues[]): string | undefined {
  const lengths = segments.map(({ lengthPct }) => lengthPct);
  if (!lengths.every(isValid) || sum(lengths) === WHOLE_PUTT_PCT) return undefined;
  return `Segments total ${sum(lengths)}%. They must total ${WHOLE_PUTT_PCT}%.`;
}

function valuesOf({ steps, slopePct, stimp, segments }: Unsaved<PuttReading>): PuttValues {
  const isBySlope = segments.every(({ bySlope }) => bySlope && !bySlope.isOverridden);
  return {
    steps,
    slopePct,
    stimp,
    breakEntry: isBySlope ? 'slope' : 'length',
    segments: segments.map(({ lengthPct, direction, breakIn, bySlope }) => {
      const segment = { ...FLAT_SEGMENT, lengthPct, direction };
      if (!isBySlope || !bySlope) return { ...segment, breakIn };
      const { sideSlopePct, measured, felt } = bySlope;
      return { ...segment, slopePct: bySlope.slopePct ?? slopePct, sideSlopePct, measured, felt };
    }),
    selected: 0,
  };
}

function evaluate(values: PuttValues, context: FormContext): Outcome<Unsaved<PuttReading>> {
  const { stepLengthFt, handedness } = context.settings;
  const isBySlope = values.breakEntry === 'slope';
  const whole = resolveEntries(
    { steps: PUTT_LABELS.steps, slopePct: PUTT_LABELS.slopePct },
    isBySlope ? { ...values, slopePct: 0 } : values,
  );
  if (!whole.value) return whole;

  const segments: Segment[] = [];
  for (const [index, entered] of values.segments.entries()) {
    const named = (label: string): string =>
      segmentFieldName(label, index, values.segments.length === 1);
    const segment = resolveSegment(entered, isBySlope, named);
    if (!segment.value) return segment;
    segments.push(segment.value);
  }
  const unbalanced = totalProblem(values.segments);
  if (unbalanced) return { problem: unbalanced };

  const { steps, slopePct } = whole.value;
  const meanSlopePct = meanByLength(segments, (each) => slopeOf(each, slopePct).slopePct);
  const stimp = values.stimp ?? context.todayStimp;
  const putt = { steps, stepLengthFt, stimp, slopePct: roundTo(meanSlopePct, 1e-6) };
  const input = { ...putt, segments, calibration: context.putter };
  const read = isBySlope ? readBySlope(input) : { ...readPutt(input), paceFt: null };
  return read
    ? { value: { kind: 'putt', ...putt, handedness, ...read } }
    : { problem: CANNOT_STOP };
}

/** Takes the inputs of the read in use, and leaves out the other's. */
function resolveSegment(
  segment: SegmentValues,
  isBySlope: boolean,
  named: (label: string) => string,
): Outcome<Segment> {
  const { direction, measured, felt } = segment;
  const { value, problem } = resolveEntries(
    {
      lengthPct: named(PUTT_LABELS.lengthPct),
      breakIn: named(PUTT_LABELS.breakIn),
      slopePct: named(PUTT_LABELS.slopePct),
      sideSlopePct: named(PUTT_LABELS.sideSlopePct),
    },
    { ...segment, ...(isBySlope ? { breakIn: 0 } : { slopePct: 0, sideSlopePct: 0 }) },
  );
  if (!value) return { problem };

  const { lengthPct, breakIn, ...slope } = value;
  const bySlope = { ...slope, ...(measured && { measured }), ...(felt && { felt }) };
  return { value: { lengthPct, direction, breakIn, ...(isBySlope && { bySlope }) } };
}
