import { runServer } from '@/server/run';

import { expo } from './expo';

/** Starts the caddy server on a free loopback port, and Expo in front of it. */
async function start(): Promise<void> {
  const url = await runServer({ environment: { ...process.env, HOST: '127.0.0.1', PORT: '0' } });
  // Offline mode skips Expo's sign-in and version look-ups. Expo Go connects all the same.
  const code = await expo(['start', ...process.argv.slice(2)], {
    CADDY_DEV_SERVER: url,
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  });
  process.exit(code);
}

void start();
