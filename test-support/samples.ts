import type { Question } from '@/lib/caddy/contract';
import { encodePage, pageKey } from '@/lib/data/pages';
import type { SavedRecord, Tool } from '@/lib/data/records';
import { FIRST_RUN_SETTINGS } from '@/lib/data/schemas/settings';
import { TABLES } from '@/lib/data/tables';
import { APPROACH_FORM } from '@/lib/forms/approach-form';
import { CADDY_FORM } from '@/lib/forms/caddy-form';
import { CHIP_FORM } from '@/lib/forms/chip-form';
import { PUTT_FORM } from '@/lib/forms/putt-form';
import type { FormContext, ToolForm } from '@/lib/forms/tool-form';
import { guessClubKind, STARTER_BAG, type Club } from '@/lib/golf/bag';

export const QUESTION: Question = {
  lie: 'rough',
  terrain: 'ball_above_feet',
  windMph: 10,
  windDir: 'head',
  elevationYd: 0,
  pinPosition: 'back_left',
  distanceYd: 150,
  notes: '',
};

export const CALM: Question = {
  ...QUESTION,
  lie: 'fairway',
  terrain: 'flat',
  windMph: 0,
  pinPosition: 'middle_center',
};

export const AWKWARD_TEXT = '⛳️🏌🏽‍♀️ 七番 مرحبا <b>x</b> "q" \\n';

export function bagOf(carries: Record<string, number>): Club[] {
  return Object.entries(carries).map(([name, fullCarryYd], sortOrder) => ({
    id: name,
    name,
    kind: guessClubKind(name, fullCarryYd),
    fullCarryYd,
    sortOrder,
    chipNumber: null,
  }));
}

export const BAG = bagOf({ SW: 80, PW: 115, '9i': 130, '7i': 150, '6i': 160 });

export const STARTER_CLUBS = STARTER_BAG.map((club, sortOrder) => ({
  ...club,
  id: club.name,
  sortOrder,
}));

export const CONTEXT: FormContext = {
  settings: FIRST_RUN_SETTINGS,
  putter: null,
  clubs: BAG,
  todayStimp: 10,
};

/** What a tool makes of its blank form with these values set. */
export function evaluated<T extends Tool, Values>(
  form: ToolForm<T, Values>,
  values: Partial<Values>,
) {
  return form.evaluate({ ...form.blank(CONTEXT), ...values }, CONTEXT).value!;
}

/** The nth of an endless, varied run of valid records, a minute apart, cycling through the tools. */
export function sampleRecord(n: number): SavedRecord {
  const at = new Date(Date.UTC(2026, 0, 1, 0, n)).toISOString();
  const stamp = { id: `record-${n}`, createdAt: at, updatedAt: at };
  const note = n % 3 === 0 ? `Hole ${(n % 18) + 1}, finished a foot past` : '';
  const slopePct = (n % 7) - 3;

  if (n % 4 === 0) {
    const segments = PUTT_FORM.blank(CONTEXT).segments.map((each) => ({
      ...each,
      breakIn: n % 30,
    }));
    return { ...evaluated(PUTT_FORM, { steps: 1 + (n % 39), slopePct, segments }), ...stamp, note };
  }
  if (n % 4 === 1) {
    const chip = { carryYd: 2 + (n % 15), rollYd: n % 40, slopePct };
    return { ...evaluated(CHIP_FORM, chip), ...stamp, note };
  }
  if (n % 4 === 2) {
    const shot = { frontYd: 60 + (n % 90), pinYd: 75 + (n % 90), slopePct };
    return { ...evaluated(APPROACH_FORM, shot), ...stamp, note };
  }
  const advice = 'Grip down an inch, stand tall and aim at the high side of the slope. '.repeat(2);
  return {
    ...evaluated(CADDY_FORM, QUESTION),
    ...stamp,
    note,
    status: 'answered',
    attemptId: `attempt-${n}`,
    ...{ setup: advice, swing: advice, club: advice, mistake: advice },
    model: 'Sample',
    errorCode: null,
    errorMessage: null,
  };
}

/** The keys and values of a store that holds the first `count` samples. */
export function samplePages(count: number): Record<string, string> {
  const pages = new Map<string, SavedRecord[]>();
  for (let n = 0; n < count; n++) {
    const record = sampleRecord(n);
    const key = pageKey(TABLES[record.kind], record.id);
    pages.set(key, [...(pages.get(key) ?? []), record]);
  }
  return Object.fromEntries(
    [...pages].map(([key, rows]) => [key, encodePage({ rows, unreadable: [] })]),
  );
}
