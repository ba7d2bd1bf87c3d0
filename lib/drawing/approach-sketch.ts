import type { ApproachAdvice, ApproachShot } from '@/lib/golf/approach';
import { clamp } from '@/lib/golf/rounding';

import { evenSteps, type Size } from './geometry';

const ARC_POINTS = 30;
export const FLAG_HEIGHT = 28;

/** The picture keeps one of a few scales, so the flag moves as the pin does. */
const SPANS_YD = [8, 15, 30, 50, 80, 110, 140, 175, 215, 270, 350, 450];
const ROOM_BEYOND_PIN = 1.1;
/** A full swing across the whole span just fills the picture's height. */
const FULL_HEIGHT_SHARE = 0.1;
const MARGIN = { left: 6, right: 15 };
const TOP_MARGIN = 6;
/** Room under the lowest ground for the turf and the bars. */
const FOOT_HEIGHT = 22;

/** In pixels, as x, y, x, y… Every field keeps its length, so that it can glide. */
export type ApproachSketch = {
  flight: number[];
  /** From the landing spot to where the ball stops. */
  roll: number[];
  apex: number[];
  /** From the ball's edge of the picture to the front of the green. */
  fairway: number[];
  green: number[];
  pin: number[];
  /** Where the carry bar starts and ends, where the roll bar ends, and their baseline. */
  bars: number[];
};

export type DrawnApproach = ApproachShot & ApproachAdvice;

/** How many yards the picture's width shows. */
export function spanFor({ pinYd, landAtYd }: DrawnApproach): number {
  const needed = Math.max(pinYd, landAtYd) * ROOM_BEYOND_PIN;
  return SPANS_YD.find((span) => span >= needed) ?? needed;
}

export function pixelsPerYard(width: number, spanYd: number): number {
  return (width - MARGIN.left - MARGIN.right) / spanYd;
}

/** The shot from the side. Heights are stretched to fill the picture. */
export function sketchApproach(plan: DrawnApproach, size: Size, spanYd: number): ApproachSketch {
  const { frontYd, pinYd, elevationYd, landAtYd, rollYd, apexYd } = plan;
  const heightAt = (t: number): number => elevationYd * t + 4 * apexYd * t * (1 - t);

  const top = clamp(0.5 + elevationYd / (8 * apexYd), 0, 1);
  const lowest = Math.min(0, elevationYd);
  const floorY = size.height - FOOT_HEIGHT;
  const room = floorY - TOP_MARGIN;
  const peak = heightAt(top) - lowest;
  const yScale = Math.min(
    room / Math.max(peak, spanYd * FULL_HEIGHT_SHARE),
    elevationYd > 0 ? (room - FLAG_HEIGHT) / elevationYd : Infinity,
  );
  const xScale = pixelsPerYard(size.width, spanYd);
  const point = (alongYd: number, upYd: number): [number, number] => [
    MARGIN.left + alongYd * xScale,
    floorY - (upYd - lowest) * yScale,
  ];

  // The ground reaches the green's height no sooner than the ball does, so the arc always clears it.
  const clearYd = landAtYd * Math.min(1, elevationYd / (4 * apexYd));
  const levelYd = Math.max(frontYd, clearYd, landAtYd * 0.1);
  const front = point(frontYd, (elevationYd * frontYd) / levelYd);

  return {
    flight: evenSteps(ARC_POINTS).flatMap((t) => point(landAtYd * t, heightAt(t))),
    roll: [...point(landAtYd, elevationYd), ...point(landAtYd + rollYd, elevationYd)],
    apex: point(landAtYd * top, heightAt(top)),
    fairway: [0, point(0, 0)[1], ...point(0, 0), ...front],
    green: [...front, ...point(levelYd, elevationYd), size.width, point(0, elevationYd)[1]],
    pin: point(pinYd, elevationYd),
    bars: [...[0, landAtYd, landAtYd + rollYd].map((yards) => point(yards, 0)[0]), size.height - 1],
  };
}
