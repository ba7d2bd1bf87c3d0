import type { KeyValueStore } from './repository';

/** On iOS, AsyncStorage keeps a value up to this long in its manifest, and a longer one in a file. */
const INLINE_LENGTH = 1024;

/** Makes a write of JSON to iOS's AsyncStorage either happen or change nothing, on a full disk too. */
export function withAtomicWrites(store: KeyValueStore): KeyValueStore {
  const put = (key: string, value: string | null): Promise<void> =>
    value === null ? store.removeItem(key) : store.setItem(key, value);

  async function putOrUndo(key: string, value: string | null): Promise<void> {
    const before = await store.getItem(key);
    try {
      await put(key, value);
    } catch (error) {
      // The library remembers a failed write as if it had worked, so even an undo that fails helps.
      await put(key, before).catch(() => undefined);
      throw error;
    }
  }

  return {
    getAllKeys: () => store.getAllKeys(),
    getItem: (key) => store.getItem(key),
    // A value that shrinks into the manifest loses its file before the manifest is saved.
    setItem: (key, value) => putOrUndo(key, value.padEnd(INLINE_LENGTH + 1)),
    removeItem: (key) => putOrUndo(key, null),
    multiRemove: (keys) => store.multiRemove(keys),
  };
}
