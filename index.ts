import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { GolfCaddy } from '@/app/golf-caddy';
import { reportCrash } from '@/lib/crash/reports';
import { onUncaughtError } from '@/lib/crash/uncaught';

void preventAutoHideAsync();
onUncaughtError((error) => reportCrash(error, 'uncaught'));
registerRootComponent(GolfCaddy);
