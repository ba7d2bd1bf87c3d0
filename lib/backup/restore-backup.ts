import { shallow } from 'zustand/shallow';

import { loadHistory } from '@/lib/data/app-data';
import { withLaterEdits } from '@/lib/data/later-edits';
import { pageKey } from '@/lib/data/pages';
import { changeSettings, loadProfile, useProfile } from '@/lib/data/profile';
import type { SavedRecord } from '@/lib/data/records';
import { FIRST_RUN_SETTINGS } from '@/lib/data/schemas/settings';
import { storage } from '@/lib/data/storage';
import { TABLES } from '@/lib/data/tables';

import { portableSettings } from './format';
import type { Backup } from './parse-backup';

interface RestoreOptions {
  /** Whether the file's settings, putter and bag replace this phone's. */
  replacesProfile: boolean;
  /** Gets the number of records gone through so far. */
  onProgress?: (done: number) => void;
}

type PageOfRecords = [SavedRecord, ...SavedRecord[]];

/** Whether the golfer has set anything here that a backup's profile would replace. */
export function hasOwnProfile(): boolean {
  const { settings, putter, clubs } = useProfile.getState();
  const isAsInstalled = shallow(portableSettings(settings), portableSettings(FIRST_RUN_SETTINGS));
  return !isAsInstalled || putter !== null || clubs.length > 0;
}

/** Rejects with a WriteError. What was stored by then stays, and restoring again does the rest. */
export async function restoreBackup(backup: Backup, options: RestoreOptions): Promise<void> {
  try {
    await addRecords(backup.records, options.onProgress);
    if (options.replacesProfile) await replaceProfile(backup);
  } finally {
    await loadProfile();
    // This also fails any question that was still waiting when the backup was made.
    await loadHistory();
  }
}

async function addRecords(
  records: readonly SavedRecord[],
  onProgress: RestoreOptions['onProgress'],
): Promise<void> {
  let done = 0;
  // One write a page, all queued at once, so that Delete all data cancels those still waiting.
  const writes = groupByPage(records).map(async (page) => {
    const [{ kind, id }] = page;
    await storage.rewrite<SavedRecord>(TABLES[kind], id, (stored) => withLaterEdits(stored, page));
    done += page.length;
    onProgress?.(done);
  });
  await Promise.all(writes).finally(() => Promise.allSettled(writes));
}

function groupByPage(records: readonly SavedRecord[]): PageOfRecords[] {
  const pages = new Map<string, PageOfRecords>();
  for (const record of records) {
    const key = pageKey(TABLES[record.kind], record.id);
    const page = pages.get(key);
    if (page) page.push(record);
    else pages.set(key, [record]);
  }
  return [...pages.values()];
}

/** A file with no putter, or no clubs, leaves this phone's alone. */
async function replaceProfile({ settings, putter, clubs }: Backup): Promise<void> {
  if (clubs.length > 0) await storage.rewrite(TABLES.clubs, 'bag', () => clubs);
  if (putter) await storage.rewrite(TABLES.putter, putter.id, () => [putter]);
  if (settings) await changeSettings(settings);
}
