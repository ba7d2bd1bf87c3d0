import * as fc from 'fast-check';

import { chooseClub } from '@/lib/golf/club-choice';
import { estimateShot } from '@/lib/golf/conditions';
import { anyBag, anyQuestion } from '@/test-support/arbitraries';
import { CALM, QUESTION, STARTER_CLUBS } from '@/test-support/samples';

import { askRulebook } from './rulebook';

const CONTRADICTIONS = [
  [/Grip down/, /Flex your knees/],
  [/steep|chop down|Hit down/, /rounder|travel up|Sweep|forward of center/],
  [/is out of range|widest part/, /flag|\bpin\b|Hit your/],
  [/Tee it high/, /middle of your stance/],
];

function onThePhone(change, clubs = STARTER_CLUBS, units = 'imperial') {
  const question = { ...CALM, ...change };
  const choice = chooseClub({ ...question, stimp: 10 }, clubs);
  const { model, ...advice } = askRulebook(question, { units, bagClub: choice.bagClub });
  return {
    ...choice,
    ...advice,
    sections: Object.values(advice),
    all: Object.values(advice).join(' '),
  };
}

test('every answer has four sections, suits either hand, and agrees with itself and its club', () => {
  fc.assert(
    fc.property(anyQuestion, anyBag, (question, bag) => {
      const { sections, all, club, clubId, layUp, bagClub } = onThePhone(question, bag);
      for (const section of sections) expect(section).toMatch(/^[A-Z].{15,500}\.$/);
      expect(all).not.toMatch(
        /(left|right) (foot|hand|arm|shoulder|side)|\b(draw|fade|hook|slice)\b/,
      );
      expect(CONTRADICTIONS.filter(([a, b]) => a.test(all) && b.test(all))).toEqual([]);
      if (estimateShot(question).isFeelShot) expect(all).not.toMatch(/wind|\d yd|%/i);

      const named = bag.filter(({ name }) => all.includes(name)).map(({ id }) => id);
      expect(named).toEqual(clubId ? [clubId] : []);
      if (clubId) expect(/lay up|play for position/.test(club)).toBe(layUp);
      if (bagClub?.shortByYd) expect(all).not.toMatch(/flag|\bpin\b/);
    }),
    { numRuns: 5000 },
  );
});

test('in meters it has no imperial unit', () => {
  fc.assert(
    fc.property(anyQuestion, anyBag, (question, bag) => {
      expect(onThePhone(question, bag, 'metric').all).not.toMatch(/\b(yd|yards?|inch|mph)\b/);
    }),
  );
});

test('with no bag, it leaves the club and the green’s reach open', () => {
  const { setup, club } = askRulebook({ ...CALM, lie: 'deep_rough', distanceYd: 180 });
  expect(setup).toContain('If you can reach, aim at the flag.');
  expect(club).toMatch(/^It plays about 203 yd\..* If that is out of your range, lay up/);
});

test.each([
  [{ lie: 'greenside_bunker', distanceYd: 45 }, /biggest part of the green.*less loft/, /fairway/],
  [{ distanceYd: 40 }, /length of your backswing/, /club you carry/],
  [{ lie: 'tee', distanceYd: 225 }, /Tee it high, off your lead heel/, /middle of your stance\./],
  [{ lie: 'plugged', distanceYd: 120 }, /free drop \(Rule 16\.3\).*Hit your 9i/, /sand/],
  [{ distanceYd: 12, elevationYd: -12 }, /swing a little shorter/, /plays about/],
  [{ lie: 'rough', pinPosition: 'back_center' }, /land it short of the flag/, /Between clubs/],
  [{ lie: 'pine_straw', distanceYd: 185 }, /safe grass short of the green/, /forward of/],
  [{ lie: 'fairway_bunker', distanceYd: 45 }, /Hit your LW.*clear the lip/, /more loft/],
])('%j is coached as it should be', (shot, right, wrong) => {
  expect(onThePhone(shot).all).toMatch(right);
  expect(onThePhone(shot).all + onThePhone(shot, []).all).not.toMatch(wrong);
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

test('a lay-up allows for the wind only as far as it flies', () => {
  const { setup } = onThePhone({ distanceYd: 400, windMph: 10, windDir: 'left' });
  expect(setup).toContain('about 10 yd left');
});
