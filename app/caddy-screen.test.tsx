import NetInfo, { useNetInfo } from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';

import { caddyService } from '@/lib/caddy/service';
import { STAND_IN_ANSWER, standInCaddy } from '@/lib/caddy/stand-in';
import { freshInstall, storedRecords } from '@/test-support/fresh-data';
import { button, choose, launch, openTab, relaunch, tap, type } from '@/test-support/screen';

const ask = jest.spyOn(caddyService, 'ask');
const answerWith = (switches) => ask.mockImplementation(standInCaddy(switches).ask);

beforeEach(async () => {
  freshInstall();
  ask.mockReset();
  answerWith({});
  jest.mocked(useNetInfo).mockReturnValue({ isConnected: null, isInternetReachable: false });
  await launch();
  await tap(/^AI Caddy\./);
});

test('NetInfo is told never to ping a host', () => {
  const [[{ reachabilityShouldRun }]] = jest.mocked(NetInfo.configure).mock.calls;
  expect(reachabilityShouldRun()).toBe(false);
});

test('nothing is sent until the disclosure is accepted, and the answer reopens from History', async () => {
  await tap('Ask', 'Not now');
  expect(ask).not.toHaveBeenCalled();

  await tap('Ask', 'Accept and ask');
  await screen.findByText('Answered by Stand-in');
  await relaunch();
  await tap('History', /^AI Caddy · Answered/);
  expect(screen.getByTestId('advice-mistake')).toHaveTextContent(STAND_IN_ANSWER.mistake, {
    exact: false,
  });
});

test('offline, Ask is disabled and the phone still works the shot out', async () => {
  jest.mocked(useNetInfo).mockReturnValue({ isConnected: false });
  await relaunch();
  await tap(/^AI Caddy\./);
  await choose('Deep rough');
  expect(button('Ask: Needs internet')).toBeDisabled();
  expect(screen.getByTestId('answer')).toHaveTextContent(/170 yd.*lie \+20/);
});

test('an error shows its message, and Retry reuses the record', async () => {
  answerWith({ errorCode: 'refused' });
  await tap('Ask', 'Accept and ask');
  await screen.findByText('The stand-in reports refused.');

  answerWith({ plainText: 'Just hit it & keep it <low>.' });
  await tap('Retry');
  expect(await screen.findByTestId('advice-setup')).toHaveTextContent(
    'SetupJust hit it & keep it <low>.',
  );
  expect(screen.queryByText('Swing')).toBeNull();
  expect(await storedRecords()).toMatchObject([{ status: 'answered' }]);
});

test('a changed shot never shows the old answer, and asking again keeps that answer', async () => {
  await tap('Ask', 'Accept and ask');
  await screen.findByText('Answered by Stand-in');
  await tap('Edit shot');
  expect(button('Show answer')).toBeEnabled();

  await choose('Hardpan');
  expect(screen.queryByRole('button', { name: 'Show answer' })).toBeNull();
  await tap('Save');
  await screen.findByText('Saved as a draft');
  expect(await storedRecords()).toMatchObject([
    { lie: 'hardpan', status: 'draft', setup: null },
    { lie: 'fairway', status: 'answered' },
  ]);
});

test('New shot starts another record, even for the same shot', async () => {
  await tap('Ask', 'Accept and ask');
  await screen.findByText('Answered by Stand-in');
  await tap('New shot', 'Save');
  expect(await storedRecords()).toMatchObject([{ status: 'draft' }, { status: 'answered' }]);
});

test('an answer is asked again into its record, and stays if that fails', async () => {
  await tap('Ask', 'Accept and ask');
  answerWith({ errorCode: 'busy' });
  await tap('Ask again');
  await screen.findByText(/reports busy.*earlier answer/s);
  expect(screen.getByText(STAND_IN_ANSWER.swing)).toBeOnTheScreen();

  answerWith({ plainText: 'Second thoughts.' });
  await tap('Ask again');
  await screen.findByText('Second thoughts.');
  expect(await storedRecords()).toMatchObject([{ setup: 'Second thoughts.', errorCode: null }]);
});

test('the rulebook shows under a failure, and beside an answer', async () => {
  answerWith({ errorCode: 'busy' });
  await tap('Ask', 'Accept and ask');
  await screen.findByText(/^From the rulebook/);
  expect(screen.getAllByTestId(/^advice-/)).toHaveLength(4);

  answerWith({});
  await tap('Retry', 'Edit shot', 'Rulebook');
  expect(screen.getByText(/^From the rulebook/)).toBeOnTheScreen();
  await tap('Edit shot', 'Show answer');
  expect(screen.getByText('Answered by Stand-in')).toBeOnTheScreen();
});

test('a lay-up says so in History, and its draft reopens on the rulebook', async () => {
  await tap('Add club distances', 'Use the starter bag', 'Back');
  await choose('Deep rough');
  await type({ Distance: 180 });
  await tap('Save');
  await openTab('Home');
  await tap('History', /Draft · PW lay-up · leaves 87 yd/);
  expect(screen.getByTestId('advice-club')).toHaveTextContent(/lay up.*Your PW leaves about 87 yd/);
  expect(ask).not.toHaveBeenCalled();
});

test('with no wind the dial reads Calm', async () => {
  expect(screen.getByText('Calm')).toBeOnTheScreen();
  await tap('Increase Wind speed');
  expect(screen.getByText('Into you')).toBeOnTheScreen();
});
