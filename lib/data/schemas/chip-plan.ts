import * as v from 'valibot';

import type { Table } from '@/lib/data/pages';
import { TECHNIQUES } from '@/lib/golf/chip';
import { numberIn } from '@/lib/golf/range-schema';
import { RANGES } from '@/lib/golf/ranges';

import { figure, RECORD_PAGES, recordFields } from './fields';

const chipPlanSchema = v.object({
  ...recordFields,
  kind: v.literal('chip'),
  carryYd: numberIn(RANGES.chipCarryYd),
  rollYd: numberIn(RANGES.chipRollYd),
  slopePct: numberIn(RANGES.slopePct),
  ratio: figure,
  club: v.string(),
  technique: v.picklist(TECHNIQUES),
  outsideRule: v.boolean(),
});

export type ChipPlan = v.InferOutput<typeof chipPlanSchema>;

export const CHIP_PLANS: Table<ChipPlan> = {
  name: 'chipPlans',
  schema: chipPlanSchema,
  pages: RECORD_PAGES,
};
