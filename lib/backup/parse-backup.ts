import * as v from 'valibot';

import { decodeRows, FORMAT, type Table } from '@/lib/data/pages';
import { TOOLS, type SavedRecord } from '@/lib/data/records';
import { timestamp } from '@/lib/data/schemas/fields';
import type { PutterCalibration } from '@/lib/data/schemas/putter-calibration';
import { settingsFromRow } from '@/lib/data/schemas/settings';
import { TABLES } from '@/lib/data/tables';
import type { Club } from '@/lib/golf/bag';
import { LIMITS } from '@/lib/golf/ranges';
import { sum } from '@/lib/golf/rounding';
import { parseJsonAs } from '@/lib/json';

import { BackupError } from './backup-error';
import { BACKUP_TYPE, portableSettings } from './format';

/** All that a later format has to keep. */
const headerSchema = v.looseObject({
  type: v.literal(BACKUP_TYPE),
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
});
const fileSchema = v.object({
  ...headerSchema.entries,
  createdAt: timestamp,
  tables: v.record(v.string(), v.array(v.unknown())),
});

/** What a backup holds, in today's format. */
export interface Backup {
  createdAt: string;
  records: SavedRecord[];
  settings: Record<string, unknown> | undefined;
  putter: PutterCalibration | undefined;
  clubs: Club[];
  /** How many rows and single settings are left out as bad. */
  unreadable: number;
}

/** Throws a BackupError that names what is wrong with the file as a whole. */
export function parseBackup(text: string): Backup {
  const { format, createdAt, tables } = parseFile(text);
  const rowsOf = <Row>(table: Table<Row>): Row[] =>
    decodeRows(table, format, tables[table.name] ?? []).rows;

  const records = TOOLS.flatMap((tool) => rowsOf<SavedRecord>(TABLES[tool]));
  const [settings] = rowsOf(TABLES.settings);
  const [putter] = rowsOf(TABLES.putter);
  const clubsById = new Map(rowsOf(TABLES.clubs).map((club) => [club.id, club]));
  const clubs = [...clubsById.values()].slice(0, LIMITS.clubs);

  const badSettings = settingsFromRow(settings).unreadable;
  const rowsFound = sum(Object.values(tables).map((rows) => rows.length));
  const rowsKept = records.length + clubs.length + [settings, putter].filter(Boolean).length;
  return {
    createdAt,
    records,
    settings: settings && portableSettings(settings, badSettings),
    putter,
    clubs,
    unreadable: rowsFound - rowsKept + badSettings.length,
  };
}

function parseFile(text: string): v.InferOutput<typeof fileSchema> {
  // Trimming takes a byte order mark too.
  const json = text.trim();
  if (json === '') throw new BackupError('empty');

  const file = parseJsonAs(headerSchema, json);
  if (!file) throw new BackupError(json.includes(`"${BACKUP_TYPE}"`) ? 'damaged' : 'foreign');
  if (file.format > FORMAT) throw new BackupError('newer');
  if (!v.is(fileSchema, file)) throw new BackupError('damaged');
  return file;
}
