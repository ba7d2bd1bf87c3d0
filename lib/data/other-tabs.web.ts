import { KEY_PREFIX } from './pages';
import type { WriteLock } from './repository';

// Every browser tab is a copy of the app over the same store.

export const writeLock: WriteLock = async (work) => navigator.locks.request(KEY_PREFIX, work);

export function onWriteElsewhere(listener: () => void): void {
  window.addEventListener('storage', listener);
}
