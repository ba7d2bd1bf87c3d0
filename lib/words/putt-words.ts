import type { PuttReading } from '@/lib/data/records';
import { amount, dotted, slopeWords, withHalves } from '@/lib/format/amounts';
import {
  breakAtStimp,
  CUP_WIDTH_IN,
  handDistanceIn,
  MAX_FINGERS,
  oppositeSide,
  REFERENCE_STIMP,
  uncappedFingers,
  type BreakSegment,
  type Handedness,
  type PuttRead,
  type Side,
} from '@/lib/golf/putt';
import { roundTo, settle } from '@/lib/golf/rounding';
import type { Units } from '@/lib/golf/units';

const INSIDE_EDGE_UNDER_IN = 1.75;
const EDGE_UNDER_IN = 2.625;
/** From here on, half an inch is finer than anyone can aim. */
const WHOLE_INCHES_FROM = 10;

/** How a side slope feels underfoot, up to each whole percent. */
const SLOPE_FEELS = [
  'Dead flat',
  'Barely there',
  'Clear underfoot',
  'Weight on one foot',
  'You lean against it',
  'Steep',
  'Severe',
];

type Aim = Pick<PuttRead<BreakSegment>, 'aimIn' | 'aimSide'>;

/** "9 in right", measured from the cup's center. */
export function aimHeadline({ aimIn, aimSide }: Aim, units: Units): string {
  return aimSide === 'straight' ? 'Straight' : `${breakAmount(aimIn, units)} ${aimSide}`;
}

/** "7 in outside right edge · 1½ cups". */
export function aimAtCup({ aimIn, aimSide }: Aim, units: Units): string {
  if (aimSide === 'straight') return 'Center of the cup';
  if (aimIn < INSIDE_EDGE_UNDER_IN) return `Inside ${aimSide} edge`;
  if (aimIn < EDGE_UNDER_IN) return aimSide === 'right' ? 'Right edge' : 'Left edge';

  const outsideIn = settle(aimIn - CUP_WIDTH_IN / 2);
  const outside = amount(units === 'metric' ? outsideIn : roundTo(outsideIn), 'inches', units);
  const cups = settle(outsideIn / CUP_WIDTH_IN);
  return dotted(
    `${outside} outside ${aimSide} edge`,
    cups >= 0.5 && counted(roundTo(cups, 0.5), 'cup'),
  );
}

/** The picture of a putt, in words. */
export function describePutt(putt: PuttRead<BreakSegment>, units: Units): string {
  const stretches = putt.segments.map(({ direction, breakIn }) =>
    breakIn === 0 ? 'runs straight' : `curves ${oppositeSide(direction)}`,
  );
  const length = amount(putt.measuredFt, 'feet', units);
  return `A ${length} putt that ${stretches.join(', then ')}. Aim: ${aimHeadline(putt, units)}.`;
}

/** "10 in → 13 in at stimp 13", where the green's speed changes the break. */
export function scaledBreakWords(breakIn: number, stimp: number, units: Units): string | null {
  if (stimp === REFERENCE_STIMP || breakIn === 0) return null;
  const scaled = breakAmount(breakAtStimp(breakIn, stimp), units);
  return `${amount(breakIn, 'inches', units)} → ${scaled} at stimp ${stimp}`;
}

export function fingerWords(segment: BreakSegment, measuredFt: number): string {
  const fingers = uncappedFingers(segment, measuredFt);
  if (fingers === 0) return segment.breakIn === 0 ? 'No fingers, no break' : 'Under ½ finger';
  const count =
    fingers > MAX_FINGERS ? `More than ${MAX_FINGERS} fingers` : counted(fingers, 'finger');
  return `${count}, ${segment.direction} of the cup`;
}

export function handDistanceWords(stimp: number, units: Units): string {
  return `Hold your hand about ${amount(handDistanceIn(stimp), 'inches', units)} from your eye`;
}

/** What lies on one side of the line. A straight putt has no high side. */
export function sideLabels(side: Side, aimSide: Aim['aimSide'], hand: Handedness): string[] {
  const putterSide = side === hand ? 'Toe side' : 'Heel side';
  if (aimSide === 'straight') return [putterSide];
  return [side === aimSide ? 'High side' : 'Low side', putterSide];
}

/** "Segment 2 break", or "Break" where the putt is all one segment. */
export function segmentFieldName(field: string, index: number, isOnly: boolean): string {
  return isOnly ? field : `Segment ${index + 1} ${field.toLowerCase()}`;
}

export function slopeFeel(sideSlopePct: number): string {
  return SLOPE_FEELS[Math.ceil(sideSlopePct)] ?? '';
}

function breakAmount(inches: number, units: Units): string {
  const isCoarse = units === 'imperial' && inches >= WHOLE_INCHES_FROM;
  return amount(isCoarse ? roundTo(inches) : inches, 'inches', units);
}

function counted(count: number, noun: string): string {
  return `${withHalves(count)}\u00A0${noun}${count > 1 ? 's' : ''}`;
}

export function summarizePutt(putt: PuttReading, units: Units): { result: string; shot: string } {
  return {
    result: aimHeadline(putt, units),
    shot: dotted(
      amount(putt.measuredFt, 'feet', units),
      putt.slopePct !== 0 && slopeWords(putt.slopePct),
      `plays ${amount(putt.adjustedFt, 'feet', units)}`,
      `stimp ${putt.stimp}`,
    ),
  };
}
