import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { freshInstall } from '@/test-support/fresh-data';
import { choose, field, launch, openTab, tap, type } from '@/test-support/screen';

beforeEach(async () => {
  freshInstall();
  await launch();
  await tap(/^Putt Calculator/);
});

afterEach(() => jest.useRealTimers());

test('the answer is announced: by VoiceOver on iOS, and as a live region on Android', async () => {
  await choose('2 in');
  expect(screen.getByTestId('answer')).toHaveProp('aria-live', 'polite');
  expect(screen.getByTestId('answer')).toHaveProp('collapsable', false);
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

test('an error and its cause are each inside a live region that Android keeps whole', async () => {
  await type({ Steps: 99 });
  for (const text of ['Check the steps', 'Enter 0.5 to 40']) {
    expect(screen.getByText(text).parent.props).toMatchObject({
      'aria-live': 'polite',
      collapsable: false,
    });
  }
});

test.each([
  ['VoiceOver’s escape gesture', () => fireEvent(field('Stimp'), 'accessibilityEscape')],
  ['its Close button', () => tap('Close')],
])('a sheet that cannot be finished is left by %s', async (_, leave) => {
  await tap('Stimp 10');
  await type({ Stimp: 99 });
  await leave();
  expect(screen.queryByText('Green speed')).toBeNull();
});
