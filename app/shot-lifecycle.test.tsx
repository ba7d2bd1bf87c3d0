import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { caddyService } from '@/lib/caddy/service';
import { standInCaddy } from '@/lib/caddy/stand-in';
import { changeSettings } from '@/lib/data/profile';
import { saveRecord } from '@/lib/data/record-store';
import { APPROACH_FORM } from '@/lib/forms/approach-form';
import { CADDY_FORM } from '@/lib/forms/caddy-form';
import { deviceStore } from '@/test-support/fake-store';
import { freshInstall, storedRecords } from '@/test-support/fresh-data';
import { CONTEXT, evaluated, sampleRecord } from '@/test-support/samples';
import { button, choose, field, launch, openTab, tap, type } from '@/test-support/screen';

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
  await tap('Update', 'Keep both instead');
  expect(await storedRecords()).toEqual([expect.objectContaining({ carryYd: 12 }), APPROACH, CHIP]);
});

test('Keep both leaves the saved answer as it was', async () => {
  await launchWith(CONSULT);
  await tap('History', /^AI Caddy ·/, 'Edit shot');
  await choose('Hardpan');
  await tap('Update', 'Keep both instead');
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

test('each changed caddy shot is a record of its own, after a draft or a failure', async () => {
  jest.spyOn(caddyService, 'ask').mockImplementation(standInCaddy({ errorCode: 'busy' }).ask);
  await launch();
  await openTab('AI Caddy');
  await tap('Save');
  await type({ Distance: 90 });
  await tap('Save');
  await type({ Distance: 70 });
  await tap('Ask', 'Accept and ask', 'Edit shot');
  await type({ Distance: 50 });
  await tap('Ask');
  expect(await storedRecords()).toMatchObject([
    { distanceYd: 50, status: 'failed' },
    { distanceYd: 70, status: 'failed' },
    { distanceYd: 90, status: 'draft' },
    { distanceYd: 150, status: 'draft' },
  ]);
});

test.each([
  ['its banner', () => tap('Back to your shot')],
  ['Next', () => tap('Next chip')],
  ['Back to History', () => tap('Back').then(() => openTab('Chip'))],
  ['the tile on Home', () => openTab('Home').then(() => tap(/^Chip Calculator/))],
])('a half-entered shot is still there when a record is left by %s', async (_, leave) => {
  await launchWith(CHIP);
  await openTab('Chip');
  await type({ Carry: 33, Roll: 'lots' });
  await openTab('Home');
  await tap('History', /^Chip ·/);
  expect(field('Carry')).toHaveDisplayValue('3');

  await leave();
  expect(field('Carry')).toHaveDisplayValue('33');
  expect(field('Roll')).toHaveDisplayValue('lots');
  expect(await storedRecords()).toEqual([CHIP]);
});

test('a hand-over passes a reopened record by, and keeps what was half entered', async () => {
  await launchWith(CONSULT);
  await openTab('AI Caddy');
  await choose('Hardpan');
  await type({ Distance: 77 });
  await openTab('Home');
  await tap('History', /^AI Caddy ·/);
  await openTab('Approach');
  await tap(/Ask the AI caddy/);

  expect(screen.queryByText(/^Editing/)).toBeNull();
  expect(field('Distance')).toHaveDisplayValue('120');
  expect(screen.getByRole('radio', { name: 'Hardpan' })).toBeChecked();
  await tap('Back to your shot');
  expect(field('Distance')).toHaveDisplayValue('77');
});

test('a reopened shot with no club gains one from the new bag, and a draft follows the bag', async () => {
  const clubless = APPROACH_FORM.evaluate(APPROACH_FORM.blank(CONTEXT), { ...CONTEXT, clubs: [] });
  const draft = evaluated(CADDY_FORM, { distanceYd: 64 });
  await launchWith({ ...APPROACH, ...clubless.value }, { ...CONSULT, ...draft });
  await tap('History', /^Approach ·/, 'Add club distances', 'Use the starter bag', 'Back');
  expect(screen.getByTestId('answer')).toHaveTextContent(/^9i 94%/);

  expect(draft.bagClub.name).toBe('SW');
  await tap('Back', /^AI Caddy ·/);
  expect(screen.getByTestId('answer')).toHaveTextContent(/LW/);
});

test('an answered question takes a note of its own, and keeps its answer', async () => {
  await launchWith(CONSULT);
  await tap('History', /^AI Caddy ·/, 'Note');
  await type({ Note: 'It worked' });
  await tap('Update');
  expect(await storedRecords()).toEqual([
    { ...CONSULT, note: 'It worked', updatedAt: expect.any(String) },
  ]);
});

test('a draft open here does not erase the answer that another tab stored', async () => {
  await launch();
  await openTab('AI Caddy');
  await tap('Save');
  await openTab('Home');
  await tap('History', /^AI Caddy ·/);
  for (const [key, page] of deviceStore.values) {
    deviceStore.values.set(
      key,
      page.replace('"draft"', '"answered"').replace('"setup":null', '"setup":"Stand tall."'),
    );
  }
  await tap(/^(Update|Note)$/, 'Update');
  expect(await storedRecords()).toMatchObject([{ status: 'answered', setup: 'Stand tall.' }]);
});

test('Delete all data starts every form from the first launch’s settings', async () => {
  await changeSettings({ units: 'metric', breakEntry: 'slope' });
  await launch();
  for (const tab of ['Chip', 'Putt', 'Home']) await openTab(tab);
  await tap('Settings', 'Delete all data', 'Delete');
  await openTab('Chip');
  expect(field('Carry')).toHaveDisplayValue('5');
  await openTab('Putt');
  expect(screen.queryByLabelText(/^Side slope/)).toBeNull();
});

test('at large type the editing bar stacks its text over its button', async () => {
  await launchWith(CHIP);
  await tap('History', /^Chip ·/);
  expect(Dimensions.get('window').fontScale).toBe(2);
  expect(screen.getByTestId('shot-banner')).not.toHaveStyle({ flexDirection: 'row' });
});
