import { gradeOf } from '@/lib/golf/plane-roll';
import { CUP_WIDTH_IN } from '@/lib/golf/putt';
import { lineOf } from '@/lib/golf/putt-line';
import { clamp } from '@/lib/golf/rounding';
import { withSpans } from '@/lib/golf/segments';
import { slopeOf, type Read } from '@/lib/golf/slope-read';

import { fallArrow } from './fall-arrow';
import type { Size } from './geometry';

const CUP_RADIUS_IN = CUP_WIDTH_IN / 2;
/** A putt that swings this far outside the cup is drawn halfway to the edge of the picture. */
const HALFWAY_IN = 9;
const EDGE_MARGIN = 16;
const SMALLEST_CUP = 5;
const ARROW = { spacing: 52, shortest: 9, perPercent: 3 };

/** In pixels. */
export interface PuttSketch {
  /** The ball's path from ball to cup, as x, y, x, y… Its length never changes, so it can glide. */
  line: number[];
  /** When the ball passes each point of the line. */
  seconds: number[];
  aim: number[];
  cup: { x: number; y: number; radius: number };
  /** Each segment's strip of turf, and a path of arrows that point down its slope. */
  bands: { top: number; bottom: number; arrows: string }[];
}

/**
 * An overhead putt. One factor stretches it sideways, so the ball still leaves along its start
 * line. That factor shrinks as the putt widens, so a lip-out aim and a ten-foot swing both fit.
 */
export function sketchPutt(putt: Read, size: Size): PuttSketch {
  const { width, height } = size;
  const { aimIn, path } = lineOf(putt);
  const center = width / 2;
  const fullCup = clamp(Math.min(width, height) / 12, 9, 15) * (0.8 + 1.2 / (2 + putt.measuredFt));

  const reach = Math.min(center - EDGE_MARGIN, height * 0.45);
  const swingsIn = path.map(({ rightFt }) => Math.abs(12 * rightFt));
  const widestIn = Math.max(CUP_RADIUS_IN, Math.abs(aimIn), ...swingsIn);
  const outsideIn = widestIn - CUP_RADIUS_IN;
  const perInch = (fullCup + ((reach - fullCup) * outsideIn) / (outsideIn + HALFWAY_IN)) / widestIn;

  // Across a steep slope the ball can climb above the cup, and drop in from behind.
  const farthestFt = Math.max(...path.map(({ forwardFt }) => forwardFt));
  const ballY = height - EDGE_MARGIN;
  const toY = (feet: number): number =>
    ballY - ((ballY - EDGE_MARGIN - fullCup) * feet) / farthestFt;
  const cupY = toY(putt.measuredFt);

  // An aim outside the cup is drawn outside it, however far the putt swings on its way.
  const clearOfAim = putt.aimIn > CUP_RADIUS_IN ? 0.9 * putt.aimIn * perInch : fullCup;
  return {
    line: path.flatMap(({ rightFt, forwardFt }) => [
      center + 12 * rightFt * perInch,
      toY(forwardFt),
    ]),
    seconds: path.map(({ seconds }) => seconds),
    aim: [center + aimIn * perInch, cupY],
    cup: { x: center, y: cupY, radius: clamp(clearOfAim, SMALLEST_CUP, fullCup) },
    bands: bandsOf(putt, size, toY),
  };
}

function bandsOf(
  putt: Read,
  { width, height }: Size,
  toY: (feet: number) => number,
): PuttSketch['bands'] {
  return withSpans(putt.segments).map((segment, index, all) => {
    const top = index === all.length - 1 ? 0 : toY(segment.to * putt.measuredFt);
    const bottom = index === 0 ? height : toY(segment.from * putt.measuredFt);
    const slope = slopeOf(segment, putt.slopePct);
    if (putt.paceFt === null) return { top, bottom, arrows: '' };

    const length = ARROW.shortest + ARROW.perPercent * gradeOf(slope);
    const arrows = spread(top, bottom).flatMap((y) =>
      spread(0, width).map((x) => fallArrow(slope, x, y, length)),
    );
    return { top, bottom, arrows: arrows.join('') };
  });
}

/** Places for arrows, evenly between two edges. */
function spread(from: number, to: number): number[] {
  const count = Math.max(1, Math.round((to - from) / ARROW.spacing));
  return Array.from({ length: count }, (_, i) => from + ((i + 0.5) * (to - from)) / count);
}
