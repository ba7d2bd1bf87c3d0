import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, killApp } from '@/test-support/fresh-data';

import { acceptStarterBag, changeSettings, loadProfile, saveClub, useProfile } from './profile';

const CLUB = { name: '7i', fullCarryYd: 150, chipNumber: null };

beforeEach(freshInstall);

test('a fresh install has the private defaults, and writes nothing', async () => {
  await loadProfile();
  expect(useProfile.getState()).toMatchObject({
    settings: {
      handedness: 'right',
      defaultStimp: 10,
      units: 'imperial',
      stepLengthFt: 3,
      crashReports: false,
      aiDisclosureAccepted: false,
    },
    putter: null,
    clubs: [],
  });
  expect(deviceStore.values.size).toBe(0);
});

test('a change made before loading keeps the other stored settings', async () => {
  await changeSettings({ stepLengthFt: 2.5 });
  killApp();
  await changeSettings({ units: 'metric' });
  expect(useProfile.getState().settings).toMatchObject({ stepLengthFt: 2.5, units: 'metric' });
});

test('a failed write changes nothing on screen', async () => {
  deviceStore.nextWrite = 'fails';
  await expect(changeSettings({ units: 'metric' })).rejects.toThrow();
  expect(useProfile.getState().settings.units).toBe('imperial');
});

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
