import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { STARTER_BAG, type Club, type ClubDetails } from '@/lib/golf/bag';
import type { PutterReference } from '@/lib/golf/putt';
import { LIMITS } from '@/lib/golf/ranges';
import type { Units } from '@/lib/golf/units';

import { FIRST_RUN_SETTINGS, type Preferences, type PutterCalibration } from './profile-schemas';
import { withoutRow, withRow } from './repository';
import { storage } from './storage';
import { TABLES } from './tables';
import { WriteError } from './write-error';

const PUTTER_ID = 'putter';

export type SettingsChange = Partial<Omit<Preferences, 'id'>>;

interface Profile {
  settings: Preferences;
  putter: PutterCalibration | null;
  /** In the bag's order. */
  clubs: Club[];
  unreadable: number;
}

/** What the calculators know of the golfer. It changes only after a write has succeeded. */
export const useProfile = create<Profile>(() => ({
  settings: FIRST_RUN_SETTINGS,
  putter: null,
  clubs: [],
  unreadable: 0,
}));

export function useUnits(): Units {
  return useProfile((profile) => profile.settings.units);
}

export async function loadProfile(): Promise<void> {
  const [settings, putter, clubs] = await Promise.all([
    storage.load(TABLES.settings),
    storage.load(TABLES.putter),
    storage.load(TABLES.clubs),
  ]);
  useProfile.setState({
    settings: settings.rows[0] ?? FIRST_RUN_SETTINGS,
    putter: putter.rows[0] ?? null,
    clubs: clubs.rows,
    unreadable: settings.unreadable + putter.unreadable + clubs.unreadable,
  });
}

export async function changeSettings(change: SettingsChange): Promise<void> {
  const [settings] = await storage.rewrite(TABLES.settings, FIRST_RUN_SETTINGS.id, ([stored]) => [
    { ...(stored ?? FIRST_RUN_SETTINGS), ...change },
  ]);
  useProfile.setState({ settings });
}

export async function savePutter(reference: PutterReference): Promise<void> {
  const putter = { ...reference, id: PUTTER_ID, updatedAt: new Date().toISOString() };
  await storage.rewrite(TABLES.putter, PUTTER_ID, () => [putter]);
  useProfile.setState({ putter });
}

export function saveClub(id: string, details: ClubDetails): Promise<void> {
  return rewriteBag((clubs) => {
    const stored = clubs.find((club) => club.id === id);
    if (!stored && clubs.length >= LIMITS.clubs) throw new WriteError('bag_full');
    const sortOrder = stored?.sortOrder ?? (clubs.at(-1)?.sortOrder ?? -1) + 1;
    return withRow(clubs, { ...details, id, sortOrder });
  });
}

export function deleteClub(id: string): Promise<void> {
  return rewriteBag((clubs) => withoutRow(clubs, id));
}

/** Fills an empty bag, and leaves any other alone. */
export function acceptStarterBag(): Promise<void> {
  return rewriteBag((clubs) =>
    clubs.length > 0
      ? clubs
      : STARTER_BAG.map((club, sortOrder) => ({ ...club, id: randomUUID(), sortOrder })),
  );
}

async function rewriteBag(change: (clubs: Club[]) => Club[]): Promise<void> {
  useProfile.setState({ clubs: await storage.rewrite(TABLES.clubs, 'bag', change) });
}
