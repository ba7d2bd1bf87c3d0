import { roundTo, settle, sum } from './rounding';

export const SIDES = ['left', 'right'] as const;
export const HANDS = ['right', 'left'] as const;
export const CUP_WIDTH_IN = 4.25;
export const MAX_FINGERS = 4;
/** Distances and breaks are stated as they would be on a green of this speed. */
export const REFERENCE_STIMP = 10;

const LENGTH_PER_SLOPE_PCT = 0.08;
const STRAIGHT_UNDER_IN = 1;
const FINGER_WIDTH_IN = 0.75;

export type Side = (typeof SIDES)[number];
export type Handedness = (typeof HANDS)[number];

export interface BreakSegment {
  lengthPct: number;
  /** The side to aim, which is the high side. The ball curves the other way. */
  direction: Side;
  breakIn: number;
}

export interface PutterReference {
  backstrokeIn: number;
  rollFt: number;
  stimp: number;
}

export interface PuttInput<Segment extends BreakSegment> {
  steps: number;
  stepLengthFt: number;
  stimp: number;
  /** Uphill is positive. */
  slopePct: number;
  segments: readonly Segment[];
  calibration: PutterReference | null;
}

export interface PuttRead<Segment extends BreakSegment> {
  measuredFt: number;
  /** The flat putt at stimp 10 that takes the same stroke. */
  adjustedFt: number;
  /** Measured from the cup's center. */
  aimIn: number;
  aimSide: Side | 'straight';
  strokeIn: number | null;
  segments: (Segment & { fingers: number })[];
}

export function readPutt<Segment extends BreakSegment>(
  putt: PuttInput<Segment>,
): PuttRead<Segment> {
  const { stimp, slopePct, segments, calibration } = putt;
  const measuredFt = pacedFeet(putt.steps, putt.stepLengthFt);
  const slopeFactor = 1 + slopePct * LENGTH_PER_SLOPE_PCT;
  const adjustedFt = Math.max(1, settle(measuredFt * (REFERENCE_STIMP / stimp) * slopeFactor));
  const netIn = sum(segments.map((segment) => signedBreak(segment, stimp)));
  const side = netIn > 0 ? 'right' : 'left';

  return {
    measuredFt,
    adjustedFt,
    aimIn: Math.abs(netIn),
    aimSide: Math.abs(netIn) < STRAIGHT_UNDER_IN ? 'straight' : side,
    strokeIn: calibration && strokeLength(adjustedFt, calibration),
    segments: segments.map((segment) => ({
      ...segment,
      fingers: Math.min(MAX_FINGERS, uncappedFingers(segment, measuredFt)),
    })),
  };
}

export function pacedFeet(steps: number, stepLengthFt: number): number {
  return settle(steps * stepLengthFt);
}

export function breakAtStimp(breakIn: number, stimp: number): number {
  return breakIn * (stimp / REFERENCE_STIMP);
}

/** A segment's share of the aim on this green: right is positive. */
export function signedBreak({ direction, breakIn }: BreakSegment, stimp: number): number {
  return (direction === 'right' ? 1 : -1) * breakAtStimp(breakIn, stimp);
}

/** One finger is an inch of break per foot. */
export function uncappedFingers({ breakIn, lengthPct }: BreakSegment, measuredFt: number): number {
  return roundTo(breakIn / ((lengthPct / 100) * measuredFt), 0.5);
}

/** How far from the eye a finger covers an inch per foot, scaled for the green's speed. */
export function handDistanceIn(stimp: number): number {
  return (FINGER_WIDTH_IN * 12) / breakAtStimp(1, stimp);
}

export function oppositeSide(side: Side): Side {
  return side === 'right' ? 'left' : 'right';
}

export function strokeLength(adjustedFt: number, reference: PutterReference): number {
  const referenceFt = reference.rollFt * (REFERENCE_STIMP / reference.stimp);
  return roundTo(reference.backstrokeIn * Math.sqrt(adjustedFt / referenceFt), 0.5);
}
