import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { freshInstall } from '@/test-support/fresh-data';
import { choose, launch, openTab, tap } from '@/test-support/screen';

beforeEach(async () => {
  freshInstall();
  await launch();
  await tap(/^Putt Calculator/);
});

afterEach(() => jest.useRealTimers());

test('the answer is announced: by VoiceOver on iOS, and as a live region on Android', async () => {
  await choose('2 in');
  expect(screen.getByTestId('answer')).toHaveProp('aria-live', 'polite');
  if (Platform.OS !== 'ios') return;
  await waitFor(
    () =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        '2 in right. Right edge',
      ),
    {
      timeout: 10_000,
    },
  );
});

test('VoiceOver hears no answer from a covered form or a tab out of sight', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  const settle = () => act(() => jest.advanceTimersByTime(1000));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const heard = () => announce.mock.calls.flat().filter((text) => /3 in|8 cm/.test(text));

  await choose('3 in');
  await tap('Calculate');
  await settle();
  await openTab('Home');
  await tap('Settings');
  await choose('Meters');
  await settle();
  expect(heard()).toEqual(Platform.OS === 'ios' ? ['3 in right. 1 in outside right edge'] : []);
});
