import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, storedRecords } from '@/test-support/fresh-data';
import { button, choose, field, launch, openTab, relaunch, tap, type } from '@/test-support/screen';

const answer = () => screen.getByTestId('answer');

beforeEach(async () => {
  freshInstall();
  jest.mocked(impactAsync).mockClear();
  await launch();
  await tap(/^Putt Calculator/);
});

afterEach(() => jest.useRealTimers());

test('a putt is read by thumb, saved with a light tap, and reopened after a relaunch', async () => {
  await choose('6');
  await choose('2% Uphill');
  await choose(/^Aim left/);
  await choose('9 in');
  expect(answer()).toHaveTextContent(/9 in left7 in outside left edge/);
  expect(screen.getByTestId('figure-Adjusted')).toHaveTextContent(/^20.9 ft/);

  await tap('Calculate', 'Save');
  await type({ Note: 'Seventh' });
  await tap('Save');
  await screen.findByText('Saved to History');
  expect(jest.mocked(impactAsync).mock.calls).toEqual([['light']]);

  await relaunch();
  await tap('History', /Seventh/);
  expect(answer()).toHaveTextContent(/^9 in left/);
  expect(screen.getByText(/^Editing/)).toBeOnTheScreen();
});

test('a drag on the strip chooses, and the strip’s own scrolling does not', async () => {
  const strip = screen.getAllByLabelText('Steps').find((node) => node.props.horizontal);
  const scrollTo = (stop) =>
    fireEvent.scroll(strip, { nativeEvent: { contentOffset: { x: stop * 102, y: 0 } } });

  await scrollTo(3);
  expect(field('Steps')).toHaveDisplayValue('5');
  await fireEvent(strip, 'scrollBeginDrag');
  await fireEvent(strip, 'touchCancel');
  await scrollTo(19);
  expect(field('Steps')).toHaveDisplayValue('10');
});

test('bad input hides the answer at once, and explains itself on blur', async () => {
  await fireEvent.changeText(field('Steps'), '2.5.1');
  expect(screen.queryByTestId('answer')).toBeNull();
  expect(screen.queryByText(/Enter one number/)).toBeNull();

  await fireEvent(field('Steps'), 'blur');
  expect(screen.getByText(/Enter one number/)).toBeOnTheScreen();
  expect(field('Steps')).toHaveDisplayValue('2.5.1');
  expect(button('Calculate')).toBeDisabled();
});

test('downhill is reached with no minus key, and stays downhill when retyped', async () => {
  await type({ Slope: '2,5' });
  await tap(/Switch to downhill/);
  await type({ Slope: '1' });
  expect(screen.getByRole('radio', { name: '1% Downhill' })).toBeChecked();
});

test('a failed write says so, keeps the note, and a retry makes one record', async () => {
  await tap('Calculate', 'Save');
  await type({ Note: 'Keep me' });
  deviceStore.nextWrite = 'interrupted';
  await tap('Save');
  await screen.findByText(/did not take the change/);
  expect(field('Note')).toHaveDisplayValue('Keep me');
  expect(impactAsync).not.toHaveBeenCalled();

  await tap('Save');
  await screen.findByRole('button', { name: 'Saved' });
  expect(await storedRecords()).toMatchObject([{ note: 'Keep me' }]);
});

test('a new reading after a reopened one leaves the saved one alone', async () => {
  await tap('Calculate', 'Save', 'Save');
  const [saved] = await storedRecords();
  await openTab('Home');
  await tap('History', /^Putt · Straight/);

  await openTab('Home');
  await tap(/^Putt Calculator/);
  await type({ Steps: 12 });
  await tap('Calculate', 'Save', 'Save');
  expect(await storedRecords()).toEqual([expect.objectContaining({ steps: 12 }), saved]);
});

test('the answer is announced: by VoiceOver on iOS, and as a live region on Android', async () => {
  await choose('2 in');
  expect(answer()).toHaveProp('aria-live', 'polite');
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

test('the form is out of reach behind the read, and Adjust brings it back as it was', async () => {
  await type({ Steps: 12 });
  await tap('Calculate');
  expect(screen.queryByRole('radio')).toBeNull();
  await tap('Adjust');
  expect(field('Steps')).toHaveDisplayValue('12');
});

test('after Next putt, the very same putt saves as another record', async () => {
  await tap('Calculate', 'Save', 'Save', 'Next putt', 'Calculate', 'Save', 'Save');
  expect(await storedRecords()).toHaveLength(2);
});

test('a putt stops saying Saved once its record is deleted, and can be saved again', async () => {
  await tap('Calculate', 'Save', 'Save');
  await openTab('Home');
  await tap('History');
  await openTab('Putt');
  expect(button('Saved')).toBeDisabled();

  await openTab('Home');
  await tap('History', /^Delete Putt/, 'Delete');
  await openTab('Putt');
  await tap('Save', 'Save');
  expect(await storedRecords()).toHaveLength(1);
});

test('Next putt takes nothing from a save that failed', async () => {
  await type({ Steps: 12 });
  await tap('Calculate', 'Save');
  await type({ Note: 'The last hole' });
  deviceStore.nextWrite = 'interrupted';
  await tap('Save', 'Cancel', 'Next putt', 'Calculate', 'Save');
  expect(screen.queryByText(/did not take the change/)).toBeNull();

  await tap('Save');
  expect(await storedRecords()).toMatchObject([
    { steps: 5, note: '' },
    { steps: 12, note: 'The last hole' },
  ]);
});

test('Next putt leaves a reopened putt as it was saved', async () => {
  await type({ Steps: 12 });
  await tap('Calculate', 'Save', 'Save');
  await openTab('Home');
  await tap('History', /^Putt · Straight/, 'Next putt', 'Calculate', 'Save', 'Save');
  expect(await storedRecords()).toMatchObject([{ steps: 5 }, { steps: 12 }]);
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
