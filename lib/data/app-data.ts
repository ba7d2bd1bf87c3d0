import { create } from 'zustand';

import { failInterruptedConsults } from './consults';
import { announceErase, onEraseElsewhere, onWriteElsewhere } from './other-tabs';
import { loadProfile } from './profile';
import { loadRecords, useRecords } from './record-store';
import { storage } from './storage';

/** How many times all data has been deleted since launch. Forms start afresh when it changes. */
export const useEraseCount = create(() => 0);

/** Resolves once the app can render. Saved records load later, when History opens. */
export async function openData(): Promise<void> {
  await loadProfile();
  onWriteElsewhere(() => void reloadData());
  onEraseElsewhere(() => void reloadData().then(countErase));
}

export async function loadHistory(): Promise<void> {
  await loadRecords();
  await failInterruptedConsults();
}

export async function deleteAllData(): Promise<void> {
  // After a failure too, the screens show what is really left.
  await storage.erase().finally(reloadData);
  countErase();
  announceErase();
}

async function reloadData(): Promise<void> {
  await loadProfile();
  const { isLoaded, byId } = useRecords.getState();
  if (isLoaded || byId.size > 0) await loadRecords();
}

function countErase(): void {
  useEraseCount.setState((count) => count + 1);
}
