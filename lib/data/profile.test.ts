import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, killApp } from '@/test-support/fresh-data';

import { changeSettings, loadProfile, useProfile } from './profile';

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

test('one bad setting falls back alone, is reported, and is not overwritten by another', async () => {
  const row = {
    id: 'settings',
    handedness: 'left',
    units: 'metric',
    stepLengthFt: 2.5,
    defaultStimp: 'fast',
    theme: 'dark',
  };
  deviceStore.values.set('golf-caddy/settings/0', JSON.stringify({ format: 1, rows: [row] }));
  await loadProfile();
  expect(useProfile.getState()).toMatchObject({
    settings: { handedness: 'left', units: 'metric', stepLengthFt: 2.5, defaultStimp: 10 },
    unreadable: { defaultStimp: 1, settings: 0 },
  });

  await changeSettings({ crashReports: true });
  expect(JSON.parse(deviceStore.values.get('golf-caddy/settings/0')).rows).toMatchObject([row]);
});
