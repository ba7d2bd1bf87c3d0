import {
  createStore,
  del,
  delMany,
  get,
  keys,
  set,
  setMany,
  update,
  type UseStore,
} from 'idb-keyval';

import { withLaterEdits } from './later-edits';
import { decodePage, encodePage, KEY_PREFIX, tablePrefix, type Table } from './pages';
import { TOOLS, type SavedRecord } from './records';
import type { KeyValueStore } from './repository';
import { TABLES } from './tables';

/** Outside the app's prefix, so that it outlasts Delete all data. */
const MOVED_KEY = 'moved-from-local-storage';

// Chromium writes localStorage to disk seconds late, so a killed browser would lose a save.
const database = createStore('golf-caddy', 'pages');
let moving: Promise<void> | undefined;
let persisting: Promise<boolean> | undefined;

/** The database, once it holds all that localStorage did. */
const pages: UseStore = async (mode, work) => {
  await (moving ??= moveFromLocalStorage());
  return database(mode, work);
};

export const platformStore: KeyValueStore = {
  getAllKeys: () => keys<string>(pages),
  getItem: async (key) => (await get<string>(key, pages)) ?? null,
  setItem(key, value) {
    // Firefox asks the golfer, so this waits until there is something to keep.
    persisting ??= navigator.storage.persist();
    return set(key, value, pages);
  },
  removeItem: (key) => del(key, pages),
  multiRemove: (all) => delMany(all, pages),
};

/**
 * Version 1.0 kept its pages in localStorage. They are copied in one transaction with a mark, so
 * that old pages which a killed browser brings back are never copied over newer ones.
 */
async function moveFromLocalStorage(): Promise<void> {
  const old = Object.entries(localStorage).filter(([key]) => key.startsWith(KEY_PREFIX));
  if (old.length === 0) return;
  await navigator.locks.request(MOVED_KEY, async () => {
    const movedAt = await get<string>(MOVED_KEY, database);
    if (!movedAt) return setMany([...old, [MOVED_KEY, new Date().toISOString()]], database);
    for (const [key, text] of old) await addRecordsSince(movedAt, key, text);
  });
  for (const [key] of old) localStorage.removeItem(key);
}

/** A tab of version 1.0 that was left open goes on saving to localStorage after the move. */
async function addRecordsSince(movedAt: string, key: string, text: string): Promise<void> {
  const tool = TOOLS.find((each) => key.startsWith(tablePrefix(TABLES[each])));
  if (!tool) return;
  const table: Table<SavedRecord> = TABLES[tool];
  const late = decodePage(table, text)?.rows.filter(({ updatedAt }) => updatedAt > movedAt) ?? [];
  if (late.length === 0) return;

  await update(
    key,
    (stored?: string) => {
      const page = decodePage(table, stored ?? null);
      return page ? encodePage({ ...page, rows: withLaterEdits(page.rows, late) }) : (stored ?? '');
    },
    database,
  );
}
