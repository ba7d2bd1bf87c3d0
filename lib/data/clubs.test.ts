import { deviceStore } from '@/test-support/fake-store';
import { freshInstall } from '@/test-support/fresh-data';

import { acceptStarterBag, saveClub } from './clubs';
import format1 from './fixtures/format-1.json';
import { loadProfile, useProfile } from './profile';

const CLUB = { name: '7i', kind: 'iron', fullCarryYd: 150, chipNumber: null };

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

test('the bag is kept longest first, and an edit keeps fields that this version does not know', async () => {
  await saveClub('seven', { ...CLUB, shaft: 'steel' });
  await saveClub('six', { ...CLUB, name: '6i', fullCarryYd: 160 });
  await saveClub('seven', { ...CLUB, fullCarryYd: 148 });
  expect(useProfile.getState().clubs).toMatchObject([
    { id: 'six', sortOrder: 0 },
    { id: 'seven', sortOrder: 1, fullCarryYd: 148, shaft: 'steel' },
  ]);
});

test('format 1’s clubs get their kinds', async () => {
  deviceStore.values = new Map(Object.entries(format1));
  await loadProfile();
  expect(
    useProfile
      .getState()
      .clubs.map(({ kind }) => kind)
      .join(' '),
  ).toBe('driver wood long_iron long_iron iron iron iron iron wedge wedge wedge wedge');
});
