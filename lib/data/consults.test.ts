import { STAND_IN_ANSWER, standInCaddy } from '@/lib/caddy/stand-in';
import { NOT_ASKED } from '@/lib/data/schemas/ai-consult';
import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, killApp, storedRecords } from '@/test-support/fresh-data';
import { sampleRecord } from '@/test-support/samples';

import { deleteAllData, loadHistory } from './app-data';
import { askCaddy, cancelAsk } from './consults';
import { deleteRecord, findRecord, saveRecord, updateRecord, useRecords } from './record-store';

const DRAFT = { ...sampleRecord(3), ...NOT_ASKED, id: 'c' };
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

async function askSlowly(delayMs = 5000) {
  void askCaddy('c', standInCaddy({ delayMs }));
  await pass(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  freshInstall();
  await saveRecord(DRAFT);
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
  await askCaddy('c', standInCaddy({ errorCode: 'refused' }));
  const [failed] = await storedRecords();
  expect(failed).toMatchObject({ status: 'failed', errorCode: 'refused' });

  await askCaddy('c', standInCaddy());
  expect(await storedRecords()).toMatchObject([
    { status: 'answered', errorCode: null, createdAt: failed.createdAt },
  ]);
});

test.each([
  ['retried', () => askCaddy('c', standInCaddy({ plainText: 'Second.' })), [{ setup: 'Second.' }]],
  [
    'edited',
    () => updateRecord('caddy', 'c', { ...NOT_ASKED, lie: 'tee' }),
    [{ status: 'draft', setup: null }],
  ],
  ['canceled', () => cancelAsk('c'), [{ status: 'failed', setup: null }]],
  ['deleted', () => deleteRecord(DRAFT), []],
  ['erased', () => deleteAllData(), []],
])('a late reply never lands on a record that was %s', async (_, interfere, expected) => {
  await askSlowly();
  await interfere();
  await pass(30_000);
  expect(await storedRecords()).toMatchObject(expected);
  expect([...useRecords.getState().byId.values()]).toMatchObject(expected);
});

test('one left pending by a killed app is failed in History, but not one in flight', async () => {
  await askSlowly();
  await loadHistory();
  expect(await storedRecords()).toMatchObject([{ status: 'pending' }]);

  killApp();
  await loadHistory();
  expect(await storedRecords()).toMatchObject([{ status: 'failed', errorCode: 'interrupted' }]);
});

test('nothing is sent if the question cannot be stored', async () => {
  const service = { ask: jest.fn() };
  deviceStore.nextWrite = 'fails';
  await expect(askCaddy('c', service)).rejects.toThrow();
  expect(service.ask).not.toHaveBeenCalled();
});

test('an answer that cannot be stored still shows', async () => {
  const outcome = askCaddy('c', standInCaddy({ delayMs: 10 })).catch((error) => error.reason);
  await pass(0);
  deviceStore.nextWrite = 'fails';
  await pass(10);
  expect(await outcome).toBe('failed');
  expect(findRecord('caddy', 'c')).toMatchObject(STAND_IN_ANSWER);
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

test('a question asked again keeps its answer if that fails', async () => {
  await askCaddy('c', standInCaddy());
  await askCaddy('c', standInCaddy({ errorCode: 'busy' }));
  expect(await storedRecords()).toMatchObject([
    { status: 'answered', errorCode: 'busy', ...STAND_IN_ANSWER },
  ]);
});
