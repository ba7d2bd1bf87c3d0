import * as v from 'valibot';

import { questionFields } from '@/lib/caddy/contract';
import type { Table } from '@/lib/data/pages';
import { CLUB_KINDS } from '@/lib/golf/club-names';
import { numberIn } from '@/lib/golf/range-schema';
import { RANGES } from '@/lib/golf/ranges';

import { partSwing } from './club-yardage';
import { figure, optionalText, RECORD_PAGES, recordFields } from './fields';

const bagClub = v.object({
  name: v.string(),
  powerPct: figure,
  shortByYd: figure,
  kind: v.optional(v.picklist(CLUB_KINDS)),
  flight: v.optional(v.object({ carryYd: figure, rollYd: figure, runPastYd: figure })),
  partSwing: v.optional(partSwing),
  leavesYd: v.optional(figure),
});

const green = v.object({
  frontGapYd: numberIn(RANGES.frontYd),
  slopePct: numberIn(RANGES.slopePct),
  /** Null follows today's stimp. */
  stimp: v.nullable(numberIn(RANGES.stimp)),
});

const aiConsultSchema = v.object({
  ...recordFields,
  ...questionFields,
  kind: v.literal('caddy'),
  /** The golfer's own club for the shot. It stays on the phone. */
  bagClub: v.nullable(bagClub),
  /** The green as Approach handed it over. It stays on the phone too. */
  green: v.nullable(green),
  status: v.picklist(['draft', 'pending', 'answered', 'failed']),
  /** Names the request whose reply this record will take. */
  attemptId: optionalText,
  setup: optionalText,
  swing: optionalText,
  club: optionalText,
  mistake: optionalText,
  model: optionalText,
  errorCode: optionalText,
  errorMessage: optionalText,
});

export type AiConsult = v.InferOutput<typeof aiConsultSchema>;

export const AI_CONSULTS: Table<AiConsult> = {
  name: 'aiConsults',
  schema: aiConsultSchema,
  pages: RECORD_PAGES,
  fromFormat1: (row) => ({ note: '', green: null, ...row }),
};

/** The fields that asking fills in, as they stand on a draft. */
export const NOT_ASKED = {
  status: 'draft',
  attemptId: null,
  setup: null,
  swing: null,
  club: null,
  mistake: null,
  model: null,
  errorCode: null,
  errorMessage: null,
} as const;

export function replyOf(consult: AiConsult): Pick<AiConsult, keyof typeof NOT_ASKED> {
  const { status, attemptId, setup, swing, club, mistake, model, errorCode, errorMessage } =
    consult;
  return { status, attemptId, setup, swing, club, mistake, model, errorCode, errorMessage };
}
