import { create } from 'zustand';

import type { Club } from '@/lib/golf/bag';
import type { PutterReference } from '@/lib/golf/putt';
import type { Units } from '@/lib/golf/units';

import type { PutterCalibration } from './schemas/putter-calibration';
import {
  FIRST_RUN_SETTINGS,
  SETTINGS_ID,
  settingsFromRow,
  type Preferences,
} from './schemas/settings';
import { storage } from './storage';
import { TABLES, type Unreadable } from './tables';

const PUTTER_ID = 'putter';

export type SettingsChange = Partial<Preferences>;

interface Profile {
  settings: Preferences;
  putter: PutterCalibration | null;
  /** In the bag's order. */
  clubs: Club[];
  unreadable: Unreadable;
}

/** What the calculators know of the golfer. It changes only after a write has succeeded. */
export const useProfile = create<Profile>(() => ({
  settings: FIRST_RUN_SETTINGS,
  putter: null,
  clubs: [],
  unreadable: {},
}));

export function useUnits(): Units {
  return useProfile((profile) => profile.settings.units);
}

export async function loadProfile(): Promise<void> {
  const [stored, putter, clubs] = await Promise.all([
    storage.load(TABLES.settings),
    storage.load(TABLES.putter),
    storage.load(TABLES.clubs),
  ]);
  const { settings, unreadable } = settingsFromRow(stored.rows[0]);
  useProfile.setState({
    settings,
    putter: putter.rows[0] ?? null,
    clubs: clubs.rows,
    unreadable: {
      ...Object.fromEntries(unreadable.map((name) => [name, 1])),
      settings: stored.unreadable,
      putter: putter.unreadable,
      clubs: clubs.unreadable,
    },
  });
}

export async function changeSettings(change: SettingsChange): Promise<void> {
  const [row] = await storage.rewrite(TABLES.settings, SETTINGS_ID, ([stored]) => [
    { id: SETTINGS_ID, ...FIRST_RUN_SETTINGS, ...stored, ...change },
  ]);
  useProfile.setState({ settings: settingsFromRow(row).settings });
}

export async function savePutter(reference: PutterReference): Promise<void> {
  const putter = { ...reference, id: PUTTER_ID, updatedAt: new Date().toISOString() };
  await storage.rewrite(TABLES.putter, PUTTER_ID, ([stored]) => [{ ...stored, ...putter }]);
  useProfile.setState({ putter });
}
