import { create } from 'zustand';

import type { Table } from './pages';
import { TOOLS, type RecordOf, type SavedRecord, type Tool } from './records';
import { withoutRow, withRow } from './repository';
import { storage } from './storage';
import { TABLES } from './tables';

const RECORD_TABLES: { [T in Tool]: Table<RecordOf<T>> } = TABLES;

interface SavedReads {
  /** Newest first. Null until History first opens, so that launch never waits for it. */
  records: SavedRecord[] | null;
  unreadable: number;
}

export const useHistory = create<SavedReads>(() => ({ records: null, unreadable: 0 }));

export async function loadHistory(): Promise<void> {
  useHistory.setState(await readHistory());
}

export async function readHistory(): Promise<SavedReads> {
  const tables = await Promise.all(TOOLS.map((tool) => storage.load<SavedRecord>(TABLES[tool])));
  return {
    records: tables.flatMap(({ rows }) => rows).sort(newestFirst),
    unreadable: tables.reduce((count, { unreadable }) => count + unreadable, 0),
  };
}

export async function saveRecord(record: SavedRecord): Promise<void> {
  await changeRecord(record.kind, record.id, () => record);
}

/** Stores what `change` makes of the record as it now stands in storage. Undefined deletes it. */
export async function changeRecord<T extends Tool>(
  tool: T,
  id: string,
  change: (stored: RecordOf<T> | undefined) => RecordOf<T> | undefined,
): Promise<void> {
  const isIt = (record: SavedRecord): boolean => record.id === id;
  const page = await storage.rewrite(RECORD_TABLES[tool], id, (rows) => {
    const changed = change(rows.find(isIt));
    return changed ? withRow(rows, changed) : withoutRow(rows, id);
  });

  const { records } = useHistory.getState();
  if (!records) return;
  const saved = page.find(isIt);
  const listed = withoutRow(records, id);
  if (saved) {
    const older = listed.findIndex((record) => newestFirst(saved, record) <= 0);
    listed.splice(older === -1 ? listed.length : older, 0, saved);
  }
  useHistory.setState({ records: listed });
}

/** The id and dates for a save: an update keeps its place in History. */
export function stamp(
  id: string,
  previous?: SavedRecord | null,
): Pick<SavedRecord, 'id' | 'createdAt' | 'updatedAt'> {
  const now = new Date().toISOString();
  return { id, createdAt: previous?.createdAt ?? now, updatedAt: now };
}

function newestFirst(a: SavedRecord, b: SavedRecord): number {
  if (a.createdAt === b.createdAt) return 0;
  return a.createdAt > b.createdAt ? -1 : 1;
}
