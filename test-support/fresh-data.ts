import { useProfile } from '@/lib/data/profile';
import { newestFirst, useRecords } from '@/lib/data/record-store';
import { TOOLS, type SavedRecord } from '@/lib/data/records';
import { storage } from '@/lib/data/storage';
import { TABLES } from '@/lib/data/tables';
import { useShotRequests } from '@/lib/shot/requests';

import { deviceStore } from './fake-store';

/** Forgets all that the app holds in memory, as killing it does. */
export function killApp() {
  useShotRequests.setState({}, true);
  useRecords.setState(useRecords.getInitialState());
  useProfile.setState(useProfile.getInitialState());
}

export function freshInstall() {
  killApp();
  deviceStore.reset();
}

export async function storedRecords() {
  const tables = await Promise.all(TOOLS.map((tool) => storage.load<SavedRecord>(TABLES[tool])));
  return newestFirst(tables.flatMap(({ rows }) => rows));
}
