import { freshInstall } from '@/test-support/fresh-data';

import { acceptStarterBag, saveClub } from './clubs';
import { useProfile } from './profile';

const CLUB = { name: '7i', fullCarryYd: 150, chipNumber: null };

beforeEach(freshInstall);

test('the starter bag never replaces the golfer’s own clubs', async () => {
  await saveClub('mine', CLUB);
  await acceptStarterBag();
  expect(useProfile.getState().clubs).toMatchObject([CLUB]);
});

test('a full bag refuses a 31st club and still takes an edit', async () => {
  for (let i = 0; i < 30; i++) await saveClub(`club-${i}`, CLUB);
  await expect(saveClub('one-more', CLUB)).rejects.toThrow('Your bag is full');
  await saveClub('club-3', { ...CLUB, name: 'Renamed' });
  expect(useProfile.getState().clubs[3]).toMatchObject({ name: 'Renamed', sortOrder: 3 });
});
