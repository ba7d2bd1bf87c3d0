import { forgetAllConsults } from '@/lib/data/consults';
import { readHistory, useHistory } from '@/lib/data/history';
import { closeAllShots } from '@/lib/data/open-shots';
import { useProfile } from '@/lib/data/profile';

import { deviceStore } from './fake-store';

/** Forgets all that the app holds in memory, as killing it does. */
export function killApp() {
  forgetAllConsults();
  closeAllShots();
  useHistory.setState(useHistory.getInitialState());
  useProfile.setState(useProfile.getInitialState());
}

export function freshInstall() {
  killApp();
  deviceStore.reset();
}

export async function storedRecords() {
  return (await readHistory()).records!;
}
