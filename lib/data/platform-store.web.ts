import { createStore, del, delMany, get, keys, set, setMany, type UseStore } from 'idb-keyval';

import { KEY_PREFIX } from './pages';
import type { KeyValueStore } from './repository';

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
    if (!(await get(MOVED_KEY, database))) await setMany([...old, [MOVED_KEY, 'yes']], database);
  });
  for (const [key] of old) localStorage.removeItem(key);
}
