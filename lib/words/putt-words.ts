import type { PuttReading } from '@/lib/data/records';
import { amount, dotted, slopeWords, withHalves } from '@/lib/format/amounts';
import { fingerAim } from '@/lib/golf/fingers';
import {
  breakAtStimp,
  CUP_WIDTH_IN,
  MAX_FINGERS,
  oppositeSide,
  REFERENCE_STIMP,
  type Handedness,
  type Side,
} from '@/lib/golf/putt';
import { roundTo, settle } from '@/lib/golf/rounding';
import type { Read, Segment } from '@/lib/golf/slope-read';
import type { Units } from '@/lib/golf/units';

const INSIDE_EDGE_UNDER_IN = 1.75;
const EDGE_UNDER_IN = 2.625;
/** From here on, half an inch is finer than anyone can aim. */
const WHOLE_INCHES_FROM = 10;
/** A solved aim wider than this is paced off, not counted in cups. */
const LAG_OVER_IN = 60;

type StatedAim = Pick<PuttReading, 'aimIn' | 'aimSide' | 'paceFt'>;

/** "9 in right", or for a lag "9.6 ft right", measured from the cup's center. */
export function aimHeadline(putt: StatedAim, units: Units): string {
  const { aimIn, aimSide } = putt;
  if (aimSide === 'straight') return 'Straight';
  return `${isLag(putt) ? amount(aimIn / 12, 'feet', units) : breakAmount(aimIn, units)} ${aimSide}`;
}

/** "7 in outside right edge · 1½ cups". */
export function aimAtCup(putt: StatedAim & { stepLengthFt: number }, units: Units): string {
  const { aimIn, aimSide, stepLengthFt } = putt;
  if (aimSide === 'straight') return 'Center of the cup';
  if (aimIn < INSIDE_EDGE_UNDER_IN) return `Inside ${aimSide} edge`;
  if (aimIn < EDGE_UNDER_IN) return aimSide === 'right' ? 'Right edge' : 'Left edge';
  if (isLag(putt)) {
    return `About ${counted(roundTo(aimIn / 12 / stepLengthFt, 0.5), 'step')} to the ${aimSide}`;
  }

  const outsideIn = settle(aimIn - CUP_WIDTH_IN / 2);
  const outside = amount(units === 'metric' ? outsideIn : roundTo(outsideIn), 'inches', units);
  const cups = settle(outsideIn / CUP_WIDTH_IN);
  return dotted(
    `${outside} outside ${aimSide} edge`,
    cups >= 0.5 && counted(roundTo(cups, 0.5), 'cup'),
  );
}

/** The picture of a putt, in words. */
export function describePutt(putt: Read, units: Units): string {
  const stretches = putt.segments.map((segment) => curveWords(segment, putt));
  const length = amount(putt.measuredFt, 'feet', units);
  return `A ${length} putt that ${stretches.join(', then ')}. Aim: ${aimHeadline(putt, units)}.`;
}

/** "10 in → 13 in at stimp 13", where the green's speed changes the break. */
export function scaledBreakWords(breakIn: number, stimp: number, units: Units): string | null {
  if (stimp === REFERENCE_STIMP || breakIn === 0) return null;
  const scaled = breakAmount(breakAtStimp(breakIn, stimp), units);
  return `${amount(breakIn, 'inches', units)} → ${scaled} at stimp ${stimp}`;
}

export function curveWords(segment: Segment, putt: Read): string {
  return runsStraight(segment, putt)
    ? 'runs straight'
    : `curves ${oppositeSide(segment.direction)}`;
}

/** The putt's one finger instruction, or why it has none. */
export function fingerWords(putt: Read, units: Units): { count: string; how: string } {
  const aim = fingerAim(putt);
  if (aim) {
    return {
      count: `${counted(aim.fingers, 'finger')}, ${aim.side} of the cup`,
      how: `Hold your hand ${breakAmount(aim.handIn, units)} from your eye`,
    };
  }
  if (putt.aimSide === 'straight') return { count: 'No fingers', how: 'Start it at the center' };
  // An inch per foot is one finger, so an aim that no hand covers is far to one side of that.
  const count =
    putt.aimIn > putt.measuredFt ? `More than ${MAX_FINGERS} fingers` : 'Under ½ finger';
  return { count, how: 'Pick your spot by eye' };
}

/** What lies on one side of the line. A putt that is straight, or breaks both ways, has no high side. */
export function sideLabels(side: Side, putt: Read, hand: Handedness): string[] {
  const { aimSide, segments } = putt;
  const putterSide = side === hand ? 'Toe side' : 'Heel side';
  const breaksBack = segments.some(
    (each) => each.direction !== aimSide && !runsStraight(each, putt),
  );
  if (aimSide === 'straight' || breaksBack) return [putterSide];
  return [side === aimSide ? 'High side' : 'Low side', putterSide];
}

function runsStraight({ breakIn, bySlope }: Segment, { paceFt }: Read): boolean {
  return (paceFt === null ? breakIn : bySlope?.sideSlopePct) === 0;
}

function isLag({ aimIn, paceFt }: StatedAim): boolean {
  return paceFt !== null && aimIn > LAG_OVER_IN;
}

function breakAmount(inches: number, units: Units): string {
  const isCoarse = units === 'imperial' && inches >= WHOLE_INCHES_FROM;
  return amount(isCoarse ? roundTo(inches) : inches, 'inches', units);
}

export function counted(count: number, noun: string): string {
  return `${withHalves(count)}\u00A0${noun}${count > 1 ? 's' : ''}`;
}

export function summarizePutt(putt: PuttReading, units: Units): { result: string; shot: string } {
  return {
    result: aimHeadline(putt, units),
    shot: dotted(
      amount(putt.measuredFt, 'feet', units),
      putt.slopePct !== 0 && slopeWords(putt.slopePct),
      putt.paceFt === null
        ? `plays ${amount(putt.adjustedFt, 'feet', units)}`
        : `pace ${amount(putt.paceFt, 'feet', units)}`,
      `stimp ${putt.stimp}`,
    ),
  };
}
