import * as v from 'valibot';

import type { Table } from '@/lib/data/pages';
import type { Club } from '@/lib/golf/bag';
import { numberIn, textUpTo } from '@/lib/golf/range-schema';
import { LIMITS, RANGES } from '@/lib/golf/ranges';

import { id } from './fields';

const clubYardageSchema = v.object({
  id,
  name: v.pipe(textUpTo(LIMITS.clubNameLength), v.minLength(1)),
  chipNumber: v.nullable(numberIn(RANGES.chipNumber)),
  fullCarryYd: numberIn(RANGES.fullCarryYd),
  sortOrder: v.pipe(v.number(), v.integer()),
});

export const CLUB_YARDAGES: Table<Club> = {
  name: 'clubYardages',
  schema: clubYardageSchema,
  pages: 1,
};
