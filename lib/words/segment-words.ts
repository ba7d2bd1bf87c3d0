import type { PuttReading, Unsaved } from '@/lib/data/records';
import { amount, dotted, slopeWords } from '@/lib/format/amounts';
import { segmentFingers } from '@/lib/golf/fingers';
import type { Slope } from '@/lib/golf/plane-roll';
import { MAX_FINGERS, REFERENCE_STIMP, sideOf } from '@/lib/golf/putt';
import { WHOLE_PUTT_PCT } from '@/lib/golf/segments';
import { slopeOf, type Read, type Segment } from '@/lib/golf/slope-read';
import type { Units } from '@/lib/golf/units';

import { counted, curveWords } from './putt-words';

/** How a side slope feels underfoot, up to each whole percent. */
const SLOPE_FEELS = [
  'level under both feet',
  'barely there',
  'clear underfoot',
  'weight on one foot',
  'you lean against it',
  'steep',
  'severe',
];

/** "Segment 2 break", or "Break" where the putt is all one segment. */
export function segmentFieldName(field: string, index: number, isOnly: boolean): string {
  return isOnly ? field : `Segment ${index + 1} ${field.toLowerCase()}`;
}

export function slopeFeel(sideSlopePct: number): string {
  return `${sideSlopePct}% across: ${SLOPE_FEELS[Math.ceil(sideSlopePct)]}`;
}

/** The ground that a read rests on: each segment, what the level found there, and the whole putt. */
export function groundLines(putt: Unsaved<PuttReading>, units: Units): string[] {
  const { segments, steps, slopePct, stimp, paceFt } = putt;
  const isUneven = segments.some((each) => slopeOf(each, slopePct).slopePct !== slopePct);
  const bySegment = segments.flatMap((segment, index) => {
    const { measured, felt } = segment.bySlope ?? {};
    const rise = isUneven && slopeWords(slopeOf(segment, slopePct).slopePct).toLowerCase();
    return [
      segments.length > 1 &&
        `${placeOf(index, segments.length)} ${dotted(stretchWords(segment, putt, units), rise)}`,
      measured && measuredWords(measured, felt),
    ];
  });
  const whole = dotted(counted(steps, 'step'), !isUneven && slopeWords(slopePct), `stimp ${stimp}`);
  const pace =
    paceFt !== null && `Pace is this hit’s roll on a flat stimp ${REFERENCE_STIMP} green`;
  return [...bySegment, whole, pace].filter((line) => typeof line === 'string');
}

/** "9 ft · curves left · 2 fingers". It describes a stretch, and is no aim. */
function stretchWords(segment: Segment, putt: Read, units: Units): string {
  const fingers = segmentFingers(segment, putt);
  return dotted(
    amount((putt.measuredFt * segment.lengthPct) / WHOLE_PUTT_PCT, 'feet', units),
    curveWords(segment, putt),
    fingers > MAX_FINGERS
      ? `more than ${MAX_FINGERS} fingers`
      : fingers > 0 && counted(fingers, 'finger'),
  );
}

/** "Measured 1.8% up, 2.3% right · felt 3% right". The side is the high side. */
export function measuredWords(measured: Slope, felt?: Slope): string {
  return dotted(`Measured ${groundWords(measured)}`, felt && `felt ${groundWords(felt)}`);
}

function placeOf(index: number, count: number): string {
  if (index === 0) return 'First';
  return index === count - 1 ? 'Last' : 'Next';
}

function groundWords({ slopePct, sideSlopePct }: Slope): string {
  const parts = [
    slopePct !== 0 && `${Math.abs(slopePct)}% ${slopePct > 0 ? 'up' : 'down'}`,
    sideSlopePct !== 0 && `${Math.abs(sideSlopePct)}% ${sideOf(sideSlopePct)}`,
  ];
  return parts.filter(Boolean).join(', ') || 'flat';
}
