import { questionOf, type Question } from '@/lib/caddy/contract';
import type { AiConsult } from '@/lib/data/records';
import { NOT_ASKED, replyOf } from '@/lib/data/schemas/ai-consult';
import type { ApproachShot } from '@/lib/golf/approach';
import { chooseClub, type BagClub } from '@/lib/golf/club-choice';
import { LIMITS, RANGES } from '@/lib/golf/ranges';
import { settle } from '@/lib/golf/rounding';

import { fromShown, lengthProblem, resolveEntries, type Entry } from './entry';
import type { FormContext, ToolForm } from './tool-form';

export const CADDY_LABELS = {
  distanceYd: 'Distance',
  windMph: 'Wind speed',
  elevationYd: 'Elevation',
};

type NumberName = keyof typeof CADDY_LABELS;
type DescribedShot = Question & Pick<AiConsult, 'green'>;
export type CaddyValues = Omit<DescribedShot, NumberName> & Record<NumberName, Entry>;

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
    green: null,
  }),
  valuesOf: (consult) => ({ ...questionOf(consult), green: consult.green }),
  evaluate(values, context) {
    const { value: numbers, problem } = resolveEntries(CADDY_LABELS, values);
    if (!numbers) return { problem };
    if (lengthProblem(values.notes, LIMITS.noteLength)) return { problem: 'Shorten your notes' };
    const shot = { ...values, ...numbers };
    return {
      value: { kind: 'caddy', ...shot, ...NOT_ASKED, bagClub: bagClubFor(shot, context) },
    };
  },
  fillGaps(consult, context) {
    // Only an answer fixes the club. Format 1 answered every plugged lie as sand, which takes none.
    const isFixed = consult.setup !== null && (consult.bagClub || consult.lie === 'plugged');
    return isFixed ? {} : { bagClub: bagClubFor(consult, context) };
  },
  attachments: replyOf,
  carriedOver: ({ windMph, windDir }) => ({ windMph, windDir }),
};

/** An approach as the caddy takes it over. With no stimp of its own, it follows today's. */
export function fromApproach(shot: ApproachShot, stimp: number | null): Partial<CaddyValues> {
  const { frontYd, pinYd, elevationYd, slopePct } = shot;
  const green = { frontGapYd: settle(pinYd - frontYd), slopePct, stimp };
  return { distanceYd: pinYd, elevationYd, green };
}

function bagClubFor(shot: DescribedShot, { clubs, todayStimp }: FormContext): BagClub | null {
  return chooseClub({ ...shot, stimp: shot.green?.stimp ?? todayStimp }, clubs).bagClub;
}
