import type { Page } from '@playwright/test';

import type { Golfer } from './golfer';

/** Lays the phone on ground that rises by these percentages toward its top edge and to its right. */
export type Lay = (slopePct: number, sideSlopePct: number) => Promise<void>;

/** A camera bump lifts the phone's top left corner. */
const BUMP = { slopePct: 3, sideSlopePct: -1 };

const degrees = (percent: number): number => (Math.atan(percent / 100) * 180) / Math.PI;

/** Gives the page a tilt sensor. The phone starts in the golfer's hand, where it gives no reading. */
export async function emulateTilt(page: Page): Promise<Lay> {
  const session = await page.context().newCDPSession(page);
  const lay: Lay = async (slopePct, sideSlopePct) => {
    await session.send('DeviceOrientation.setDeviceOrientationOverride', {
      alpha: 0,
      beta: degrees(slopePct + BUMP.slopePct),
      gamma: -degrees(sideSlopePct + BUMP.sideSlopePct),
    });
  };
  await pickUp(lay);
  return lay;
}

export function pickUp(lay: Lay): Promise<void> {
  return lay(80, 10);
}

/** Zeroes an open level on a sloping spot, and picks the phone up. */
export async function zeroLevel(golfer: Golfer, lay: Lay): Promise<void> {
  await lay(1.5, -1);
  await golfer.view.getByText(/half a turn/).waitFor();
  await lay(-1.5, 1);
  await golfer.view.getByText(/^Zeroed/).waitFor();
  await pickUp(lay);
}
