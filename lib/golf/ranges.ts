import type { Measure, Units } from './units';

/** The limits of one input, in stored units. Forms, records and the server all read them here. */
export interface Range {
  min: number;
  max: number;
  measure: Measure;
  /** One thumb step, in the golfer's units. */
  step: Record<Units, number>;
  /** Set where values between the steps mean nothing. */
  multipleOf?: 0.5 | 1;
}

function range(min: number, max: number, measure: Measure, imperial = 1, metric = imperial): Range {
  return { min, max, measure, step: { imperial, metric } };
}

export const RANGES = {
  steps: { ...range(0.5, 40, 'steps', 0.5), multipleOf: 0.5 },
  stimp: range(6, 15, 'count', 0.5),
  slopePct: range(-6, 6, 'percent'),
  lengthPct: { ...range(1, 100, 'percent', 5), multipleOf: 1 },
  breakIn: range(0, 60, 'inches', 1, 2),
  sideSlopePct: range(0, 6, 'percent', 0.5),
  chipCarryYd: range(1, 40, 'yards'),
  chipRollYd: range(0, 60, 'yards'),
  frontYd: range(0, 400, 'yards'),
  pinYd: range(1, 400, 'yards'),
  elevationYd: range(-30, 30, 'yards'),
  windMph: range(0, 60, 'mph', 1, 2),
  distanceYd: range(1, 700, 'yards', 5),
  stepLengthFt: range(1.5, 4, 'feet', 0.1, 0.02),
  backstrokeIn: range(1, 36, 'inches', 0.5, 1),
  rollFt: range(1, 120, 'feet', 1, 0.5),
  fullCarryYd: range(1, 400, 'yards', 5),
  chipNumber: { ...range(6, 12, 'count'), multipleOf: 1 },
} as const satisfies Record<string, Range>;

export const LIMITS = { segments: 3, clubs: 30, clubNameLength: 24, noteLength: 500 } as const;

/** Counts code points, so that an emoji or a rare script costs the same everywhere. */
export function characterCount(text: string): number {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, '_').length;
}
