import { format } from 'date-fns/format';

import { FORMAT, type Table } from '@/lib/data/pages';
import { FIRST_RUN_SETTINGS, SETTINGS_ID } from '@/lib/data/schemas/settings';
import { storage } from '@/lib/data/storage';
import { TABLES } from '@/lib/data/tables';

import { BACKUP_TYPE, portableSettings } from './format';

export interface BackupFile {
  name: string;
  text: string;
  /** False if some stored data could not be read, and so is not in it. */
  isComplete: boolean;
}

export async function createBackup(): Promise<BackupFile> {
  const tables: Record<string, object[]> = {};
  let isComplete = true;
  for (const table of Object.values<Table<object>>(TABLES)) {
    const { rows, unreadable } = await storage.load(table);
    tables[table.name] = rows;
    if (unreadable > 0) isComplete = false;
  }
  // Settings that were never changed are the golfer's too.
  const settings = { id: SETTINGS_ID, ...FIRST_RUN_SETTINGS, ...tables[TABLES.settings.name]?.[0] };
  tables[TABLES.settings.name] = [portableSettings(settings)];

  const createdAt = new Date();
  return {
    name: `golf-caddy-${format(createdAt, 'yyyy-MM-dd')}.json`,
    text: JSON.stringify({ type: BACKUP_TYPE, format: FORMAT, createdAt, tables }),
    isComplete,
  };
}
