import { failInterruptedConsults, forgetAllConsults, forgetConsult } from './consults';
import { changeRecord, loadHistory, useHistory } from './history';
import { closeAllShots, leaveSavedShot } from './open-shots';
import { onWriteElsewhere } from './other-tabs';
import { loadProfile } from './profile';
import type { SavedRecord } from './records';
import { storage } from './storage';

/** Resolves once the app can render. Saved records load later, when History opens. */
export async function openData(): Promise<void> {
  await loadProfile();
  onWriteElsewhere(() => void reload());
  void failInterruptedConsults();
}

export async function deleteRecord({ kind, id }: SavedRecord): Promise<void> {
  await changeRecord(kind, id, () => undefined);
  if (kind === 'caddy') forgetConsult(id);
  leaveSavedShot(kind, id);
}

export async function deleteAllData(): Promise<void> {
  try {
    await storage.erase();
    forgetAllConsults();
    closeAllShots();
  } finally {
    // After a failure too, the screens show what is really left.
    await reload();
  }
}

async function reload(): Promise<void> {
  await loadProfile();
  if (useHistory.getState().records) await loadHistory();
}
