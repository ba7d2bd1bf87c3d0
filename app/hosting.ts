// A phone has the app installed, so nothing depends on where it came from.

export const NEEDS_HTTPS: boolean = false;

export function cacheForOffline(): void {}
