import * as v from 'valibot';

import { characterCount, type Range } from './ranges';

export function numberIn({ min, max, multipleOf }: Range): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.check((n) => n >= min && n <= max && (multipleOf === undefined || n % multipleOf === 0)),
  );
}

export function textUpTo(characters: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => characterCount(text) <= characters),
  );
}
