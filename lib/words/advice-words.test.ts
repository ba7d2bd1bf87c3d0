import { askRulebook } from '@/lib/caddy/rulebook';
import { CADDY_FORM } from '@/lib/forms/caddy-form';
import { evaluated, sampleRecord } from '@/test-support/samples';

import { adviceFor } from './advice-words';

const ANSWERED = sampleRecord(3);

test.each([
  ['Hit your 7 to 150 yards.', 'Hit your 7 to 150 yards (137 m).'],
  ['Hit 7 to 150 yards.', 'Hit 7 to 150 yards (137 m).'],
  ['Hit your 56 to 80 yds.', 'Hit your 56 to 80 yds (73 m).'],
  ['between 140 and 150 yards', 'between 140 and 150 yards (128–137 m)'],
  ['10–20 yards left in a 10 mph wind', '10–20 yards (9–18 m) left in a 10 mph (16 km/h) wind'],
  ['Your 100-yard club, a 7 iron.', 'Your 100-yard (91 m) club, a 7 iron.'],
  ['2 inches back, 10 feet short', '2 inches (5 cm) back, 10 feet (3 m) short'],
  ['150 yards (137 meters)', '150 yards (137 meters)'],
])('in meters, a model’s %j reads %j', (club, metric) => {
  expect(adviceFor({ ...ANSWERED, club }, 'metric').club).toBe(metric);
  expect(adviceFor({ ...ANSWERED, club }, 'imperial').club).toBe(club);
});

test('the server’s rulebook is read with the golfer’s own club and units', () => {
  const draft = evaluated(CADDY_FORM, { distanceYd: 260, windMph: 10, windDir: 'left' });
  const advice = adviceFor({ ...draft, ...askRulebook(draft) }, 'metric');
  expect(advice.club).toContain('Your 6i leaves about 91 m');
  expect(JSON.stringify(advice)).not.toContain('yd');
});

test('an old answer that was stored as raw JSON shows its sections', () => {
  const old = {
    ...ANSWERED,
    setup: '{"setup":"Stand tall.","club":"One more."}',
    swing: '',
    club: '',
    mistake: '',
  };
  expect(adviceFor(old, 'imperial')).toMatchObject({ setup: 'Stand tall.', club: 'One more.' });
});
