import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { GolfCaddy } from '@/app/golf-caddy';
import { NEEDS_HTTPS } from '@/app/hosting';
import { HttpsNotice } from '@/app/https-notice';
import { reportCrash } from '@/lib/crash/reports';
import { onUncaughtError } from '@/lib/crash/uncaught';

void preventAutoHideAsync();
onUncaughtError((error) => reportCrash(error, 'uncaught'));
registerRootComponent(NEEDS_HTTPS ? HttpsNotice : GolfCaddy);
