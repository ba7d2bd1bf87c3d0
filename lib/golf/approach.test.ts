import * as fc from 'fast-check';

import { anyApproach } from '@/test-support/arbitraries';
import { BAG, bagOf } from '@/test-support/samples';

import { asChip, findApproachFault, movePin, planApproach } from './approach';

const FLAT = { frontYd: 100, pinYd: 120, elevationYd: 0, slopePct: 0, stimp: 10 };

test.each([
  [100, 120, 0, 120, 108, 12, 0, 'PW', 94, false],
  [140, 150, 15, 165, 157, 16, 8, '6i', 98, false],
  [140, 150, -15, 135, 127, 13, 5, '9i', 98, false],
  [100, 101, 0, 101, 102, 10, 11, 'PW', 89, false],
  [100, 128, 0, 128, 115, 13, 0, 'PW', 100, false],
  [280, 300, 0, 300, 282, 30, 12, '6i', 100, true],
])('front %d, pin %d, elevation %d', (frontYd, pinYd, elevationYd, ...expected) => {
  const plan = planApproach({ ...FLAT, frontYd, pinYd, elevationYd }, BAG);
  const { playsLikeYd, carryYd, rollYd, runPastYd, clubId, powerPct, outOfRange } = plan;
  expect([playsLikeYd, carryYd, rollYd, runPastYd, clubId, powerPct, outOfRange]).toEqual(expected);
});

test('the plan names the landing spot, the next club up and any shortfall', () => {
  expect(planApproach(FLAT, BAG).nextClub).toEqual({ name: '9i', powerPct: 83 });
  expect(planApproach({ ...FLAT, frontYd: 140, pinYd: 150, elevationYd: 15 }, BAG).landAtYd).toBe(
    142,
  );
  expect(planApproach({ ...FLAT, frontYd: 280, pinYd: 300 }, BAG).shortByYd).toBe(122);
});

test('roll grows with speed and downslope, between 0 and 30%', () => {
  const rollAt = (stimp, slopePct) =>
    planApproach({ ...FLAT, frontYd: 0, pinYd: 100, stimp, slopePct }).rollYd;
  expect([rollAt(6, 6), rollAt(10, 2), rollAt(15, -6)]).toEqual([0, 6, 27]);
});

test('the apex is lower under 85% power, and full with no clubs', () => {
  expect(planApproach(FLAT, bagOf({ a: 127 })).apexYd).toBe(12.96);
  expect(planApproach(FLAT, bagOf({ a: 128 })).apexYd).toBe(8.64);
  expect(planApproach(FLAT, [])).toMatchObject({ apexYd: 12.96, clubId: null, outOfRange: false });
});

test('a club’s carry counts in whole yards', () => {
  expect(planApproach(FLAT, bagOf({ a: 107.6, b: 120 }))).toMatchObject({
    clubId: 'a',
    powerPct: 100,
  });
});

test('distances that make no shot are faults', () => {
  expect(findApproachFault({ ...FLAT, pinYd: 90 })).toBe('pin_before_front');
  expect(findApproachFault({ ...FLAT, frontYd: 5, pinYd: 20, elevationYd: -20 })).toBe('too_short');
});

test('the ball never lands short of the front', () => {
  fc.assert(fc.property(anyApproach, (shot) => planApproach(shot, BAG).landAtYd > shot.frontYd));
});

test('a longer shot never gets a shorter club', () => {
  const carryOf = (shot) => BAG.find(({ id }) => id === planApproach(shot, BAG).clubId).fullCarryYd;
  fc.assert(
    fc.property(
      anyApproach,
      fc.nat(50),
      (shot, more) => carryOf({ ...shot, pinYd: shot.pinYd + more }) >= carryOf(shot),
    ),
  );
});

test('the club depends on carries alone, not on names or order', () => {
  const bag = [...BAG, ...bagOf({ twin: 115 })];
  fc.assert(
    fc.property(
      anyApproach,
      fc.shuffledSubarray(bag, { minLength: bag.length }),
      (shot, shuffled) => {
        const renamed = shuffled.map((club, sortOrder) => ({ ...club, name: 'Driver', sortOrder }));
        expect(planApproach(shot, renamed).clubId).toBe(planApproach(shot, bag).clubId);
      },
    ),
  );
});

test('moving the pin keeps the gap, and always leaves a shot', () => {
  fc.assert(
    fc.property(anyApproach, fc.integer({ min: -100, max: 600 }), (shot, wanted) => {
      const moved = { ...shot, ...movePin(shot, wanted) };
      expect(moved.pinYd - moved.frontYd).toBeCloseTo(shot.pinYd - shot.frontYd);
      expect(findApproachFault(moved)).toBeNull();
    }),
  );
});

test('a putter is never picked, and the driver is never the second club', () => {
  const bag = bagOf({ Putter: 10, '3W': 200, Driver: 220 });
  expect(planApproach({ ...FLAT, frontYd: 0, pinYd: 9 }, bag)).toMatchObject({
    clubId: '3W',
    nextClub: null,
  });
});

test.each([
  [55, { name: 'SW', length: 'threeQuarter' }],
  [62, { name: 'SW', length: 'threeQuarter' }],
  [63, null],
  [54, { name: 'SW', length: 'half' }],
])('a carry of %d is offered the nearest part swing within 4 yd', (carryYd, partSwing) => {
  const [sand, lob] = bagOf({ SW: 80, LW: 65 });
  const bag = [{ ...sand, partCarriesYd: { threeQuarter: 58, half: 51 } }, lob];
  const plan = planApproach({ ...FLAT, frontYd: carryYd - 2, pinYd: carryYd }, bag);
  expect(plan).toMatchObject({ clubId: 'LW', partSwing });
});

test('a soft shot becomes a chip that lands just on the green, if the calculator can take it', () => {
  const chipOf = (frontYd, pinYd) => {
    const shot = { ...FLAT, frontYd, pinYd };
    return asChip({ ...shot, ...planApproach(shot, bagOf({ '7i': 150 })) });
  };
  expect(chipOf(6, 24)).toEqual({ carryYd: 8, rollYd: 16, slopePct: 0 });
  expect(chipOf(10, 10)).toMatchObject({ carryYd: 10, rollYd: 0 });
  expect([chipOf(50, 60), chipOf(6, 90)]).toEqual([null, null]);
});
