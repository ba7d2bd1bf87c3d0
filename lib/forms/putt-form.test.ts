import * as fc from 'fast-check';

import format1 from '@/lib/data/fixtures/format-1.json';
import { decodePage, encodePage } from '@/lib/data/pages';
import { PUTT_READINGS } from '@/lib/data/schemas/putt-reading';
import { fingerAim } from '@/lib/golf/fingers';
import { lineOf } from '@/lib/golf/putt-line';
import { resolveShot } from '@/lib/shot/resolve';
import { anyRead, bySlope, readOf } from '@/test-support/putts';
import { CONTEXT, sampleRecord } from '@/test-support/samples';

import { PUTT_FORM } from './putt-form';

const OVERRIDDEN = format1['golf-caddy/puttReadings/60'];
const REJECTED = { text: 'x', problem: 'Enter a number' };
const evaluate = (values, context = {}) => PUTT_FORM.evaluate(values, { ...CONTEXT, ...context });

test('any read is stored without its path, and reopens as itself in the other units', () => {
  const settings = { ...CONTEXT.settings, units: 'metric' };
  fc.assert(
    fc.property(anyRead, (read) => {
      const page = encodePage({ rows: [{ ...sampleRecord(0), ...read }], unreadable: [] });
      const [stored] = decodePage(PUTT_READINGS, page).rows;
      expect(page.length).toBeLessThan(800);
      expect(evaluate(PUTT_FORM.valuesOf(stored), { settings }).value).toEqual(read);
    }),
  );
});

test('by slope, the stroke comes from the pace', () => {
  const putter = { backstrokeIn: 8, rollFt: 20, stimp: 10 };
  const values = bySlope([[100, -3, 0]], { steps: 10, stimp: 12 });
  expect(evaluate(values, { putter }).value.strokeIn).toBe(6.5);
  expect(PUTT_FORM.fillGaps(readOf(values), { putter })).toEqual({ strokeIn: 6.5 });
});

test('30 ft on 3% has an aim and a pace', () => {
  const { aimIn, paceFt } = readOf(bySlope([[100, 0, 3]], { steps: 10 }));
  expect(aimIn).toBeGreaterThan(60);
  expect(paceFt).toBeGreaterThan(30);
});

test.each([
  [bySlope([[100, 0, 6]], { stimp: 15 }), 'the ball will not stop'],
  [
    bySlope([
      [50, 0, 0],
      [40, 0, 0],
    ]),
    'Segments total 90%. They must total 100%.',
  ],
  [
    bySlope([
      [50, 0, 0],
      [50, REJECTED, 0],
    ]),
    'Check the segment 2 slope',
  ],
])('no answer %#', (values, reason) => {
  expect(evaluate(values)).toEqual({ problem: expect.stringContaining(reason) });
});

test('rejected text in the other read does not hold up this one', () => {
  expect(evaluate(bySlope([[100, 0, 2]], { slopePct: REJECTED })).problem).toBeUndefined();
});

test.each([
  ['length', OVERRIDDEN],
  ['slope', OVERRIDDEN.replace('"isOverridden":true', '"isOverridden":false')],
])('a format 1 read by slope shows its saved line, and edits by %s', (breakEntry, page) => {
  const [record] = decodePage(PUTT_READINGS, page).rows;
  const values = { ...PUTT_FORM.valuesOf(record), selected: 1 };
  const shown = resolveShot(PUTT_FORM, { values, isReopened: true }, record, CONTEXT).outcome.value;
  const { fingers, handIn } = fingerAim(shown);

  expect(values.breakEntry).toBe(breakEntry);
  expect(shown).toMatchObject(JSON.parse(page).rows[0]);
  expect(lineOf(shown).aimIn).toBeCloseTo(9.62);
  expect((fingers * 0.75 * 180) / handIn).toBeCloseTo(9.62);
});
