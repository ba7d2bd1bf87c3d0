import * as fc from 'fast-check';

import { estimateShot } from '@/lib/golf/conditions';
import { anyQuestion } from '@/test-support/arbitraries';
import { QUESTION } from '@/test-support/samples';

import { askRulebook } from './rulebook';

const CONTRADICTIONS = [
  [/grip down/, /Flex your knees/],
  [/steep|chop down|Hit down/, /rounder|travel up/],
  [/go longer/, /go shorter|land short|land it short|slow to stop/],
  [/widest part of the fairway/, /this pin|Take the club you carry/],
];

test('every answer has four sections, suits either hand and never contradicts itself', () => {
  fc.assert(
    fc.property(anyQuestion, (question) => {
      const { setup, swing, club, mistake } = askRulebook(question);
      const all = [setup, swing, club, mistake].join(' ');
      for (const section of [setup, swing, club, mistake])
        expect(section).toMatch(/^[A-Z].{15,400}\.$/);
      expect(all).not.toMatch(
        /(left|right) (foot|hand|arm|shoulder|side)|\b(draw|fade|hook|slice)\b/,
      );
      expect(CONTRADICTIONS.filter(([a, b]) => a.test(all) && b.test(all))).toEqual([]);
      if (estimateShot(question).isFeelShot) expect(all).not.toMatch(/wind|club you carry/i);
    }),
    { numRuns: 3000 },
  );
});

test('it aims into a crosswind, by the app’s own figure', () => {
  expect(askRulebook({ ...QUESTION, windDir: 'left' }).setup).toContain('8 yd left');
});

test('a lie and a slope that disagree on ball position meet in the middle', () => {
  expect(askRulebook({ ...QUESTION, lie: 'divot', terrain: 'uphill' }).setup).toContain(
    'middle of your stance',
  );
});

test('it says that it cannot read notes, and never repeats them', () => {
  const answer = askRulebook({ ...QUESTION, notes: 'under a tree' });
  expect(answer.setup).toContain('cannot read your notes');
  expect(JSON.stringify(answer)).not.toContain('tree');
});

test('a long shot from deep rough is a lay-up, with no allowance for a distance it will not fly', () => {
  const { setup, club } = askRulebook({
    ...QUESTION,
    lie: 'deep_rough',
    distanceYd: 190,
    windDir: 'left',
  });
  expect(club).toMatch(/^It plays about 215 yd. No long irons/);
  expect(setup).toContain('Start it left of that');
});
