import { CUP_WIDTH_IN, signedBreak, type BreakSegment, type PuttRead } from '@/lib/golf/putt';
import { LIMITS } from '@/lib/golf/ranges';
import { clamp, sum } from '@/lib/golf/rounding';

import { evenSteps, type Size } from './geometry';

const LINE_STEPS = evenSteps(33);
const CUP_RADIUS_IN = CUP_WIDTH_IN / 2;
/** An aim this far outside the cup is drawn halfway to the edge of the picture. */
const HALFWAY_IN = 9;
const EDGE_MARGIN = 16;
/** The share of the putt over which a double breaker leaves its start line. */
const LEAD_IN = 0.25;
/** How far a double breaker swings out, as a share of the break that cancels. */
const WEAVE_SHARE = 0.45;

/** In pixels. Every field keeps its length from putt to putt, so that it can glide. */
export type PuttSketch = {
  /** The ball's path from ball to cup, as x, y, x, y… */
  line: number[];
  /** Where one segment ends and the next begins. Unused marks hide under the cup. */
  marks: number[];
  /** x, y and radius. */
  cup: number[];
  aim: number[];
};

export type DrawnPutt = Omit<PuttRead<BreakSegment>, 'strokeIn' | 'adjustedFt'> & { stimp: number };

interface Stretch {
  from: number;
  to: number;
  /** Signed inches. */
  breakIn: number;
}

/**
 * An overhead putt, from the numbers in the read. Sideways distance is true to the cup as far as
 * its edge and squeezed beyond, so a lip-out aim and a five-foot swing are both legible.
 */
export function sketchPutt(putt: DrawnPutt, { width, height }: Size): PuttSketch {
  const center = width / 2;
  const cupRadius =
    clamp(Math.min(width, height) / 12, 9, 15) * (0.8 + 1.2 / (2 + putt.measuredFt));
  const [ballY, cupY] = [height - EDGE_MARGIN - 2, EDGE_MARGIN + cupRadius];
  const reach = Math.min(center - EDGE_MARGIN, height * 0.45);
  const toPixels = (inches: number): number => {
    if (inches <= CUP_RADIUS_IN) return (inches / CUP_RADIUS_IN) * cupRadius;
    const outside = inches - CUP_RADIUS_IN;
    return cupRadius + ((reach - cupRadius) * outside) / (outside + HALFWAY_IN);
  };

  const stretches = stretchesOf(putt);
  const aimSign = { left: -1, straight: 0, right: 1 }[putt.aimSide];
  const aimX = aimSign * toPixels(putt.aimIn);

  const weave = weaveOf(stretches, toPixels(opposedInches(stretches)) * WEAVE_SHARE);
  const withAim = stretches.filter(({ breakIn }) => breakIn * aimSign > 0);
  const pointAt = (t: number): number[] => {
    const offset = aimX * (t - fallen(withAim, t)) + weave(t);
    return [center + clamp(offset, -reach, reach), ballY + (cupY - ballY) * t];
  };

  return {
    line: LINE_STEPS.flatMap(pointAt),
    marks: Array.from({ length: LIMITS.segments - 1 }, (_, i) => stretches[i]?.to ?? 1).flatMap(
      pointAt,
    ),
    cup: [center, cupY, cupRadius],
    aim: [center + aimX, cupY],
  };
}

function stretchesOf({ segments, stimp }: DrawnPutt): Stretch[] {
  let to = 0;
  return segments.map((segment) => {
    const from = to;
    to += segment.lengthPct / 100;
    return { from, to, breakIn: signedBreak(segment, stimp) };
  });
}

/** The share of the net break taken by `t`, where each stretch bends the ball steadily. */
function fallen(stretches: readonly Stretch[], t: number): number {
  let [taken, whole] = [0, 0];
  for (const stretch of stretches) {
    taken += (stretch.breakIn * bend(stretch, t)) / bend(stretch, 1);
    whole += stretch.breakIn;
  }
  return whole === 0 ? 0 : taken / whole;
}

/** The break that one side takes back from the other. */
function opposedInches(stretches: readonly Stretch[]): number {
  const toward = (sign: number): number =>
    sum(stretches.map(({ breakIn }) => Math.max(0, sign * breakIn)));
  return Math.min(toward(-1), toward(1));
}

/**
 * The S that opposed breaks add, in pixels by `t`: out to each one's high side, `widest` at most,
 * and back to the line at the cup.
 */
function weaveOf(stretches: readonly Stretch[], widest: number): (t: number) => number {
  if (widest === 0) return () => 0;

  const netIn = sum(stretches.map(({ breakIn }) => breakIn));
  const shape = (t: number): number => {
    const lead = Math.sin((Math.min(1, t / LEAD_IN) * Math.PI) / 2);
    return stretches.reduce((total, stretch) => {
      const curve = stretch.breakIn / (stretch.to - stretch.from) - netIn;
      return total + lead * curve * (t * bend(stretch, 1) - bend(stretch, t));
    }, 0);
  };
  const scale = widest / Math.max(...LINE_STEPS.map((t) => Math.abs(shape(t))));
  return (t) => scale * shape(t);
}

/** How far a unit of curve over one stretch has moved the ball by `t`. */
function bend({ from, to }: Stretch, t: number): number {
  const within = clamp(t, from, to) - from;
  return within * (within / 2 + Math.max(0, t - to));
}
