import { KEY_PREFIX } from './pages';
import type { WriteLock } from './repository';

// Every browser tab is a copy of the app over the same store.

/** A restore is hundreds of writes in a row, which other tabs should hear of once. */
const QUIET_MS = 100;

const channel = new BroadcastChannel(KEY_PREFIX);

export const writeLock: WriteLock = async (work) =>
  navigator.locks.request(KEY_PREFIX, work).finally(() => channel.postMessage('write'));

export function announceErase(): void {
  channel.postMessage('erase');
}

export function onWriteElsewhere(listener: () => void): void {
  let timer: number | undefined;
  channel.addEventListener('message', ({ data }) => {
    if (data !== 'write') return;
    window.clearTimeout(timer);
    timer = window.setTimeout(listener, QUIET_MS);
  });
}

export function onEraseElsewhere(listener: () => void): void {
  channel.addEventListener('message', ({ data }) => data === 'erase' && listener());
}
