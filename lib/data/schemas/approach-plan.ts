import * as v from 'valibot';

import type { Table } from '@/lib/data/pages';
import { numberIn } from '@/lib/golf/range-schema';
import { RANGES } from '@/lib/golf/ranges';
import { roundTo } from '@/lib/golf/rounding';

import { partSwing } from './club-yardage';
import { figure, optionalText, RECORD_PAGES, recordFields } from './fields';

const approachPlanSchema = v.object({
  ...recordFields,
  kind: v.literal('approach'),
  frontYd: numberIn(RANGES.frontYd),
  pinYd: numberIn(RANGES.pinYd),
  elevationYd: numberIn(RANGES.elevationYd),
  slopePct: numberIn(RANGES.slopePct),
  stimp: numberIn(RANGES.stimp),
  playsLikeYd: figure,
  carryYd: figure,
  rollYd: figure,
  runPastYd: figure,
  landAtYd: figure,
  apexYd: figure,
  clubId: optionalText,
  clubName: optionalText,
  powerPct: v.nullable(figure),
  outOfRange: v.boolean(),
  shortByYd: figure,
  nextClub: v.nullable(v.object({ name: v.string(), powerPct: figure })),
  partSwing,
});
const distances = v.pick(approachPlanSchema, ['playsLikeYd', 'carryYd']);

export type ApproachPlan = v.InferOutput<typeof approachPlanSchema>;

export const APPROACH_PLANS: Table<ApproachPlan> = {
  name: 'approachPlans',
  schema: approachPlanSchema,
  pages: RECORD_PAGES,
  fromFormat1(row) {
    if (!v.is(distances, row)) return row;
    // Format 1 ended the roll at the pin, so only its carry can go past.
    const runPastYd = Math.max(0, roundTo(row.carryYd - row.playsLikeYd));
    return { runPastYd, partSwing: null, ...row };
  },
};
