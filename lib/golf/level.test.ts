import { seeded } from '@/test-support/seeded';

import { slopeFromGravity } from './level';
import { advanceLevel, startLevel } from './level-session';

const NO_OFFSET = { slopePct: 0, sideSlopePct: 0 };
const tilted = (uphill, side) => ({ x: side / 100, y: uphill / 100, z: 1 });

/** A level that is fed `gravityAt(seconds)` for a time, or until its stage changes. */
function openLevel(zero, perSecond = 5) {
  let atMs = 0;
  const level = {
    session: startLevel(zero),
    send: (event) => (level.session = advanceLevel(level.session, event)),
    wait: (seconds) => (atMs += 1000 * seconds),
    feed(seconds, gravityAt) {
      const { name } = level.session.stage;
      for (let n = 0; n < seconds * perSecond && level.session.stage.name === name; n++) {
        atMs += 1000 / perSecond;
        level.send({ type: 'sample', sample: { ...gravityAt(atMs / 1000), atMs } });
      }
      return level.session;
    },
  };
  return level;
}

test('the slope is the same under either platform’s sign', () => {
  const slope = { slopePct: 2, sideSlopePct: -3 };
  expect(slopeFromGravity({ x: -0.03, y: 0.02, z: 1 })).toEqual(slope);
  expect(slopeFromGravity({ x: 0.03, y: -0.02, z: -1 })).toEqual(slope);
});

test('with 0.003 g of noise at 5 samples a second and a 3% offset, 95% of readings are within 0.3%', () => {
  const { between, normal } = seeded(1744);
  const lyingOn = (uphill, side) => () => {
    const { x, y, z } = tilted(uphill + 3, side - 3);
    return { x: x + normal(0.003), y: y + normal(0.003), z: z + normal(0.003) };
  };

  const errors = Array.from({ length: 1000 }, () => {
    const [floorUp, floorSide, uphill, side] = Array.from({ length: 4 }, () => between(-4, 4));
    const level = openLevel(null);
    level.feed(8, lyingOn(floorUp, floorSide));
    level.send({ type: 'placed' });
    level.feed(8, lyingOn(-floorUp, -floorSide));
    level.send({ type: 'placed' });
    const { slope } = level.feed(8, lyingOn(uphill, side)).stage;
    return Math.max(Math.abs(slope.slopePct - uphill), Math.abs(slope.sideSlopePct - side));
  });
  expect(errors.filter((error) => error <= 0.3).length).toBeGreaterThanOrEqual(950);
});

test('zeroing waits for the turn, and the reading waits for the phone to be laid on the line', () => {
  const level = openLevel(null);
  expect(level.feed(3, () => tilted(4, 1)).stage.name).toBe('turning');
  expect(level.feed(30, () => tilted(4, 1))).toMatchObject({
    stage: { name: 'turning' },
    problem: null,
  });
  expect(level.feed(3, () => tilted(2, -1)).stage.zero).toEqual({
    slopePct: expect.closeTo(3),
    sideSlopePct: expect.closeTo(0),
  });
  expect(level.feed(30, () => tilted(2, -1)).stage.name).toBe('measuring');
  expect(level.feed(3, () => tilted(4, 1)).stage.slope).toEqual({ slopePct: 1, sideSlopePct: 1 });
});

test.each([5, 10, 60])('at %d samples a second, a phone in a hand is not lying still', (rate) => {
  const { normal } = seeded(7);
  const hands = [
    () => tilted(2 + normal(1.5), normal(1.5)),
    (seconds) => tilted(2 + 0.4 * Math.sin(3 * seconds), 0.3 * Math.cos(2 * seconds)),
    () => tilted(60, 0),
    () => ({ x: 0, y: 0.02, z: -1 }),
  ];
  for (const hand of hands) {
    expect(openLevel(NO_OFFSET, rate).feed(20, hand)).toMatchObject({
      stage: { name: 'measuring' },
      problem: 'unsettled',
    });
  }
});

test('laying the phone down is no part of the reading, and picking it up changes nothing', () => {
  const level = openLevel(NO_OFFSET);
  level.feed(1.6, () => tilted(5, 0));
  const taken = level.feed(3, () => tilted(-1.26, 2.04));
  expect(taken.stage.slope).toEqual({ slopePct: -1.3, sideSlopePct: 2 });
  expect(level.feed(5, () => tilted(4, 4))).toBe(taken);
});

test('time in the background does not count as lying still', () => {
  const level = openLevel(NO_OFFSET);
  level.feed(1, () => tilted(1, 1));
  level.wait(60);
  expect(level.feed(1, () => tilted(1, 1)).stage.name).toBe('measuring');
});

test('ground past 6% is refused until the phone is moved to ground that is not', () => {
  const level = openLevel(NO_OFFSET);
  expect(level.feed(20, () => tilted(0, -6.1)).problem).toBe('tooSteep');
  level.feed(1, () => tilted(60, 0));
  expect(level.feed(3, () => tilted(0, -6)).stage.slope).toEqual({ slopePct: 0, sideSlopePct: -6 });
});
