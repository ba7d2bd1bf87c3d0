import { inGolfersUnits } from './caddy-words';

test.each([
  ['Carry about 175 yd.', 'Carry about 160 m.'],
  ['Aim 10–20 yards left in a 10 mph wind.', 'Aim 9–18 m left in a 16 km/h wind.'],
  ['Your 100-yard club, a 7 iron.', 'Your 91 m club, a 7 iron.'],
  ['Take a 7 and 10 yards off it.', 'Take a 7 and 9 m off it.'],
])('a metric golfer reads %j as %j', (advice, metric) => {
  expect(inGolfersUnits(advice, 'metric')).toBe(metric);
  expect(inGolfersUnits(advice, 'imperial')).toBe(advice);
});
