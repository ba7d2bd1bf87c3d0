import type { Slope } from '@/lib/golf/plane-roll';
import { breakAtStimp, sideOf, toward } from '@/lib/golf/putt';
import { RANGES } from '@/lib/golf/ranges';
import { clamp, roundTo, sum } from '@/lib/golf/rounding';
import { evenShare, meanByLength, stepLength } from '@/lib/golf/segments';
import type { Read } from '@/lib/golf/slope-read';
import { toShown, unitOf, type Units } from '@/lib/golf/units';

import { isValid, readTyped, type Entry } from './entry';
import { FLAT_SEGMENT, type PuttValues, type SegmentValues } from './putt-form';

type Edit = Partial<PuttValues>;

export function selectedSegment({ segments, selected }: PuttValues): SegmentValues {
  return segments[selected] ?? FLAT_SEGMENT;
}

export function editSelected(
  { segments, selected }: PuttValues,
  patch: Partial<SegmentValues>,
): Edit {
  return { segments: segments.map((each, i) => (i === selected ? { ...each, ...patch } : each)) };
}

export function splitEvenly({ segments }: Pick<PuttValues, 'segments'>): Edit {
  return {
    segments: segments.map((each, i) => ({ ...each, lengthPct: evenShare(i, segments.length) })),
  };
}

/** The new segment is at the hole, and starts with the uphill or downhill of the one before. */
export function addSegment({ segments }: PuttValues): Edit {
  const added = { ...FLAT_SEGMENT, slopePct: numberOrZero(segments.at(-1)?.slopePct) };
  return { ...splitEvenly({ segments: [...segments, added] }), selected: segments.length };
}

export function removeSelected({ segments, selected }: PuttValues): Edit {
  const rest = segments.filter((_, index) => index !== selected);
  return { ...splitEvenly({ segments: rest }), selected: Math.min(selected, rest.length - 1) };
}

/** Makes the selected segment a step longer or shorter, where there is room. */
export function stepSelected({ segments, selected }: PuttValues, direction: 1 | -1): Edit {
  const lengths = segments.map(({ lengthPct }) => numberOrZero(lengthPct));
  const stepped = stepLength(lengths, selected, direction);
  return {
    segments: segments.map((each, i) => ({ ...each, lengthPct: stepped?.[i] ?? each.lengthPct })),
  };
}

/** The slopes come back as they were, unless the putt's uphill has been changed since. */
export function switchToSlope({ breakEntry, slopePct, segments }: PuttValues): Edit {
  const isAsLeft = breakEntry === 'slope' || slopePct === meanUphill(segments);
  return {
    breakEntry: 'slope',
    segments: isAsLeft ? segments : segments.map((each) => ({ ...each, slopePct })),
  };
}

/** The aim found from the slopes becomes the break, shared among the segments that give it. */
export function switchToBreak(values: PuttValues, found: Read | undefined, units: Units): Edit {
  const { breakEntry, segments } = values;
  if (breakEntry === 'length') return {};
  const switched = { breakEntry: 'length', slopePct: meanUphill(segments) } as const;
  if (!found || segments.every(({ sideSlopePct }) => sideSlopePct === 0)) return switched;

  const netIn = found.aimIn / breakAtStimp(1, found.stimp);
  const weights = segments.map(({ direction, lengthPct, sideSlopePct }) =>
    direction === found.aimSide ? numberOrZero(lengthPct) * numberOrZero(sideSlopePct) : 0,
  );
  const breaks = weights.map((weight) => {
    const shown = toShown(weight && (netIn * weight) / sum(weights), unitOf('inches', units), 0.1);
    // Entered as if typed, so that a lag's break past the range is shown with its message.
    return readTyped(String(shown), RANGES.breakIn, units);
  });
  return {
    ...switched,
    segments: segments.map((each, i) => ({ ...each, breakIn: breaks[i] ?? 0 })),
  };
}

/** Gives the selected segment the level's reading, in the read by slope. */
export function applyMeasured(before: PuttValues, measured: Slope): Edit {
  const values = { ...before, ...switchToSlope(before) };
  const segment = selectedSegment(values);
  return {
    ...values,
    ...editSelected(values, {
      slopePct: measured.slopePct,
      sideSlopePct: Math.abs(measured.sideSlopePct),
      direction: sideOf(measured.sideSlopePct),
      measured,
      felt: segment.measured ? segment.felt : feltOn(segment, values.segments[values.selected - 1]),
    }),
  };
}

function feltOn(segment: SegmentValues, previous: SegmentValues | undefined): Slope | undefined {
  const isFromLevel = segment.slopePct === previous?.measured?.slopePct;
  const slopePct = isFromLevel ? 0 : numberOrZero(segment.slopePct);
  const sideSlopePct = toward(segment.direction, numberOrZero(segment.sideSlopePct));
  return slopePct === 0 && sideSlopePct === 0 ? undefined : { slopePct, sideSlopePct };
}

function meanUphill(segments: readonly SegmentValues[]): number {
  const { min, max } = RANGES.slopePct;
  const sized = segments.map((each) => ({ ...each, lengthPct: numberOrZero(each.lengthPct) }));
  const mean = meanByLength(sized, (each) => numberOrZero(each.slopePct));
  // Lengths that are still being typed may total more than 100.
  return clamp(segments.length > 1 ? roundTo(mean, 0.1) : mean, min, max);
}

function numberOrZero(entry: Entry = 0): number {
  return isValid(entry) ? entry : 0;
}
