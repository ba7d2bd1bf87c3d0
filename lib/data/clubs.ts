import { randomUUID } from 'expo-crypto';

import { longestFirst, STARTER_BAG, type Club, type ClubDetails } from '@/lib/golf/bag';
import { LIMITS } from '@/lib/golf/ranges';

import { useProfile } from './profile';
import { withoutRow, withRow } from './repository';
import { storage } from './storage';
import { TABLES } from './tables';
import { WriteError } from './write-error';

export function saveClub(id: string, details: ClubDetails): Promise<void> {
  return rewriteBag((clubs) => {
    const stored = clubs.find((club) => club.id === id);
    if (!stored && clubs.length >= LIMITS.clubs) throw new WriteError('bag_full');
    const bag = withRow(clubs, { sortOrder: clubs.length, ...stored, ...details, id });
    return longestFirst(bag).map((club, sortOrder) => ({ ...club, sortOrder }));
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
