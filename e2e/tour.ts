import type { Golfer } from './golfer';

/** Takes a new golfer through every screen, sheet and state, and calls `look` at each. */
export async function tour(golfer: Golfer, look: (scene: string) => Promise<void>): Promise<void> {
  await firstLaunch(golfer, look);
  await calibration(golfer, look);
  await putting(golfer, look);
  await shortAndLong(golfer, look);
  await caddy(golfer, look);
  await keeping(golfer, look);
}

const firstLaunch: typeof tour = async (golfer, look) => {
  await look('home-first-launch');
  await golfer.open('History');
  await golfer.view.getByText('No saved reads yet').waitFor();
  await look('history-empty');
  await golfer.open('Putt');
  await look('putt-first-launch');
  await golfer.open('Approach');
  await look('approach-no-clubs');
};

const calibration: typeof tour = async (golfer, look) => {
  await golfer.tap('Add club distances');
  await look('calibration-empty');
  await golfer.calibratePutter();
  await golfer.tap('Use the starter bag');
  await golfer.tap('Add a club');
  await golfer.tap('Save club');
  await look('club-sheet');
  await golfer.finishSheet('Cancel');
  await look('calibration');
};

const putting: typeof tour = async (golfer, look) => {
  await golfer.open('Putt');
  await golfer.type({ Steps: 6, Slope: 2, Break: 9 });
  await look('putt');
  await golfer.tap('Calculate');
  await look('putt-read');
  await golfer.tap('Save');
  await golfer.type({ Note: '7th green, died at the hole' });
  await look('note-sheet');
  await golfer.finishSheet('Save');

  await golfer.tap('Next putt');
  await golfer.tap(/^Stimp/);
  await golfer.type({ Stimp: 12 });
  await look('stimp-sheet');
  await golfer.tap('Done');
  await golfer.type({ Steps: '2.5.1' });
  await look('putt-bad-input');
  await golfer.tap('Read by slope');
  await golfer.type({ Steps: 4, Slope: -1, 'Side slope': 2 });
  await look('putt-by-slope');
  await golfer.tap('Read in inches');
  await golfer.tap('Add segment');
  await golfer.tap('Add segment');
  await golfer.choose('Segment 2 side to aim', /^Aim left/);
  await golfer.type({
    Steps: 40,
    'Segment 1 break': 40,
    'Segment 2 break': 60,
    'Segment 3 break': 45,
  });
  await look('putt-triple');
  await golfer.tap('Calculate');
  await look('putt-triple-read');
};

const shortAndLong: typeof tour = async (golfer, look) => {
  await golfer.open('Chip');
  await golfer.type({ Carry: 5, Roll: 20 });
  await look('chip');
  await golfer.save();

  await golfer.open('Approach');
  await golfer.setStimp(10);
  await look('approach');
  await golfer.type({ 'To pin': 150, 'To front': 140, Elevation: 15 });
  await look('approach-uphill');
  await golfer.save('Into the sun');
  await golfer.type({ 'To pin': 400, 'To front': 380, Elevation: -30 });
  await look('approach-out-of-range');
  await golfer.type({ 'To pin': 5, 'To front': 0, Elevation: '+30' });
  await look('approach-steep');
  await golfer.type({ 'To front': 100, 'To pin': 90 });
  await look('approach-bad-input');
};

const caddy: typeof tour = async (golfer, look) => {
  const { page } = golfer;
  await golfer.open('AI Caddy');
  await golfer.choose('Lie', 'Rough');
  await golfer.choose('Terrain', 'Ball above feet');
  await golfer.choose('Pin position', 'Back left');
  await golfer.type({ 'Wind speed': 10 });
  await look('caddy-form');
  await golfer.tap('Ask');
  await look('caddy-disclosure');

  await page.route('**/caddy', () => {}, { times: 1 });
  await golfer.finishSheet('Accept and ask');
  await golfer.button('Cancel').waitFor();
  await look('caddy-waiting');
  await golfer.tap('Cancel');
  await page.route('**/caddy', (route) => route.abort(), { times: 1 });
  await golfer.tap('Ask');
  await golfer.view.getByText('Could not reach').waitFor();
  await look('caddy-failed');
  await golfer.tap('Retry');
  await golfer.view.getByText('Answered by').waitFor();
  await look('caddy-answer');

  await golfer.tap('New shot');
  await page.context().setOffline(true);
  await golfer.button(/Needs internet/).waitFor();
  await look('caddy-offline');
  await page.context().setOffline(false);
};

const keeping: typeof tour = async (golfer, look) => {
  await golfer.open('History');
  await golfer.rows.first().waitFor();
  await look('history');
  await golfer
    .button(/^Delete/)
    .first()
    .tap();
  await look('delete-sheet');
  await golfer.finishSheet('Cancel');

  await golfer.choose('Filter by tool', 'AI Caddy');
  await golfer.rows.first().tap();
  await golfer.tap('Edit shot');
  await golfer.choose('Lie', 'Fairway');
  await golfer.tap('Save');
  await look('caddy-changed-sheet');
  await golfer.finishSheet('Keep both');

  await golfer.useUnits('Meters');
  await look('settings');
  await golfer.open('History');
  await golfer.choose('Filter by tool', 'Putt');
  await golfer.rows.first().tap();
  await look('putt-reopened-metric');
  await golfer.tap('Adjust');
  await look('putt-metric');
  await golfer.open('Home');
  await look('home');
};
