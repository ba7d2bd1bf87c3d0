import { roundTo, settle } from './rounding';

export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export type Measure = 'yards' | 'feet' | 'inches' | 'mph' | 'percent' | 'steps' | 'count';

export interface Unit {
  symbol: string;
  /** How many of this unit make one stored (imperial) unit. */
  factor: number;
  /** The finest figure that an input shows. */
  precision: number;
  /** Other spellings that may follow a typed number. */
  spellings: readonly string[];
}

const METERS = ['meter', 'meters', 'metre', 'metres'];

const IMPERIAL: Record<Measure, Unit> = {
  yards: { symbol: 'yd', factor: 1, precision: 0.01, spellings: ['y', 'yds', 'yard', 'yards'] },
  feet: { symbol: 'ft', factor: 1, precision: 0.01, spellings: ["'", '’', '′', 'foot', 'feet'] },
  inches: {
    symbol: 'in',
    factor: 1,
    precision: 0.01,
    spellings: ['"', '”', '″', 'inch', 'inches'],
  },
  mph: { symbol: 'mph', factor: 1, precision: 0.01, spellings: [] },
  percent: { symbol: '%', factor: 1, precision: 0.01, spellings: ['percent'] },
  steps: { symbol: '', factor: 1, precision: 0.01, spellings: ['step', 'steps', 'pace', 'paces'] },
  count: { symbol: '', factor: 1, precision: 0.01, spellings: [] },
};

const METRIC: Record<Measure, Unit> = {
  ...IMPERIAL,
  yards: { symbol: 'm', factor: 0.9144, precision: 0.1, spellings: METERS },
  feet: { symbol: 'm', factor: 0.3048, precision: 0.01, spellings: METERS },
  inches: {
    symbol: 'cm',
    factor: 2.54,
    precision: 0.1,
    spellings: METERS.map((name) => `centi${name}`),
  },
  mph: { symbol: 'km/h', factor: 1.609344, precision: 0.1, spellings: ['kph', 'kmh', 'kmph'] },
};

export function unitOf(measure: Measure, units: Units): Unit {
  return (units === 'metric' ? METRIC : IMPERIAL)[measure];
}

const INCHES_IN: Partial<Record<Measure, number>> = { yards: 36, feet: 12, inches: 1 };

/** How many stored units of `measure` one `name` makes. Undefined where it measures something else. */
export function sizeOf(name: string, measure: Measure): number | undefined {
  const inches = INCHES_IN[measure];
  const alike: Measure[] = inches ? [measure, 'yards', 'feet', 'inches'] : [measure];
  for (const each of alike) {
    const unit = [IMPERIAL[each], METRIC[each]].find(
      ({ symbol, spellings }) => symbol === name || spellings.includes(name),
    );
    if (unit) return (INCHES_IN[each] ?? 1) / (inches ?? 1) / unit.factor;
  }
  return undefined;
}

/** A stored number as the golfer sees it. */
export function toShown(stored: number, unit: Unit, precision = unit.precision): number {
  return roundTo(stored * unit.factor, precision);
}

/** A number in the golfer's units as it is stored. */
export function toStored(shown: number, unit: Unit): number {
  return settle(shown / unit.factor);
}
