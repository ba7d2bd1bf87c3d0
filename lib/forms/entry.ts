import { withUnit } from '@/lib/format/amounts';
import { characterCount, type Range } from '@/lib/golf/ranges';
import { clamp, settle } from '@/lib/golf/rounding';
import { toShown, toStored, unitOf, type Units } from '@/lib/golf/units';

import { parseNumber } from './parse-number';

/** Typed text that is no valid value. The form keeps it, so nothing typed is lost. */
export interface Rejected {
  text: string;
  problem: string;
}

/** What a numeric field holds: a valid number in stored units, or what was typed instead. */
export type Entry = number | Rejected;

/** A form's answer, or the reason that it has none. */
export type Outcome<T> = { value: T; problem?: undefined } | { value?: undefined; problem: string };

export function isValid(entry: Entry): entry is number {
  return typeof entry === 'number';
}

/** Reads typed text. In a signed field, a number typed with no sign takes `direction`. */
export function readTyped(text: string, range: Range, units: Units, direction = 1): Entry {
  const unit = unitOf(range.measure, units);
  const parsed = parseNumber(text, range.measure, units);
  if ('problem' in parsed) return { text, problem: parsed.problem };

  const shown = parsed.isSigned ? parsed.value : settle(parsed.value * direction);
  const [min, max] = [toShown(range.min, unit), toShown(range.max, unit)];
  // A converted end is rounded for display, and typing it as shown means that very end.
  if (shown === min) return range.min;
  if (shown === max) return range.max;

  const stored = toStored(shown, unit);
  if (stored < range.min || stored > range.max) {
    const from = String(min).replace('-', '−');
    return { text, problem: `Enter ${from} to ${withUnit(String(max), unit)}` };
  }
  if (range.multipleOf && stored % range.multipleOf !== 0) {
    return {
      text,
      problem: range.multipleOf === 1 ? 'Use a whole number' : 'Use wholes or halves',
    };
  }
  return stored;
}

/** The stored value `steps` thumb steps away, on a round figure in the golfer's units. */
export function stepFrom(value: number, steps: number, range: Range, units: Units): number {
  const step = range.step[units];
  const position = settle(toShown(value, unitOf(range.measure, units)) / step);
  const from = steps > 0 ? Math.floor(position) : Math.ceil(position);
  return fromShown((from + steps) * step, range, units);
}

/** Every value that a thumb can pick, in stored units. */
export function thumbValues(range: Range, units: Units): number[] {
  const values: number[] = [range.min];
  for (let value = range.min; value < range.max; values.push(value)) {
    value = stepFrom(value, 1, range, units);
  }
  return values;
}

/** The stored value of a round figure in the golfer's units, held within the range. */
export function fromShown(shown: number, range: Range, units: Units): number {
  return clamp(toStored(shown, unitOf(range.measure, units)), range.min, range.max);
}

/** The numbers in a set of entries, or the first problem under its field's label. */
export function resolveEntries<Name extends string>(
  labels: Record<Name, string>,
  entries: Record<NoInfer<Name>, Entry>,
): Outcome<Record<Name, number>> {
  const numbers: Partial<Record<Name, number>> = {};
  for (const name in labels) {
    const entry: Entry = entries[name];
    if (!isValid(entry)) return { problem: `Check the ${labels[name].toLowerCase()}` };
    numbers[name] = entry;
  }
  return { value: numbers as Record<Name, number> };
}

export function lengthProblem(text: string, limit: number): string | undefined {
  const over = characterCount(text) - limit;
  return over > 0 ? `Shorten this by ${over} character${over === 1 ? '' : 's'}` : undefined;
}
