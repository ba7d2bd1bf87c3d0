import { Serwist, type PrecacheEntry } from 'serwist';

import { SCREEN_PATHS } from '@/constants/routes';

/** The exported app's files, which the build fills in. */
declare const APP_FILES: PrecacheEntry[];

// Only these files are ever cached, so a question to the caddy always goes to the network.
new Serwist({
  precacheEntries: APP_FILES,
  precacheOptions: {
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [
      new RegExp(`^/(${Object.values(SCREEN_PATHS).join('|')})/?(\\?|$)`),
    ],
  },
  // An open page has all its code and is never reloaded, so it keeps its version until next launch.
  skipWaiting: true,
  clientsClaim: true,
}).addEventListeners();
