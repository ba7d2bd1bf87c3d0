import { runServer } from '@/server/run';
import { behindExpo } from '@/server/settings';

import { expo, isSignedIn } from './expo';

const OFFLINE_NOTICE = `Expo is starting in offline mode, which serves Android and browsers.
For an iPhone, go online, run \`npx expo login\`, and start again with EXPO_OFFLINE unset.`;

/** Starts the caddy server on a free loopback port, and Expo in front of it. */
async function start(): Promise<void> {
  // An iPhone's Expo Go needs the CLI's account, which offline mode hides. Outside that mode, a CLI
  // that cannot reach its account serves no phone at all.
  const offline = process.env.EXPO_OFFLINE || (isSignedIn() ? '0' : '1');
  if (offline === '1') console.log(OFFLINE_NOTICE);

  const url = await runServer({ environment: behindExpo(process.env) });
  const code = await expo(['start', ...process.argv.slice(2)], {
    CADDY_DEV_SERVER: url,
    EXPO_OFFLINE: offline,
    // The lockfile's versions are the tested ones, whatever newer ones Expo would suggest.
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
  });
  process.exit(code);
}

void start();
