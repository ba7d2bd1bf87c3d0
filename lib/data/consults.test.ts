import { STAND_IN_ANSWER, standInCaddy } from '@/lib/caddy/stand-in';
import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, killApp, storedRecords } from '@/test-support/fresh-data';
import { QUESTION } from '@/test-support/samples';

import {
  askCaddy,
  cancelAsk,
  draftConsult,
  failInterruptedConsults,
  saveConsult,
  useConsults,
} from './consults';
import { deleteAllData, deleteRecord } from './lifecycle';

const draft = (question = QUESTION) => draftConsult('c', question, null, null);
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

async function askSlowly(delayMs = 5000) {
  void askCaddy(draft(), standInCaddy({ delayMs }));
  await pass(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  freshInstall();
});

test('a question is stored as pending, then as answered', async () => {
  await askSlowly();
  expect(await storedRecords()).toMatchObject([{ status: 'pending' }]);
  await pass(5000);
  expect(await storedRecords()).toMatchObject([{ status: 'answered', ...STAND_IN_ANSWER }]);
});

test('it fails at 20 s, and the late reply is dropped', async () => {
  await askSlowly(25_000);
  await pass(19_999);
  expect(await storedRecords()).toMatchObject([{ status: 'pending' }]);
  await pass(10_000);
  expect(await storedRecords()).toMatchObject([
    { status: 'failed', errorMessage: 'Caddy is slow, try again', setup: null },
  ]);
});

test('an error fails the record, and a retry reuses it', async () => {
  await askCaddy(draft(), standInCaddy({ errorCode: 'refused' }));
  const [failed] = await storedRecords();
  expect(failed).toMatchObject({ status: 'failed', errorCode: 'refused' });

  await askCaddy(failed, standInCaddy());
  expect(await storedRecords()).toMatchObject([
    { status: 'answered', errorCode: null, createdAt: failed.createdAt },
  ]);
});

test.each([
  [
    'retried',
    () => askCaddy(draft(), standInCaddy({ plainText: 'Second.' })),
    [{ setup: 'Second.' }],
  ],
  [
    'edited',
    () => saveConsult(draft({ ...QUESTION, lie: 'tee' })),
    [{ status: 'draft', setup: null }],
  ],
  ['canceled', () => cancelAsk('c'), [{ status: 'failed', setup: null }]],
  ['deleted', () => deleteRecord(draft()), []],
  ['erased', () => deleteAllData(), []],
])('a late reply never lands on a record that was %s', async (_, interfere, expected) => {
  await askSlowly();
  await interfere();
  await pass(30_000);
  expect(await storedRecords()).toMatchObject(expected);
  expect(Object.values(useConsults.getState()).filter(Boolean)).toMatchObject(expected);
});

test('one left pending by a killed app is failed at launch, but not one in flight', async () => {
  await askSlowly();
  await failInterruptedConsults();
  expect(await storedRecords()).toMatchObject([{ status: 'pending' }]);

  killApp();
  await failInterruptedConsults();
  expect(await storedRecords()).toMatchObject([{ status: 'failed', errorCode: 'interrupted' }]);
});

test('nothing is sent if the question cannot be stored', async () => {
  const service = { ask: jest.fn() };
  deviceStore.nextWrite = 'fails';
  await expect(askCaddy(draft(), service)).rejects.toThrow();
  expect(service.ask).not.toHaveBeenCalled();
});

test('an answer that cannot be stored still shows', async () => {
  const outcome = askCaddy(draft(), standInCaddy({ delayMs: 10 })).catch((error) => error.reason);
  await pass(0);
  deviceStore.nextWrite = 'fails';
  await pass(10);
  expect(await outcome).toBe('failed');
  expect(useConsults.getState().c).toMatchObject(STAND_IN_ANSWER);
});

test('a reply never lands on a later attempt, made in another tab', async () => {
  await askSlowly();
  const [{ attemptId }] = await storedRecords();
  for (const [key, page] of deviceStore.values) {
    deviceStore.values.set(key, page.replace(attemptId, 'other-tab'));
  }
  await pass(5000);
  expect(await storedRecords()).toMatchObject([{ status: 'pending', setup: null }]);
});
