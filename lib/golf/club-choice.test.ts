import * as fc from 'fast-check';

import { anyApproach, anyBag, anyQuestion } from '@/test-support/arbitraries';
import { bagOf, CALM, STARTER_CLUBS } from '@/test-support/samples';

import { planApproach } from './approach';
import { chooseClub } from './club-choice';

const choose = (shot, clubs = STARTER_CLUBS) => chooseClub({ ...CALM, stimp: 10, ...shot }, clubs);

test.each([
  [{}, 140, '6i', 97],
  [{ pinPosition: 'front_center' }, 147, '5i', 95],
  [{ lie: 'rough', pinPosition: 'back_left', windMph: 10 }, 156, '4i', 95],
  [{ lie: 'deep_rough', distanceYd: 120 }, 126, '7i', 93],
  [{ lie: 'tee', distanceYd: 225 }, 215, 'Driver', 98],
])('%j carries %d with the %s', (shot, carryYd, clubId, powerPct) => {
  expect(choose(shot)).toMatchObject({
    clubId,
    layUp: false,
    bagClub: { powerPct, flight: { carryYd } },
  });
});

test.each([
  ['deep_rough', 180, 'PW', 87],
  ['fairway_bunker', 190, '6i', 54],
  ['fairway', 300, '3W', 100],
])('from %s at %d, a lay-up with the %s leaves %d', (lie, distanceYd, clubId, leavesYd) => {
  expect(choose({ lie, distanceYd })).toMatchObject({ clubId, layUp: true, bagClub: { leavesYd } });
});

test('10 yd short is still a shot at the green, and 11 is a lay-up', () => {
  expect(choose({ distanceYd: 220 })).toMatchObject({ layUp: false, bagClub: { shortByYd: 10 } });
  expect(choose({ distanceYd: 221 }).layUp).toBe(true);
});

test('a feel shot, or a bag with nothing playable, gets no club', () => {
  expect(choose({ distanceYd: 39 }).clubId).toBeNull();
  expect(choose({ lie: 'greenside_bunker' }).clubId).toBeNull();
  expect(choose({}, bagOf({ Driver: 220, Putter: 10 }))).toMatchObject({
    clubId: null,
    layUp: false,
  });
});

test('no lie gets a club that it bars', () => {
  const onlyFrom = {
    putter: /^$/,
    driver: /^tee$/,
    wood: /^(tee|fairway|first_cut)$/,
    hybrid: /^(?!deep_rough)/,
    long_iron: /^(?!deep_rough|fairway_bunker)/,
  };
  fc.assert(
    fc.property(anyQuestion, anyBag, (shot, bag) => {
      const { clubId, layUp, bagClub } = choose(shot, bag);
      expect(shot.lie).toMatch(onlyFrom[bag.find(({ id }) => id === clubId)?.kind] ?? /./);
      if (layUp) expect(bagClub.leavesYd).toBeGreaterThan(0);
    }),
    { numRuns: 5000 },
  );
});

test('on Approach’s green, a calm fairway shot gets Approach’s club', () => {
  fc.assert(
    fc.property(anyApproach, anyBag, (shot, all) => {
      const { pinYd, frontYd, elevationYd, slopePct, stimp } = shot;
      fc.pre(pinYd >= 40);
      const bag = all.filter(({ kind }) => kind !== 'driver');
      const green = { frontGapYd: pinYd - frontYd, slopePct };
      const { clubId } = choose({ distanceYd: pinYd, elevationYd, stimp, green }, all);
      expect(clubId).toBe(planApproach(shot, bag).clubId);
    }),
    { numRuns: 2000 },
  );
});
