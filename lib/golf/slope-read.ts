import { solvePutt, type SolvedPutt } from './green-roll';
import type { Slope } from './plane-roll';
import {
  aimAt,
  MAX_FINGERS,
  readPutt,
  strokeLength,
  toward,
  type BreakSegment,
  type PuttInput,
  type PuttRead,
} from './putt';
import { roundTo } from './rounding';

export interface Segment extends BreakSegment {
  /** Present where the segment was read by slope. */
  bySlope?: { sideSlopePct: number; slopePct?: number };
}

/** A putt that has been read, either way. */
export interface Read<S extends Segment = Segment> extends PuttRead<S> {
  stimp: number;
  slopePct: number;
  /** Set where the aim was solved from the slopes. */
  paceFt: number | null;
}

let lastSolve: { key: string; solved: SolvedPutt | null } | undefined;

/** The read that follows the rolling ball. Null where no ball can stop by the cup. */
export function readBySlope<S extends Segment>(putt: PuttInput<S>): Read<S> | null {
  const { stimp, slopePct, calibration } = putt;
  const paced = { ...readPutt(putt), stimp, slopePct };
  const solved = solveRead(paced);
  return (
    solved && {
      ...paced,
      ...aimAt(solved.aimIn),
      paceFt: solved.paceFt,
      strokeIn: calibration && strokeLength(solved.paceFt, calibration),
      segments: putt.segments.map((segment) => ({
        ...segment,
        fingers: Math.min(MAX_FINGERS, fingersBySlope(segment)),
      })),
    }
  );
}

/** Keeps the last answer, so that a read's numbers and its picture share one solve. */
export function solveRead(read: Omit<Read, 'paceFt'>): SolvedPutt | null {
  const segments = read.segments.map((each) => ({
    lengthPct: each.lengthPct,
    ...slopeOf(each, read.slopePct),
  }));
  const putt = { distanceFt: read.measuredFt, stimp: read.stimp, segments };
  const key = JSON.stringify(putt);
  if (lastSolve?.key !== key) lastSolve = { key, solved: solvePutt(putt) };
  return lastSolve.solved;
}

export function slopeOf({ direction, bySlope }: Segment, puttSlopePct: number): Slope {
  return {
    slopePct: bySlope?.slopePct ?? puttSlopePct,
    sideSlopePct: toward(direction, bySlope?.sideSlopePct ?? 0),
  };
}

/** One finger is one percent of side slope. */
export function fingersBySlope({ bySlope }: Segment): number {
  return roundTo(bySlope?.sideSlopePct ?? 0, 0.5);
}
