import * as v from 'valibot';

import {
  decodePage,
  encodePage,
  KEY_PREFIX,
  pageKey,
  tablePrefix,
  type StoredPage,
  type Table,
} from './pages';
import { WriteError } from './write-error';

/** Under 1 MB at three bytes a character. Android cannot read back a value much over 2 MB. */
const MAX_PAGE_LENGTH = 330_000;

export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Runs `work` while no other copy of the app can write. */
export type WriteLock = <T>(work: () => Promise<T>) => Promise<T>;

export interface Loaded<Row> {
  rows: Row[];
  /** How many rows and keys could not be read. They stay in the store untouched. */
  unreadable: number;
}

/** Tables over a key-value store. Calls run one at a time, in the order they were made. */
export class Repository {
  private queue: Promise<unknown> = Promise.resolve();
  private erasures = 0;

  constructor(
    private readonly store: KeyValueStore,
    private readonly lock: WriteLock,
  ) {}

  /** Never rejects. */
  load<Row>(table: Table<Row>): Promise<Loaded<Row>> {
    return this.enqueue(async () => {
      const keys = await this.keysUnder(tablePrefix(table)).catch(() => null);
      if (!keys) return { rows: [], unreadable: 1 };

      const pages = await Promise.all(
        keys.map((key) =>
          this.store.getItem(key).then(
            (text) => decodePage(table, text),
            () => null,
          ),
        ),
      );
      return {
        rows: pages.flatMap((page) => page?.rows ?? []),
        unreadable: pages.reduce((count, page) => count + (page?.unreadable.length ?? 1), 0),
      };
    });
  }

  /**
   * Re-reads the page that holds `id`, and stores what `change` makes of its rows in one write.
   * Resolves with those rows once they are stored, and otherwise rejects with a WriteError.
   */
  rewrite<Row>(table: Table<Row>, id: string, change: (rows: Row[]) => Row[]): Promise<Row[]> {
    const erasuresAtCall = this.erasures;
    return this.write(async () => {
      const { key, page, length } = await this.openPage(table, id);
      if (this.erasures !== erasuresAtCall) throw new WriteError('erased');

      const rows = change(page.rows);
      // Only what can be read back is ever written.
      for (const row of rows) if (!page.rows.includes(row)) v.parse(table.schema, row);
      const text = encodePage({ rows, unreadable: page.unreadable });
      if (text.length > Math.max(MAX_PAGE_LENGTH, length)) throw new WriteError('full');

      if (rows.length + page.unreadable.length === 0) await this.store.removeItem(key);
      else await this.store.setItem(key, text);
      return rows;
    });
  }

  /** Removes every key, and cancels the writes still waiting. */
  erase(): Promise<void> {
    this.erasures++;
    return this.write(async () => this.store.multiRemove(await this.keysUnder(KEY_PREFIX)));
  }

  /** A page that cannot be decoded is left as it is, and its rows continue under `key+`. */
  private async openPage<Row>(
    table: Table<Row>,
    id: string,
  ): Promise<{ key: string; page: StoredPage<Row>; length: number }> {
    for (let key = pageKey(table, id); ; key += '+') {
      const text = await this.store.getItem(key);
      const page = decodePage(table, text);
      if (page) return { key, page, length: text?.length ?? 0 };
    }
  }

  private async keysUnder(prefix: string): Promise<string[]> {
    return (await this.store.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private write<T>(work: () => Promise<T>): Promise<T> {
    return this.enqueue(() => this.lock(work)).catch((error: unknown) => {
      throw WriteError.from(error);
    });
  }

  private enqueue<T>(work: () => Promise<T>): Promise<T> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => undefined);
    return result;
  }
}

/** The rows with `row` in place of the one that has its id, or else added at the end. */
export function withRow<Row extends { id: string }>(rows: readonly Row[], row: Row): Row[] {
  return rows.some(({ id }) => id === row.id)
    ? rows.map((each) => (each.id === row.id ? row : each))
    : [...rows, row];
}

export function withoutRow<Row extends { id: string }>(rows: readonly Row[], id: string): Row[] {
  return rows.filter((row) => row.id !== id);
}
