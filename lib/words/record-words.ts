import { format } from 'date-fns/format';

import type { AiConsult, SavedRecord, Tool } from '@/lib/data/records';
import { amount, dotted } from '@/lib/format/amounts';
import type { Units } from '@/lib/golf/units';

import { approachHeadline } from './approach-words';
import { shotSummary } from './caddy-words';
import { TECHNIQUE_CARDS } from './chip-words';
import { aimHeadline } from './putt-words';

export const TOOL_NAMES: Record<Tool, string> = {
  putt: 'Putt',
  chip: 'Chip',
  approach: 'Approach',
  caddy: 'AI Caddy',
};

const CONSULT_STATUS: Record<AiConsult['status'], string> = {
  draft: 'Draft',
  pending: 'Waiting for the caddy',
  answered: 'Answered',
  failed: 'Failed',
};

export interface RecordSummary {
  result: string;
  shot: string;
  note: string;
}

export function summarizeRecord(record: SavedRecord, units: Units): RecordSummary {
  const yards = (value: number): string => amount(value, 'yards', units);
  switch (record.kind) {
    case 'putt':
      return {
        result: aimHeadline(record, units),
        shot: dotted(
          amount(record.measuredFt, 'feet', units),
          `plays ${amount(record.adjustedFt, 'feet', units)}`,
          `stimp ${record.stimp}`,
        ),
        note: record.note,
      };
    case 'chip':
      return {
        result: dotted(record.club, TECHNIQUE_CARDS[record.technique].name),
        shot: dotted(`carry ${yards(record.carryYd)}`, `roll ${yards(record.rollYd)}`),
        note: record.note,
      };
    case 'approach':
      return {
        result: dotted(approachHeadline(record, units), record.outOfRange && 'Out of range'),
        shot: dotted(`pin ${yards(record.pinYd)}`, `land it at ${yards(record.landAtYd)}`),
        note: record.note,
      };
    case 'caddy':
      return {
        result: dotted(CONSULT_STATUS[record.status], record.bagClub?.name),
        shot: shotSummary(record, units),
        note: record.notes,
      };
  }
}

export function savedOn({ createdAt }: SavedRecord): string {
  return format(createdAt, 'MMM d, yyyy, h:mm a');
}
