/** Browsers keep random ids, locks and service workers from a page that came over plain HTTP. */
export const NEEDS_HTTPS = !window.isSecureContext;

export function cacheForOffline(): void {
  // The development server has no worker to offer, and some private windows take none.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // If the signal drops, the next launch tries again.
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
