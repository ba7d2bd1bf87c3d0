import { stimpFromRolls } from './green-speed';

const REFERENCE = { rollFt: 20, stimp: 10 };

test('a reference of 20 ft at stimp 10 that rolls 14 and 21 ft gives 8.5', () => {
  expect(stimpFromRolls({ outFt: 14, backFt: 21 }, REFERENCE)).toBe(8.5);
});

test.each([7, 9.5, 12])('stimp %d is found on any slope, by the ball’s energy', (stimp) => {
  const speedSquared = 2 * (18 / REFERENCE.stimp) * REFERENCE.rollFt;
  const rollUp = (grade) => speedSquared / (2 * (18 / stimp + (5 / 7) * 32.174 * grade));
  for (const grade of [0, 0.01, 0.04]) {
    expect(stimpFromRolls({ outFt: rollUp(grade), backFt: rollUp(-grade) }, REFERENCE)).toBe(stimp);
  }
});
