import type { WriteLock } from './repository';

// A phone runs one copy of the app, so there is no one to lock out or listen to.

export const writeLock: WriteLock = (work) => work();

export function onWriteElsewhere(_listener: () => void): void {}
