import { create } from 'zustand';

import type { Table } from './pages';
import { TOOLS, type RecordOf, type SavedRecord, type Tool } from './records';
import { withoutRow, withRow } from './repository';
import { storage } from './storage';
import { TABLES, type Unreadable } from './tables';
import { WriteError } from './write-error';

const RECORD_TABLES: { [T in Tool]: Table<RecordOf<T>> } = TABLES;

interface RecordStore {
  byId: ReadonlyMap<string, SavedRecord>;
  /** Launch does not wait for records: until History opens, only those saved since are here. */
  isLoaded: boolean;
  unreadable: Unreadable;
}

/** The one copy of each record in memory. */
export const useRecords = create<RecordStore>(() => ({
  byId: new Map(),
  isLoaded: false,
  unreadable: {},
}));

export function findRecord<T extends Tool>(tool: T, id: string | null): RecordOf<T> | undefined {
  const record = useRecords.getState().byId.get(id ?? '');
  return record?.kind === tool ? (record as RecordOf<T>) : undefined;
}

export async function loadRecords(): Promise<void> {
  const tables = await Promise.all(TOOLS.map((tool) => storage.load<SavedRecord>(TABLES[tool])));
  useRecords.setState({
    byId: new Map(tables.flatMap(({ rows }) => rows.map((record) => [record.id, record]))),
    isLoaded: true,
    unreadable: Object.fromEntries(TOOLS.map((tool, i) => [tool, tables[i]?.unreadable])),
  });
}

export function saveRecord(record: SavedRecord): Promise<void> {
  return changeRecord(record.kind, record.id, () => record);
}

/** Merges into the stored row. A record that has been deleted stays deleted. */
export function updateRecord<T extends Tool>(
  tool: T,
  id: string,
  changes: Partial<RecordOf<T>>,
): Promise<void> {
  return changeRecord(tool, id, (stored) => {
    if (!stored) throw new WriteError('deleted');
    return { ...stored, ...changes, updatedAt: new Date().toISOString() };
  });
}

export function deleteRecord({ kind, id }: SavedRecord): Promise<void> {
  return changeRecord(kind, id, () => undefined);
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
  cacheRecord(id, page.find(isIt));
}

export function cacheRecord(id: string, record: SavedRecord | undefined): void {
  const byId = new Map(useRecords.getState().byId);
  if (record) byId.set(id, record);
  else byId.delete(id);
  useRecords.setState({ byId });
}

export function newestFirst(records: Iterable<SavedRecord>): SavedRecord[] {
  return [...records].sort(
    (a, b) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt),
  );
}
