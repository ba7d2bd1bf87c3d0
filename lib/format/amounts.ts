import { roundTo } from '@/lib/golf/rounding';
import { toShown, unitOf, type Measure, type Unit, type Units } from '@/lib/golf/units';

/** How finely an answer is stated. */
const ANSWER_PRECISION: Record<Measure, Record<Units, number>> = {
  yards: { imperial: 1, metric: 1 },
  feet: { imperial: 0.1, metric: 0.1 },
  inches: { imperial: 0.5, metric: 1 },
  mph: { imperial: 1, metric: 1 },
  percent: { imperial: 0.01, metric: 0.01 },
  steps: { imperial: 0.5, metric: 0.5 },
  count: { imperial: 0.01, metric: 0.01 },
};

export interface AmountParts {
  value: string;
  unit: string;
}

export function amountParts(stored: number, measure: Measure, units: Units): AmountParts {
  const unit = unitOf(measure, units);
  const shown = toShown(stored, unit, ANSWER_PRECISION[measure][units]);
  return { value: measure === 'inches' ? withHalves(shown) : String(shown), unit: unit.symbol };
}

/** A stored number in the golfer's units: "20.9 ft", "7½ in", "110 m". */
export function amount(stored: number, measure: Measure, units: Units): string {
  return withUnit(amountParts(stored, measure, units).value, unitOf(measure, units));
}

/** Writes distances that are stored in yards, in the golfer's units. */
export function yardsIn(units: Units): (distanceYd: number) => string {
  return (distanceYd) => amount(distanceYd, 'yards', units);
}

export function withUnit(figure: string, { symbol }: Unit): string {
  return symbol === '' || symbol === '%' ? figure + symbol : `${figure} ${symbol}`;
}

/** 6.5 as "6½". Other numbers are left as they are. */
export function withHalves(value: number): string {
  return value % 1 === 0.5 ? `${Math.floor(value) || ''}½` : String(value);
}

export function signed(value: number): string {
  return value < 0 ? `−${-value}` : `+${value}`;
}

/** Words for a signed value's direction. */
export interface Directions {
  up: string;
  down: string;
  level: string;
}

export const SLOPE_DIRECTIONS: Directions = { up: 'Uphill', down: 'Downhill', level: 'Flat' };
export const ELEVATION_DIRECTIONS: Directions = { ...SLOPE_DIRECTIONS, level: 'Level' };

export function directionWord(value: number, { up, down, level }: Directions): string {
  if (value === 0) return level;
  return value > 0 ? up : down;
}

/** "2% uphill", or "Flat". */
export function slopeWords(slopePct: number): string {
  return riseWords(slopePct, `${roundTo(Math.abs(slopePct), 0.01)}%`, SLOPE_DIRECTIONS);
}

/** "15 yd downhill", or "Level". */
export function elevationWords(elevationYd: number, units: Units): string {
  const size = amount(Math.abs(elevationYd), 'yards', units);
  return riseWords(elevationYd, size, ELEVATION_DIRECTIONS);
}

function riseWords(value: number, size: string, directions: Directions): string {
  const word = directionWord(value, directions);
  return value === 0 ? word : `${size} ${word.toLowerCase()}`;
}

/** Joins the parts that are present: "150 yd · rough". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
