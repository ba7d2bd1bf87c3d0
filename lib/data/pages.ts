import * as v from 'valibot';

import { parseJsonAs } from '@/lib/json';

export const KEY_PREFIX = 'golf-caddy/';
export const FORMAT = 2;

const pageSchema = v.object({ format: v.picklist([1, FORMAT]), rows: v.array(v.unknown()) });
const anyRow = v.record(v.string(), v.unknown());

/** Its name and page count decide where its rows live: changing either changes the format. */
export interface Table<Row> {
  name: string;
  schema: v.GenericSchema<Row>;
  /** How many keys the rows are spread over. */
  pages: number;
  /** Brings a row of format 1, not yet validated, up to format 2. */
  fromFormat1?: (row: Record<string, unknown>) => Record<string, unknown>;
}

export interface StoredPage<Row> {
  rows: Row[];
  /** Rows that failed validation. They are written back with the rest. */
  unreadable: unknown[];
}

export function tablePrefix(table: Table<unknown>): string {
  return `${KEY_PREFIX}${table.name}/`;
}

/** A row's page follows from its id alone, so a save finds it without an index. */
export function pageKey(table: Table<unknown>, id: string): string {
  let hash = 0;
  for (let i = 0; i < id.length; i++) hash = (hash * 31 + id.charCodeAt(i)) % 65521;
  return tablePrefix(table) + String(hash % table.pages);
}

/** Null for a page that is corrupt or in another format. A missing page is an empty one. */
export function decodePage<Row>(table: Table<Row>, text: string | null): StoredPage<Row> | null {
  if (text === null) return { rows: [], unreadable: [] };
  const stored = parseJsonAs(pageSchema, text);
  return stored ? decodeRows(table, stored.format, stored.rows) : null;
}

/** Brings rows that were written in `format` up to date, and sets the invalid ones apart. */
export function decodeRows<Row>(
  table: Table<Row>,
  format: number,
  rows: readonly unknown[],
): StoredPage<Row> {
  const page: StoredPage<Row> = { rows: [], unreadable: [] };
  const migrate = format === 1 ? table.fromFormat1 : undefined;
  for (const found of rows) {
    const row = migrate && v.is(anyRow, found) ? migrate(found) : found;
    // Checked and not parsed, so that a row keeps the fields that this version does not know.
    if (v.is(table.schema, row)) page.rows.push(row);
    else page.unreadable.push(row);
  }
  return page;
}

export function encodePage({ rows, unreadable }: StoredPage<unknown>): string {
  return JSON.stringify({ format: FORMAT, rows: [...rows, ...unreadable] });
}
