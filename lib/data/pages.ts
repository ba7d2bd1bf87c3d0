import * as v from 'valibot';

import { parseJsonAs } from '@/lib/json';

export const KEY_PREFIX = 'golf-caddy/';
const FORMAT = 1;

const pageSchema = v.object({ format: v.literal(FORMAT), rows: v.array(v.unknown()) });

export interface Table<Row> {
  name: string;
  schema: v.GenericSchema<unknown, Row>;
  /** How many keys the rows are spread over. */
  pages: number;
}

export interface StoredPage<Row> {
  rows: Row[];
  /** Rows that failed validation, exactly as they were found. */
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
  const page: StoredPage<Row> = { rows: [], unreadable: [] };
  if (text === null) return page;
  const stored = parseJsonAs(pageSchema, text);
  if (!stored) return null;

  for (const row of stored.rows) {
    const result = v.safeParse(table.schema, row);
    if (result.success) page.rows.push(result.output);
    else page.unreadable.push(row);
  }
  return page;
}

export function encodePage({ rows, unreadable }: StoredPage<unknown>): string {
  return JSON.stringify({ format: FORMAT, rows: [...rows, ...unreadable] });
}
