import { screen } from '@testing-library/react-native';

import { saveRecord } from '@/lib/data/history';
import { freshInstall, storedRecords } from '@/test-support/fresh-data';
import { sampleRecord } from '@/test-support/samples';
import { button, choose, launch, openTab, tap, type } from '@/test-support/screen';

const [PUTT, CHIP, APPROACH, CONSULT] = [0, 1, 2, 3].map(sampleRecord);

async function launchWith(...records) {
  for (const record of records) await saveRecord(record);
  await launch();
}

beforeEach(freshInstall);

test('Keep both leaves the saved chip as it was', async () => {
  await launchWith(CHIP, APPROACH);
  await tap('History', /^Chip ·/);
  await type({ Carry: 12 });
  await tap('Save', 'Keep both instead');
  expect(await storedRecords()).toEqual([expect.objectContaining({ carryYd: 12 }), APPROACH, CHIP]);
});

test('Keep both leaves the saved answer as it was', async () => {
  await launchWith(CONSULT);
  await tap('History', /^AI Caddy ·/, 'Edit shot');
  await choose('Hardpan');
  await tap('Save', 'Keep both');
  expect(await storedRecords()).toEqual([
    expect.objectContaining({ lie: 'hardpan', status: 'draft' }),
    CONSULT,
  ]);
});

test('a new shot starts from the default stimp', async () => {
  await launch();
  await tap('Settings');
  await type({ 'Default stimp': 12 });
  await openTab('Putt');
  expect(screen.getByTestId('figure-Adjusted')).toHaveTextContent(/^12.5 ft/);
});

test('a reopened record’s stimp is its own, and leaves today’s alone', async () => {
  await launchWith(PUTT);
  await tap('History', /^Putt ·/, 'Adjust', 'Stimp 10');
  await type({ Stimp: 13 });
  await tap('Done');
  expect(button('Stimp 13')).toBeOnTheScreen();
  await openTab('Approach');
  expect(button('Stimp 10')).toBeOnTheScreen();
});
