import { planChip } from './chip';

test.each([
  [5, 20, 0, 4, '8-iron', 'bump_and_run', false],
  [5, 20, -4, 2, 'PW', 'standard', false],
  [4, 10, 3, 4, '8-iron', 'bump_and_run', false],
  [20, 2, -2, -1, 'SW', 'high_flight', true],
  [20, 2, 6, 0, 'SW', 'high_flight', false],
  [2, 30, 0, 15, '6-iron', 'bump_and_run', true],
  [5, 20, -1.9, 4, '8-iron', 'bump_and_run', false],
  [10, 0, -1, 0, 'SW', 'high_flight', false],
  [5, 30, 0, 6, '6-iron', 'bump_and_run', false],
  [5, 5, 0, 1, 'GW', 'standard', false],
  [5, 15, 0, 3, '9-iron', 'standard', false],
])(
  'carry %d, roll %d, slope %d is ratio %d: %s',
  (carryYd, rollYd, slopePct, ratio, club, technique, outsideRule) => {
    expect(planChip({ carryYd, rollYd, slopePct }, [])).toEqual({
      ratio,
      club,
      technique,
      outsideRule,
    });
  },
);

test('the golfer’s own name is used, and the first in the bag wins', () => {
  const clubs = [
    { id: 'b', name: 'Spare', chipNumber: 8, fullCarryYd: 120, sortOrder: 5 },
    { id: 'a', name: 'Old eight', chipNumber: 8, fullCarryYd: 125, sortOrder: 2 },
  ];
  expect(planChip({ carryYd: 5, rollYd: 20, slopePct: 0 }, clubs).club).toBe('Old eight');
});
