import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/app/app-root';
import { reportCrash } from '@/lib/crash/reports';
import { onUncaughtError } from '@/lib/crash/uncaught';

void preventAutoHideAsync();
onUncaughtError((error) => reportCrash(error, 'uncaught'));
registerRootComponent(AppRoot);
