import type { Question } from '@/lib/caddy/contract';
import { encodePage, pageKey } from '@/lib/data/pages';
import { FIRST_RUN_SETTINGS } from '@/lib/data/profile-schemas';
import type { SavedRecord } from '@/lib/data/records';
import { TABLES } from '@/lib/data/tables';
import { evaluateApproach } from '@/lib/forms/approach-form';
import { evaluateChip } from '@/lib/forms/chip-form';
import { evaluatePutt, newPuttValues } from '@/lib/forms/putt-form';
import type { Club } from '@/lib/golf/bag';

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

export const AWKWARD_TEXT = '⛳️🏌🏽‍♀️ 七番 مرحبا <b>x</b> "q" \\n';

export function bagOf(carries: Record<string, number>): Club[] {
  return Object.entries(carries).map(([name, fullCarryYd], sortOrder) => ({
    id: name,
    name,
    fullCarryYd,
    sortOrder,
    chipNumber: null,
  }));
}

export const BAG = bagOf({ SW: 80, PW: 115, '9i': 130, '7i': 150, '6i': 160 });

/** The nth of an endless, varied run of valid records, a minute apart, cycling through the tools. */
export function sampleRecord(n: number): SavedRecord {
  const at = new Date(Date.UTC(2026, 0, 1, 0, n)).toISOString();
  const stamp = { id: `record-${n}`, createdAt: at, updatedAt: at };
  const note = n % 3 === 0 ? `Hole ${(n % 18) + 1}, finished a foot past` : '';
  const slopePct = (n % 7) - 3;

  if (n % 4 === 0) {
    const values = newPuttValues('length');
    const segments = values.segments.map((segment) => ({ ...segment, breakIn: n % 30 }));
    const putt = { ...values, steps: 1 + (n % 39), slopePct, stimp: 10, segments };
    return { ...evaluatePutt(putt, FIRST_RUN_SETTINGS, null).reading.value!, ...stamp, note };
  }
  if (n % 4 === 1) {
    const chip = { carryYd: 2 + (n % 15), rollYd: n % 40, slopePct };
    return { ...evaluateChip(chip, BAG).value!, ...stamp, note };
  }
  if (n % 4 === 2) {
    const shot = {
      frontYd: 60 + (n % 90),
      pinYd: 75 + (n % 90),
      elevationYd: 0,
      slopePct,
      stimp: 10,
    };
    return { ...evaluateApproach(shot, BAG).value!, ...stamp, note };
  }
  const advice = 'Grip down an inch, stand tall and aim at the high side of the slope. '.repeat(2);
  return {
    ...stamp,
    ...QUESTION,
    kind: 'caddy',
    notes: note,
    bagClub: { name: '6i', powerPct: 100, shortByYd: 13 },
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
