import { readdirSync, readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { deleteAllData } from '@/lib/data/app-data';
import { acceptStarterBag } from '@/lib/data/clubs';
import { changeSettings, savePutter, useProfile } from '@/lib/data/profile';
import { saveRecord } from '@/lib/data/record-store';
import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, storedRecords } from '@/test-support/fresh-data';
import { sampleBackup } from '@/test-support/sample-backup';
import { BAG, sampleRecord } from '@/test-support/samples';

import { createBackup } from './create-backup';
import { parseBackup } from './parse-backup';
import { restoreBackup } from './restore-backup';

const FIXTURES = 'lib/data/fixtures';
const TEXT = sampleBackup(8);
const FILE = JSON.parse(TEXT);

const fileWith = (tables) => JSON.stringify({ ...FILE, tables });
const restore = (text, replacesProfile = true) =>
  restoreBackup(parseBackup(text), { replacesProfile });
const backedUpTables = async () => JSON.parse((await createBackup()).text).tables;
const byId = (rows) => [...rows].sort((a, b) => a.id.localeCompare(b.id));

beforeEach(freshInstall);

// Never edit these fixtures: every later version must restore them.
test.each(readdirSync(FIXTURES).filter((name) => name.startsWith('backup-')))(
  '%s restores whole, and a second time changes nothing',
  async (name) => {
    const text = readFileSync(`${FIXTURES}/${name}`, 'utf8');
    expect(parseBackup(text).unreadable).toBe(0);
    await restore(text);
    const restored = await backedUpTables();
    for (const [table, rows] of Object.entries(JSON.parse(text).tables)) {
      expect(byId(restored[table])).toMatchObject(byId(rows));
    }

    const once = new Map(deviceStore.values);
    await restore(text);
    expect(deviceStore.values).toEqual(once);
  },
);

test('the later edit wins, in whatever zone its time is written', async () => {
  const edit = (n, note, updatedAt) => ({ ...sampleRecord(n), note, updatedAt });
  for (const n of [1, 5, 9, 13]) await saveRecord(edit(n, 'phone', '2026-05-01T12:00:00Z'));
  const chipPlans = [
    edit(1, 'file', '2026-05-01T08:00:00-05:00'),
    edit(5, 'file', '2026-05-01T13:00:00+02:00'),
    edit(9, 'file', '2026-05-01T12:00:00Z'),
  ];
  await restore(fileWith({ chipPlans }));
  expect((await storedRecords()).map(({ note }) => note)).toEqual([
    'phone',
    'phone',
    'phone',
    'file',
  ]);
});

test('the profile is replaced only by choice, and only with what the file has', async () => {
  await acceptStarterBag();
  await savePutter({ backstrokeIn: 8, rollFt: 20, stimp: 10 });
  const { settings, putter, clubs } = useProfile.getState();
  await restore(TEXT, false);
  await restore(fileWith({ clubYardages: [] }));
  expect(useProfile.getState()).toMatchObject({ settings, putter, clubs });

  await restore(TEXT);
  expect(useProfile.getState()).toMatchObject({
    settings: { handedness: 'left' },
    putter: { rollFt: 21 },
  });
  expect(byId(useProfile.getState().clubs)).toEqual(byId(BAG));
});

test('what belongs to a phone neither leaves nor arrives', async () => {
  const own = {
    aiDisclosureAccepted: true,
    crashReports: true,
    levelZero: { slopePct: 1, sideSlopePct: 2 },
    todayStimp: { stimp: 12, defaultStimp: 10, setAt: FILE.createdAt },
    dismissedReports: ['putt:1'],
  };
  const { settings } = useProfile.getState();
  await restore(fileWith({ settings: [{ id: 'settings', ...own }] }));
  expect(useProfile.getState().settings).toEqual(settings);

  const before = await backedUpTables();
  await changeSettings(own);
  expect(await backedUpTables()).toEqual(before);
  await restore(TEXT);
  expect(useProfile.getState().settings).toMatchObject(own);
});

test('bad rows are counted, and the rest restore with their unknown fields', async () => {
  const good = { ...sampleRecord(1), hole: 7 };
  const text = fileWith({
    chipPlans: [null, good, { ...sampleRecord(5), carryYd: 'far' }, sampleRecord(0)],
    settings: [{ id: 'settings', units: 'cubits', handedness: 'left' }],
    clubYardages: [BAG[0], BAG[0]],
  });
  expect(parseBackup(text).unreadable).toBe(5);
  await changeSettings({ units: 'metric' });
  await restore(text);
  expect(await backedUpTables()).toMatchObject({
    chipPlans: [good],
    settings: [{ units: 'metric', handedness: 'left' }],
    clubYardages: [BAG[0]],
  });
});

test('a question that was waiting for its answer restores as failed', async () => {
  await restore(fileWith({ aiConsults: [{ ...sampleRecord(3), status: 'pending', setup: null }] }));
  expect(await storedRecords()).toMatchObject([{ status: 'failed', errorCode: 'interrupted' }]);
});

test('a BOM, CRLF and indentation change nothing', () => {
  const edited = `\uFEFF${JSON.stringify(FILE, null, '\t')}\n`.replaceAll('\n', '\r\n');
  expect(parseBackup(edited)).toEqual(parseBackup(TEXT));
});

test.each([
  ['is empty', ' \n'],
  ['not a Golf Caddy backup', 'hole,score\n1,4'],
  ['not a Golf Caddy backup', '{"name":"golf-caddy","format":2,"tables":{}}'],
  ['newer version', JSON.stringify({ type: FILE.type, format: FILE.format + 1 })],
  ['damaged', fileWith({ chipPlans: 7 })],
])('a file is refused with "%s"', (cause, text) => {
  expect(() => parseBackup(text)).toThrow(cause);
});

test('a file that is cut anywhere after its type says so', () => {
  fc.assert(
    fc.property(fc.integer({ min: TEXT.indexOf(','), max: TEXT.length - 1 }), (length) => {
      expect(() => parseBackup(TEXT.slice(0, length))).toThrow('cut short');
    }),
  );
});

test('a full store loses nothing, and a second try adds the rest', async () => {
  const [own, text] = [sampleRecord(1000), sampleBackup(200)];
  await saveRecord(own);
  await acceptStarterBag();
  const { clubs } = useProfile.getState();
  deviceStore.capacity = 30_000;
  await expect(restore(text)).rejects.toMatchObject({ reason: 'full' });
  expect(await storedRecords()).toContainEqual(own);
  expect(useProfile.getState().clubs).toEqual(clubs);

  deviceStore.capacity = Infinity;
  await restore(text);
  expect(await storedRecords()).toHaveLength(201);
});

test('Delete all data ends a restore', async () => {
  const restoring = restore(TEXT).catch(({ reason }) => reason);
  await deleteAllData();
  expect(await restoring).toBe('erased');
  expect(deviceStore.values.size).toBe(0);
});
