import * as v from 'valibot';

import type { Table } from '@/lib/data/pages';
import { SWING_LENGTHS, type Club } from '@/lib/golf/bag';
import { CLUB_KINDS, guessClubKind } from '@/lib/golf/club-names';
import { numberIn, textUpTo } from '@/lib/golf/range-schema';
import { LIMITS, RANGES } from '@/lib/golf/ranges';

import { id } from './fields';

const carry = numberIn(RANGES.fullCarryYd);

/** A wedge and a swing, as a saved shot names them. */
export const partSwing = v.nullable(
  v.object({ name: v.string(), length: v.picklist(SWING_LENGTHS) }),
);

const clubYardageSchema = v.object({
  id,
  name: v.pipe(textUpTo(LIMITS.clubNameLength), v.minLength(1)),
  kind: v.picklist(CLUB_KINDS),
  chipNumber: v.nullable(numberIn(RANGES.chipNumber)),
  fullCarryYd: carry,
  partCarriesYd: v.optional(v.object({ threeQuarter: v.optional(carry), half: v.optional(carry) })),
  sortOrder: v.pipe(v.number(), v.integer()),
});

const guessable = v.pick(clubYardageSchema, ['name', 'fullCarryYd']);

export const CLUB_YARDAGES: Table<Club> = {
  name: 'clubYardages',
  schema: clubYardageSchema,
  pages: 1,
  fromFormat1: (row) =>
    v.is(guessable, row) ? { kind: guessClubKind(row.name, row.fullCarryYd), ...row } : row,
};
