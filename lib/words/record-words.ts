import { format } from 'date-fns/format';

import type { SavedRecord, Tool } from '@/lib/data/records';
import type { Units } from '@/lib/golf/units';

import { summarizeApproach } from './approach-words';
import { summarizeConsult } from './caddy-words';
import { summarizeChip } from './chip-words';
import { summarizePutt } from './putt-words';

export const TOOL_NAMES: Record<Tool, string> = {
  putt: 'Putt',
  chip: 'Chip',
  approach: 'Approach',
  caddy: 'AI Caddy',
};

/** A record as a row of History. */
export function summarizeRecord(
  record: SavedRecord,
  units: Units,
): { result: string; shot: string } {
  switch (record.kind) {
    case 'putt':
      return summarizePutt(record, units);
    case 'chip':
      return summarizeChip(record, units);
    case 'approach':
      return summarizeApproach(record, units);
    case 'caddy':
      return summarizeConsult(record, units);
  }
}

export function savedOn({ createdAt }: SavedRecord): string {
  return format(createdAt, 'MMM d, yyyy, h:mm\u00A0a');
}
