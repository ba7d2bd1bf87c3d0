import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { confirmDone } from '@/components/ui/feedback/toast';
import { useStableCallback } from '@/components/ui/hooks/use-stable-callback';
import { useWrite } from '@/components/ui/hooks/use-write';
import { saveRecord, stamp, useHistory } from '@/lib/data/history';
import { reopenRecord } from '@/lib/data/open-shots';
import type { NotedRecord, Unsaved } from '@/lib/data/records';

export interface Saving {
  canSave: boolean;
  isSaved: boolean;
  isReopened: boolean;
  isAsking: boolean;
  isBusy: boolean;
  note: string;
  problem: string | undefined;
  setAsking: (isAsking: boolean) => void;
  setNote: (note: string) => void;
  save: (as: 'new' | 'update') => void;
  /** Forgets the note and the last save, for a shot that has nothing to do with the one before. */
  startOver: () => void;
}

/**
 * The Save flow of a calculator. Only a record reopened from History is ever updated: after a new
 * shot is saved, changing the inputs starts another.
 */
export function useSaving(
  shot: Unsaved<NotedRecord> | undefined,
  reopened: NotedRecord | null,
): Saving {
  const { attempt, isBusy, problem, forgetProblem } = useWrite();
  const [isAsking, setAsking] = useState(false);
  const [note, setNote] = useState(reopened?.note ?? '');
  // Chosen before the tap, so a double tap or a retry writes one record.
  const [newId, setNewId] = useState(() => randomUUID());
  const [lastSaved, setLastSaved] = useState<{ id: string; shot: string } | null>(null);
  const isDeleted = useHistory(
    ({ records }) => !!lastSaved && !!records && !records.some(({ id }) => id === lastSaved.id),
  );

  function startOver(): void {
    setLastSaved(null);
    setNewId(randomUUID());
    setNote('');
    setAsking(false);
    forgetProblem();
  }

  const save = useStableCallback(async (as: 'new' | 'update') => {
    if (!shot) return;
    const previous = as === 'update' ? reopened : null;
    const record = { ...shot, ...stamp(previous?.id ?? newId, previous), note };
    if (!(await attempt(() => saveRecord(record)))) return;

    confirmDone(previous ? 'Updated in History' : 'Saved to History');
    if (reopened) return reopenRecord(record);
    startOver();
    setLastSaved({ id: record.id, shot: JSON.stringify(shot) });
  });

  const isSaved = lastSaved !== null && !isDeleted && lastSaved.shot === JSON.stringify(shot);
  return {
    canSave: shot !== undefined && !isSaved,
    isSaved,
    isReopened: reopened !== null,
    isAsking,
    isBusy,
    note,
    problem,
    setAsking,
    setNote,
    save,
    startOver,
  };
}
