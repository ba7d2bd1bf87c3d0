import type { WriteLock } from './repository';

// A phone runs one copy of the app, so there is no one to lock out, tell or listen to.

export const writeLock: WriteLock = (work) => work();

export function announceErase(): void {}

export function onWriteElsewhere(_listener: () => void): void {}

export function onEraseElsewhere(_listener: () => void): void {}
