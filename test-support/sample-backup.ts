import { BACKUP_TYPE } from '@/lib/backup/format';
import { FORMAT } from '@/lib/data/pages';
import { TABLES } from '@/lib/data/tables';

import { BAG, sampleRecord } from './samples';

/** The text of a backup with a left-hander's profile and the first `count` samples. */
export function sampleBackup(count: number): string {
  const createdAt = '2026-06-01T12:00:00.000Z';
  const tables: Record<string, object[]> = {
    settings: [{ id: 'settings', handedness: 'left' }],
    putterCalibration: [
      { id: 'putter', backstrokeIn: 9, rollFt: 21, stimp: 11, updatedAt: createdAt },
    ],
    clubYardages: BAG,
  };
  for (let n = 0; n < count; n++) {
    const record = sampleRecord(n);
    (tables[TABLES[record.kind].name] ??= []).push(record);
  }
  return JSON.stringify({ type: BACKUP_TYPE, format: FORMAT, createdAt, tables });
}
