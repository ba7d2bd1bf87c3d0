import * as fc from 'fast-check';

import { within } from '@/test-support/arbitraries';

import { aimFromSlope } from './green-roll';
import { RANGES } from './ranges';

const anySloped = fc.record({
  distanceFt: within({ ...RANGES.rollFt, min: 1, max: 160 }),
  stimp: within(RANGES.stimp),
  slopePct: within(RANGES.slopePct),
  sideSlopePct: within({ ...RANGES.sideSlopePct, min: 0.5 }),
});

/** The grade as a share of the steepest on which the ball can stop. */
const steepness = (putt) => (Math.hypot(putt.slopePct, putt.sideSlopePct) * putt.stimp) / 78.32;

function expectMoreBreak(before, after) {
  expect(aimFromSlope(after) ?? Infinity).toBeGreaterThan(aimFromSlope(before) ?? -1);
}

test.each([
  [5, 10, 0, 3, 7.0],
  [10, 10, 0, 1, 5.4],
  [10, 10, 0, 2, 11.1],
  [15, 10, 0, 2, 18.2],
  [20, 10, 0, 2, 25.5],
  [10, 10, 2, 2, 8.7],
  [10, 10, -2, 2, 15.4],
  [10, 8, 0, 2, 8.8],
  [10, 12, 0, 2, 13.5],
])(
  '%d ft at stimp %d, %d up and %d across, aims %d in',
  (distanceFt, stimp, slopePct, sideSlopePct, inches) => {
    const aimIn = aimFromSlope({ distanceFt, stimp, slopePct, sideSlopePct });
    expect(Math.abs(aimIn - inches)).toBeLessThan(0.1);
  },
);

test('a ball rolled step by step along the aim passes over the cup with 17 in to run', () => {
  const roll = ({ distanceFt, stimp, slopePct, sideSlopePct }, aimIn, speed) => {
    const [dt, g, friction] = [0.0005, (5 / 7) * 0.32174, 18 / stimp];
    const angle = Math.atan(aimIn / 12 / distanceFt);
    let [x, y, vx, vy] = [0, 0, speed * Math.sin(angle), speed * Math.cos(angle)];
    let [missFt, pastFt] = [Infinity, 0];
    for (let v = speed; v > 0.005; v = Math.hypot(vx, vy)) {
      vx -= ((friction * vx) / v + g * sideSlopePct) * dt;
      vy -= ((friction * vy) / v + g * slopePct) * dt;
      [x, y] = [x + vx * dt, y + vy * dt];
      if (y < distanceFt && pastFt === 0) missFt = x;
      else pastFt += v * dt;
    }
    return { missFt, pastFt };
  };

  const gentle = anySloped.filter((putt) => steepness(putt) < 0.6 && putt.distanceFt < 60);
  fc.assert(
    fc.property(gentle, (putt) => {
      const aimIn = aimFromSlope(putt);
      let [slow, fast] = [0, 40];
      for (let i = 0; i < 20; i++) {
        const speed = (slow + fast) / 2;
        if (roll(putt, aimIn, speed).pastFt < 17 / 12) slow = speed;
        else fast = speed;
      }
      expect(Math.abs(roll(putt, aimIn, fast).missFt * 12)).toBeLessThan(0.25);
    }),
    { numRuns: 15 },
  );
});

test('no side slope, no break', () => {
  fc.assert(
    fc.property(anySloped, (putt) => {
      const straight = { ...putt, sideSlopePct: 0 };
      expect(aimFromSlope(straight)).toBe(steepness(straight) < 1 ? 0 : null);
    }),
  );
});

test('more side slope, or a faster green, breaks more', () => {
  fc.assert(
    fc.property(anySloped, (putt) => {
      expectMoreBreak(putt, { ...putt, sideSlopePct: putt.sideSlopePct + 0.5 });
      expectMoreBreak(putt, { ...putt, stimp: putt.stimp + 0.5 });
    }),
  );
});

// Up a slope that barely holds a ball, it must arrive dying, and there it curls more.
test('more downhill breaks more, except up a slope that barely holds the ball', () => {
  fc.assert(
    fc.property(anySloped, (putt) => {
      fc.pre(putt.slopePct <= 0 || steepness(putt) < 0.85);
      expectMoreBreak(putt, { ...putt, slopePct: putt.slopePct - 0.5 });
    }),
  );
});

test('there is a finite aim wherever the ball stops well, and none where it cannot', () => {
  fc.assert(
    fc.property(anySloped, (putt) => {
      const aimIn = aimFromSlope(putt);
      if (steepness(putt) > 1.001) expect(aimIn).toBeNull();
      if (steepness(putt) < 0.94) expect(Number.isFinite(aimIn) && aimIn > 0).toBe(true);
    }),
    { numRuns: 3000 },
  );
});
