import { questionOf, type Question } from '@/lib/caddy/contract';
import type { AiConsult } from '@/lib/data/records';
import { NOT_ASKED, replyOf } from '@/lib/data/schemas/ai-consult';
import { pickClub, type Club } from '@/lib/golf/bag';
import { estimateShot } from '@/lib/golf/conditions';
import { LIMITS, RANGES } from '@/lib/golf/ranges';

import { fromShown, lengthProblem, resolveEntries, type Entry } from './entry';
import type { ToolForm } from './tool-form';

export const CADDY_LABELS = {
  distanceYd: 'Distance',
  windMph: 'Wind speed',
  elevationYd: 'Elevation',
};

type NumberName = keyof typeof CADDY_LABELS;
export type CaddyValues = Omit<Question, NumberName> & Record<NumberName, Entry>;

export const CADDY_FORM: ToolForm<'caddy', CaddyValues> = {
  tool: 'caddy',
  blank: ({ settings: { units } }) => ({
    lie: 'fairway',
    terrain: 'flat',
    windMph: 0,
    windDir: 'head',
    elevationYd: 0,
    pinPosition: 'middle_center',
    distanceYd: fromShown(150, RANGES.distanceYd, units),
    notes: '',
  }),
  valuesOf: questionOf,
  evaluate(values, { clubs }) {
    const { value: numbers, problem } = resolveEntries(CADDY_LABELS, values);
    if (!numbers) return { problem };
    if (lengthProblem(values.notes, LIMITS.noteLength)) return { problem: 'Shorten your notes' };
    const question = { ...values, ...numbers };
    return {
      value: { kind: 'caddy', ...question, ...NOT_ASKED, bagClub: bagClubFor(question, clubs) },
    };
  },
  // Only an answer fixes the club. A draft is for a shot still to be played.
  fillGaps: (consult, { clubs }) =>
    consult.setup !== null && consult.bagClub ? {} : { bagClub: bagClubFor(consult, clubs) },
  attachments: replyOf,
  carriedOver: ({ windMph, windDir }) => ({ windMph, windDir }),
};

/** The golfer's club for a full shot. Feel shots have none. */
function bagClubFor(question: Question, clubs: readonly Club[]): AiConsult['bagClub'] {
  const { isFeelShot, playsLikeYd } = estimateShot(question);
  const pick = isFeelShot ? null : pickClub(playsLikeYd, clubs);
  return pick && { name: pick.club.name, powerPct: pick.powerPct, shortByYd: pick.shortByYd };
}
