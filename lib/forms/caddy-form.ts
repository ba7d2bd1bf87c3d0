import type { Question } from '@/lib/caddy/contract';
import type { AiConsult } from '@/lib/data/records';
import { pickClub, type Club } from '@/lib/golf/bag';
import { estimateShot } from '@/lib/golf/conditions';
import { LIMITS, RANGES } from '@/lib/golf/ranges';
import type { Units } from '@/lib/golf/units';

import { fromShown, lengthProblem, resolveEntries, type Entry, type Outcome } from './entry';

export const CADDY_LABELS = {
  distanceYd: 'Distance',
  windMph: 'Wind speed',
  elevationYd: 'Elevation',
};

type NumberName = keyof typeof CADDY_LABELS;
export type CaddyValues = Omit<Question, NumberName> & Record<NumberName, Entry>;

export function newCaddyValues(units: Units): CaddyValues {
  return {
    lie: 'fairway',
    terrain: 'flat',
    windMph: 0,
    windDir: 'head',
    elevationYd: 0,
    pinPosition: 'middle_center',
    distanceYd: fromShown(150, RANGES.distanceYd, units),
    notes: '',
  };
}

export function evaluateQuestion(values: CaddyValues): Outcome<Question> {
  const { value: numbers, problem } = resolveEntries(CADDY_LABELS, values);
  if (!numbers) return { problem };
  if (lengthProblem(values.notes, LIMITS.noteLength)) return { problem: 'Shorten your notes' };
  return { value: { ...values, ...numbers } };
}

/** The golfer's club for a full shot. Feel shots have none. */
export function bagClubFor(question: Question, clubs: readonly Club[]): AiConsult['bagClub'] {
  const { isFeelShot, playsLikeYd } = estimateShot(question);
  const pick = isFeelShot ? null : pickClub(playsLikeYd, clubs);
  return pick && { name: pick.club.name, powerPct: pick.powerPct, shortByYd: pick.shortByYd };
}
