import * as fc from 'fast-check';

import { findApproachFault } from '@/lib/golf/approach';
import { STARTER_BAG } from '@/lib/golf/bag';
import { LIES, PIN_POSITIONS, TERRAINS, WIND_DIRECTIONS } from '@/lib/golf/conditions';
import { SIDES } from '@/lib/golf/putt';
import { RANGES, type Range } from '@/lib/golf/ranges';
import { evenShare } from '@/lib/golf/segments';

/** Any value in a range, in its own steps or else in tenths. */
export function within({ min, max, multipleOf }: Range) {
  const parts = 1 / (multipleOf ?? 0.1);
  return fc.integer({ min: min * parts, max: max * parts }).map((n) => n / parts);
}

export const anyPutt = fc.record({
  steps: within(RANGES.steps),
  stepLengthFt: within(RANGES.stepLengthFt),
  stimp: within(RANGES.stimp),
  slopePct: within(RANGES.slopePct),
  calibration: fc.constant(null),
  segments: fc
    .array(fc.record({ direction: fc.constantFrom(...SIDES), breakIn: within(RANGES.breakIn) }), {
      minLength: 1,
      maxLength: 3,
    })
    .map((all) => all.map((each, i) => ({ ...each, lengthPct: evenShare(i, all.length) }))),
});

export const anyApproach = fc
  .record({
    frontYd: within(RANGES.frontYd),
    pinYd: within(RANGES.pinYd),
    elevationYd: within(RANGES.elevationYd),
    slopePct: within(RANGES.slopePct),
    stimp: within(RANGES.stimp),
  })
  .filter((shot) => findApproachFault(shot) === null);

export const anyQuestion = fc.record({
  lie: fc.constantFrom(...LIES),
  terrain: fc.constantFrom(...TERRAINS),
  windMph: within(RANGES.windMph),
  windDir: fc.constantFrom(...WIND_DIRECTIONS),
  elevationYd: within(RANGES.elevationYd),
  pinPosition: fc.constantFrom(...PIN_POSITIONS),
  distanceYd: fc.oneof(fc.integer({ min: 1, max: 220 }), within(RANGES.distanceYd)),
  notes: fc.constant(''),
});

const EVERY_KIND = [
  ...STARTER_BAG,
  { name: '4H', kind: 'hybrid', fullCarryYd: 175, chipNumber: null },
  { name: 'Putter', kind: 'putter', fullCarryYd: 50, chipNumber: null },
];

/** Some of those clubs, for a golfer who hits them from 60% to 140% as far. */
export const anyBag = fc
  .tuple(fc.subarray(EVERY_KIND), fc.integer({ min: 60, max: 140 }))
  .map(([clubs, pct]) =>
    clubs.map((club, sortOrder) => ({
      ...club,
      id: club.name,
      sortOrder,
      fullCarryYd: (club.fullCarryYd * pct) / 100,
    })),
  );
