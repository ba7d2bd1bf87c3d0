import type { Locator, Page } from '@playwright/test';

import { readStore } from './store';

export interface Point {
  x: number;
  y: number;
}

type Tab = 'Home' | 'Putt' | 'Chip' | 'Approach' | 'AI Caddy';

const SAVE = /^(Save|Update)$/;

/** Uses the web build as a golfer would, by the names that a screen reader gives. */
export class Golfer {
  constructor(readonly page: Page) {}

  /** The sheet if one is open, or else the screen in front. */
  get view(): Locator {
    return this.page.locator('[role=main]:visible, [aria-modal=true]').last();
  }

  get answer(): Locator {
    return this.view.getByTestId('answer');
  }

  get rows(): Locator {
    return this.view.getByTestId('history-row');
  }

  button(name: string | RegExp): Locator {
    return this.view.getByRole('button', { name, exact: true });
  }

  field(label: string): Locator {
    return this.view.getByRole('textbox', { name: new RegExp(`^${label}( \\(.+\\))?$`) });
  }

  figure(label: string): Locator {
    return this.view.getByTestId(`figure-${label}`);
  }

  option(group: string, name: string | RegExp): Locator {
    return this.view
      .getByRole('radiogroup', { name: group, exact: true })
      .getByRole('radio', { name, exact: true });
  }

  async launch(url = '/'): Promise<void> {
    await this.page.goto(url);
    await this.button('History').waitFor();
  }

  async relaunch(): Promise<void> {
    await this.launch(new URL('/', this.page.url()).href);
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.button(name).tap();
  }

  async choose(group: string, name: string | RegExp): Promise<void> {
    await this.option(group, name).tap();
  }

  /** Types into each field in turn, and leaves it. */
  async type(fields: Record<string, string | number>): Promise<void> {
    for (const [label, value] of Object.entries(fields)) {
      await this.field(label).fill(String(value));
      await this.field(label).blur();
    }
  }

  async open(screen: Tab | 'History' | 'Settings' | 'Calibration'): Promise<void> {
    if (screen === 'Calibration') {
      await this.open('Settings');
      await this.tap(/^Calibration/);
    } else if (screen === 'History' || screen === 'Settings') {
      await this.open('Home');
      await this.tap(screen);
    } else {
      await this.page.getByRole('tab', { name: screen }).tap();
    }
  }

  async setStimp(stimp: number): Promise<void> {
    await this.tap(/^Stimp/);
    await this.type({ Stimp: stimp });
    await this.tap('Done');
  }

  async useUnits(name: 'Meters' | 'Yards and feet'): Promise<void> {
    await this.open('Settings');
    await this.choose('Units', name);
    await this.view.getByRole('radio', { name, checked: true }).waitFor();
  }

  async calibratePutter(backstroke = 8, rolled = 20): Promise<void> {
    await this.type({ Backstroke: backstroke, 'It rolled': rolled });
    await this.tap('Save putter');
    await this.button('Putter saved').waitFor();
  }

  async addClub(name: string, carry: number, chipNumber?: string): Promise<void> {
    await this.tap('Add a club');
    await this.type({ Name: name, 'Full-swing carry': carry });
    if (chipNumber) await this.choose('Chip number', chipNumber);
    await this.finishSheet('Save club');
  }

  /** A calibrated putter and the starter bag. */
  async setUp(): Promise<void> {
    await this.open('Calibration');
    await this.calibratePutter();
    await this.tap('Use the starter bag');
  }

  async save(note?: string): Promise<void> {
    await this.tap(SAVE);
    if (note !== undefined) await this.type({ Note: note });
    await this.finishSheet(SAVE);
  }

  async askFirstTime(): Promise<void> {
    await this.tap('Ask');
    await this.finishSheet('Accept and ask');
  }

  async finishSheet(button: string | RegExp): Promise<void> {
    await this.tap(button);
    await this.page.locator('[aria-modal=true]').waitFor({ state: 'detached' });
  }

  /** One finger, down at `from`, through `steps` moves. It rests before it lifts, so nothing flings. */
  async slide(from: Point, by: Point, steps = 12): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
    for (let step = 1; step <= steps; step++) {
      const point = { x: from.x + (by.x * step) / steps, y: from.y + (by.y * step) / steps };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    await this.page.waitForTimeout(150);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Two touches on one spot, a tenth of a second apart. */
  async doubleTap(name: string | RegExp): Promise<void> {
    await this.page.getByTestId('tap-shield').first().waitFor({ state: 'detached' });
    const { x, y } = await centerOf(this.button(name));
    // The page's clock stands still, so that a busy machine does not stretch the gap.
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 5000);
    await this.page.touchscreen.tap(x, y);
    await this.page.waitForTimeout(300);
    await this.page.clock.runFor(100);
    await this.page.touchscreen.tap(x, y);
    await this.page.clock.resume();
  }

  stored(): Promise<Record<string, string>> {
    return readStore(this.page);
  }

  async storedRows(table: string): Promise<Record<string, unknown>[]> {
    return Object.entries(await this.stored())
      .filter(([key]) => key.includes(`/${table}/`))
      .flatMap(([, page]) => JSON.parse(page).rows);
  }
}

export async function centerOf(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not on screen`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
