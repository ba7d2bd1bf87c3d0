import { actualFlight, type ApproachAdvice, type ApproachShot } from '@/lib/golf/approach';
import { RANGES } from '@/lib/golf/ranges';
import { clamp } from '@/lib/golf/rounding';

import { evenSteps, type Size } from './geometry';

const ARC_POINTS = 30;
export const FLAG_HEIGHT = 26;

/** The picture keeps one of a few scales, so the flag moves as the pin does. */
const SPANS_YD = [8, 15, 30, 50, 80, 110, 140, 175, 215, 270, 350, 460];
/** Enough for most rolls, so that only the pin changes the scale. */
const ROOM_BEYOND_PIN = 1.15;
/** A kept scale lets the shot shrink to this share of the width. */
const LEAST_WIDTH_SHARE = 1 / 3;
/** A full swing across the whole span just fills the picture's height. */
const FULL_HEIGHT_SHARE = 0.09;
const MARGIN = { left: 6, right: 15, top: 4 };
/** Room under the lowest ground for the turf and the bars. */
const FOOT_HEIGHT = 20;
/** A true 6% would not show, so the steepest green rises by these shares of the picture and of itself. */
const TILT = { ofHeight: 0.18, ofLength: 0.35 };

/** In pixels, as x, y, x, y… Every field keeps its length, so that it can glide. */
export type ApproachSketch = {
  flight: number[];
  /** From the landing spot to where the ball stops. */
  roll: number[];
  /** From the ball's edge of the picture to the front of the green. */
  fairway: number[];
  green: number[];
  pin: number[];
  /** Where the carry bar starts and ends, where the roll bar ends, and their baseline. */
  bars: number[];
};

export type DrawnApproach = ApproachShot & ApproachAdvice;

/** How many yards the picture's width shows. A `keptYd` gives way only as far as the shot needs. */
export function spanFor(plan: DrawnApproach, keptYd?: number): number {
  const { landAtYd, rollYd } = actualFlight(plan);
  const lengthYd = Math.max(plan.pinYd, landAtYd + rollYd);
  if (keptYd) return clamp(keptYd, lengthYd, lengthYd / LEAST_WIDTH_SHARE);
  return Math.max(lengthYd, SPANS_YD.find((span) => span >= plan.pinYd * ROOM_BEYOND_PIN) ?? 0);
}

export function pixelsPerYard(width: number, spanYd: number): number {
  return (width - MARGIN.left - MARGIN.right) / spanYd;
}

/** The shot from the side. Heights and the green's tilt are stretched, so that they can be seen. */
export function sketchApproach(plan: DrawnApproach, size: Size, spanYd: number): ApproachSketch {
  const { frontYd, pinYd, elevationYd, slopePct } = plan;
  const { landAtYd, rollYd, apexYd } = actualFlight(plan);
  const heightAt = (t: number): number => elevationYd * t + 4 * apexYd * t * (1 - t);

  const xScale = pixelsPerYard(size.width, spanYd);
  const x = (alongYd: number): number => MARGIN.left + alongYd * xScale;
  const edgeYd = spanYd + MARGIN.right / xScale;

  // The ground reaches the green's height no sooner than the ball does, so the arc always clears it.
  const clearYd = landAtYd * Math.min(1, elevationYd / (4 * apexYd));
  const levelYd = Math.max(Math.min(frontYd, landAtYd), clearYd, landAtYd * 0.1);
  const tiltFromYd = Math.max(frontYd, levelYd);
  const tiltRoom = size.height * TILT.ofHeight;
  const steepest = Math.min(tiltRoom / (edgeYd - tiltFromYd), TILT.ofLength * xScale);
  const tiltAt = (alongYd: number): number =>
    (Math.max(0, alongYd - tiltFromYd) * steepest * slopePct) / RANGES.slopePct.max;

  const lowest = Math.min(0, elevationYd);
  const floorY = size.height - FOOT_HEIGHT + Math.min(0, tiltAt(edgeYd));
  const room = floorY - MARGIN.top - Math.max(0, tiltAt(Math.max(pinYd, landAtYd)));
  const peak = heightAt(clamp(0.5 + elevationYd / (8 * apexYd), 0, 1)) - lowest;
  const yScale = Math.min(
    room / Math.max(peak, spanYd * FULL_HEIGHT_SHARE),
    elevationYd > 0 ? (room - FLAG_HEIGHT) / elevationYd : Infinity,
  );
  const y = (upYd: number): number => floorY - (upYd - lowest) * yScale;
  const ground = (alongYd: number): [number, number] => [
    x(alongYd),
    y(elevationYd * Math.min(1, alongYd / levelYd)) - tiltAt(alongYd),
  ];

  return {
    flight: evenSteps(ARC_POINTS).flatMap((t) => [
      x(landAtYd * t),
      y(heightAt(t)) - tiltAt(landAtYd) * t,
    ]),
    roll: [landAtYd, landAtYd + rollYd].flatMap(ground),
    fairway: [0, y(0), ...[0, Math.min(levelYd, frontYd), frontYd].flatMap(ground)],
    green: [frontYd, tiltFromYd, edgeYd].flatMap(ground),
    pin: ground(pinYd),
    bars: [...[0, landAtYd, landAtYd + rollYd].map(x), size.height - 1],
  };
}
