import * as v from 'valibot';

import { textUpTo } from '@/lib/golf/range-schema';
import { LIMITS } from '@/lib/golf/ranges';

export const id = v.pipe(v.string(), v.nonEmpty());
export const figure = v.pipe(v.number(), v.finite());
export const optionalText = v.nullable(v.string());
export const timestamp = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

/** What Save adds to a shot and its answer. */
export const recordFields = {
  id,
  createdAt: timestamp,
  updatedAt: timestamp,
  note: textUpTo(LIMITS.noteLength),
};

/** How many keys a table of records is spread over. */
export const RECORD_PAGES = 64;
