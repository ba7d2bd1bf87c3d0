import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { Notice } from '@/components/ui/feedback/notice';
import { confirmDone } from '@/components/ui/feedback/toast';
import { TextField } from '@/components/ui/fields/text-field';
import { useWrite } from '@/components/ui/hooks/use-write';
import { Sheet } from '@/components/ui/layout/sheet';
import type { Tool } from '@/lib/data/records';
import { lengthProblem } from '@/lib/forms/entry';
import { LIMITS } from '@/lib/golf/ranges';
import type { OpenShot } from '@/lib/shot/use-shot';
import { useStableCallback } from '@/lib/use-stable-callback';

import type { ShotProps } from './tool-page';

/** The sheet that saves a shot with its note. It closes if the tool moves to another shot. */
export function useSaveSheet<T extends Tool, Values>(
  shot: OpenShot<T, Values>,
  /** What the golfer should know before they update the record. */
  warning?: string,
): { sheet: ReactNode; openSheet: () => void } {
  const [openFor, setOpenFor] = useState<number | null>(null);
  return {
    sheet: openFor === shot.resetCount && (
      <SaveSheet shot={shot} warning={warning} onClose={() => setOpenFor(null)} />
    ),
    openSheet: useStableCallback(() => setOpenFor(shot.resetCount)),
  };
}

function SaveSheet<T extends Tool, Values>(
  props: ShotProps<T, Values> & { warning: string | undefined; onClose: () => void },
): ReactElement {
  const { shot, warning, onClose } = props;
  const { attempt, isBusy, problem } = useWrite();
  const [{ isUpdate, savedNote }] = useState({
    isUpdate: shot.record !== null,
    savedNote: shot.record?.note ?? '',
  });
  const [note, setNote] = useState(savedNote);
  const isBlocked = isBusy || lengthProblem(note, LIMITS.noteLength) !== undefined;

  async function save(keepBoth: boolean): Promise<void> {
    if (!(await attempt(() => shot.save({ note, keepBoth })))) return;
    confirmDone(isUpdate && !keepBoth ? 'Updated in History' : 'Saved to History');
    onClose();
  }

  return (
    <Sheet
      title={isUpdate ? 'Update in History' : 'Save to History'}
      problem={problem}
      holdsOpen={note !== savedNote}
      onClose={onClose}
      actions={
        <>
          <Button look="secondary" label="Cancel" onPress={onClose} />
          <Button
            label={isUpdate ? 'Update' : 'Save'}
            disabled={isBlocked}
            onPress={() => save(false)}
          />
        </>
      }
    >
      <Notice tone="info" text={warning} />
      <TextField
        label="Note"
        placeholder="Optional: the hole, or how it finished. It stays on this phone."
        multiline
        limit={LIMITS.noteLength}
        value={note}
        onChangeText={setNote}
      />
      {isUpdate && !isBlocked && (
        <Button look="link" icon="copy" label="Keep both instead" onPress={() => save(true)} />
      )}
    </Sheet>
  );
}
