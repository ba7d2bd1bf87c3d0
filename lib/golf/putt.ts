import { roundTo, settle, sum } from './rounding';

export const SIDES = ['left', 'right'] as const;
export const HANDS = ['right', 'left'] as const;
export const CUP_WIDTH_IN = 4.25;
export const MAX_FINGERS = 4;
/** Distances and breaks are stated as they would be on a green of this speed. */
export const REFERENCE_STIMP = 10;

const LENGTH_PER_SLOPE_PCT = 0.08;
const STRAIGHT_UNDER_IN = 1;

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

export interface Aim {
  /** Measured from the cup's center. */
  aimIn: number;
  aimSide: Side | 'straight';
}

export interface PuttRead<Segment extends BreakSegment> extends Aim {
  measuredFt: number;
  /** The flat putt at stimp 10 that takes the same stroke. */
  adjustedFt: number;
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

  return {
    measuredFt,
    adjustedFt,
    ...aimAt(sum(segments.map((segment) => signedBreak(segment, stimp)))),
    strokeIn: calibration && strokeLength(adjustedFt, calibration),
    segments: segments.map((segment) => ({
      ...segment,
      fingers: Math.min(MAX_FINGERS, uncappedFingers(segment, measuredFt)),
    })),
  };
}

/** The aim for an offset from the cup's center, where right is positive. */
export function aimAt(rightIn: number): Aim {
  const aimIn = Math.abs(rightIn);
  return { aimIn, aimSide: aimIn < STRAIGHT_UNDER_IN ? 'straight' : sideOf(rightIn) };
}

export function sideOf(signed: number): Side {
  return signed < 0 ? 'left' : 'right';
}

export function toward(side: Side, size: number): number {
  return side === 'right' ? size : 0 - size;
}

export function pacedFeet(steps: number, stepLengthFt: number): number {
  return settle(steps * stepLengthFt);
}

export function breakAtStimp(breakIn: number, stimp: number): number {
  return breakIn * (stimp / REFERENCE_STIMP);
}

/** A segment's share of the aim on this green: right is positive. */
export function signedBreak({ direction, breakIn }: BreakSegment, stimp: number): number {
  return toward(direction, breakAtStimp(breakIn, stimp));
}

/** One finger is an inch of break per foot. */
export function uncappedFingers({ breakIn, lengthPct }: BreakSegment, measuredFt: number): number {
  return roundTo(breakIn / ((lengthPct / 100) * measuredFt), 0.5);
}

export function oppositeSide(side: Side): Side {
  return side === 'right' ? 'left' : 'right';
}

export function strokeLength(adjustedFt: number, reference: PutterReference): number {
  const referenceFt = reference.rollFt * (REFERENCE_STIMP / reference.stimp);
  return roundTo(reference.backstrokeIn * Math.sqrt(adjustedFt / referenceFt), 0.5);
}
