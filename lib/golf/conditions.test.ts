import { QUESTION } from '@/test-support/samples';

import { estimateShot } from './conditions';

const CALM = { ...QUESTION, lie: 'fairway', terrain: 'flat', windMph: 0, distanceYd: 200 };

test.each([
  [{ windMph: 10, windDir: 'head' }, 220, 0],
  [{ windMph: 10, windDir: 'tail' }, 190, 0],
  [{ windMph: 10, windDir: 'right' }, 200, 10],
  [{ windMph: 10, windDir: 'head_left' }, 214, -7],
  [{ terrain: 'uphill' }, 210, 0],
  [{ lie: 'flyer', terrain: 'downhill', elevationYd: -10 }, 166, 0],
  [{ lie: 'deep_rough', terrain: 'ball_below_feet' }, 236, 0],
])('200 yd with %j plays %d, aimed %d off', (change, playsLikeYd, aimOffYd) => {
  expect(estimateShot({ ...CALM, ...change })).toMatchObject({ playsLikeYd, aimOffYd });
});

test('the items add up to the figure', () => {
  expect(estimateShot(QUESTION)).toMatchObject({
    playsLikeYd: 173,
    adjustments: { wind: 15, elevation: 0, lie: 8, terrain: 0 },
  });
});

test.each([{ distanceYd: 39 }, { lie: 'greenside_bunker' }])('%j gets no adjustment', (change) => {
  expect(
    estimateShot({ ...CALM, windMph: 30, windDir: 'head_left', elevationYd: -12, ...change }),
  ).toMatchObject({
    isFeelShot: true,
    aimOffYd: 0,
    adjustments: { wind: 0, elevation: 0 },
  });
});
