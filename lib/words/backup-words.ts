import type { Backup } from '@/lib/backup/parse-backup';
import { TOOLS, type Tool } from '@/lib/data/records';

import { joinList } from './join-list';

const RECORD_NOUNS: Record<Tool, [one: string, many: string]> = {
  putt: ['putt', 'putts'],
  chip: ['chip', 'chips'],
  approach: ['approach', 'approaches'],
  caddy: ['caddy question', 'caddy questions'],
};

export function describeRecords({ records }: Backup): string {
  const counts = TOOLS.map((tool) =>
    counted(records.filter(({ kind }) => kind === tool).length, ...RECORD_NOUNS[tool]),
  );
  return joinList(counts.filter((count) => count !== undefined)) || 'No saved reads';
}

/** Empty if the file has no settings, putter or clubs. */
export function describeProfile({ settings, putter, clubs }: Backup): string {
  const parts = [
    settings && 'settings',
    putter && 'putter',
    counted(clubs.length, 'club', 'clubs'),
  ];
  return joinList(parts.filter((part) => part !== undefined));
}

export function describeUnreadable({ unreadable }: Backup): string | undefined {
  const entries = counted(unreadable, 'entry', 'entries');
  return entries && `${entries} in this file cannot be read, and will be left out.`;
}

function counted(count: number, one: string, many: string): string | undefined {
  return count === 0 ? undefined : `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;
}
