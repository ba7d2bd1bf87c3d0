import { breakAtStimp, MAX_FINGERS, toward, uncappedFingers, type Side } from './putt';
import { clamp, roundTo, settle } from './rounding';
import { meanByLength } from './segments';
import { fingersBySlope, slopeOf, type Read, type Segment } from './slope-read';

const FINGER_WIDTH_IN = 0.75;
/** Nearer than this the hand is a blur, and an arm reaches no farther. */
const HAND_IN = { min: 6, max: 24 };

export interface FingerAim {
  fingers: number;
  side: Side;
  /** How far from the eye those fingers cover the aim. */
  handIn: number;
}

/** The one finger instruction for a putt. Null where it is straight, or no hand covers its aim. */
export function fingerAim(read: Read): FingerAim | null {
  const { aimIn, aimSide: side, measuredFt } = read;
  if (side === 'straight') return null;

  const inchesPerFinger = (FINGER_WIDTH_IN * 12 * measuredFt) / aimIn;
  const fewest = Math.ceil(settle((2 * HAND_IN.min) / inchesPerFinger)) / 2;
  const most = Math.min(MAX_FINGERS, Math.floor(settle((2 * HAND_IN.max) / inchesPerFinger)) / 2);
  if (fewest > most) return null;

  const fingers = clamp(roundTo(usualCount(read, side), 0.5), fewest, most);
  return { fingers, side, handIn: settle(fingers * inchesPerFinger) };
}

/** A segment's own count, which describes that stretch. It may be more than a hand has. */
export function segmentFingers(segment: Segment, { paceFt, measuredFt }: Read): number {
  return paceFt === null ? uncappedFingers(segment, measuredFt) : fingersBySlope(segment);
}

function usualCount(
  { paceFt, aimIn, stimp, measuredFt, slopePct, segments }: Read,
  side: Side,
): number {
  if (paceFt === null) return aimIn / breakAtStimp(1, stimp) / measuredFt;
  return toward(
    side,
    meanByLength(segments, (each) => slopeOf(each, slopePct).sideSlopePct),
  );
}
