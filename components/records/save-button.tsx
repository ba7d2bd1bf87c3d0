import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { TextField } from '@/components/ui/fields/text-field';
import { Sheet } from '@/components/ui/layout/sheet';
import { lengthProblem } from '@/lib/forms/entry';
import { LIMITS } from '@/lib/golf/ranges';

import type { Saving } from './use-saving';

/** Save, and the sheet that asks for a note. */
export function SaveButton({ saving }: { saving: Saving }): ReactElement {
  const { canSave, isSaved, isAsking, setAsking } = saving;
  return (
    <>
      <Button
        label={isSaved ? 'Saved' : 'Save'}
        icon={isSaved ? 'check' : undefined}
        disabled={!canSave}
        onPress={() => setAsking(true)}
      />
      {isAsking && <NoteSheet {...saving} />}
    </>
  );
}

function NoteSheet(saving: Saving): ReactElement {
  const { isReopened, isBusy, note, problem, setAsking, setNote, save } = saving;
  const isBlocked = isBusy || lengthProblem(note, LIMITS.noteLength) !== undefined;
  const close = (): void => setAsking(false);

  return (
    <Sheet
      title={isReopened ? 'Update in History' : 'Save to History'}
      problem={problem}
      onClose={close}
      actions={
        <>
          <Button look="secondary" label="Cancel" onPress={close} />
          <Button
            label="Save"
            disabled={isBlocked}
            onPress={() => save(isReopened ? 'update' : 'new')}
          />
        </>
      }
    >
      <TextField
        label="Note"
        placeholder="Optional: the hole, or how it finished"
        multiline
        limit={LIMITS.noteLength}
        value={note}
        onChangeText={setNote}
      />
      {isReopened && !isBlocked && (
        <Button look="link" icon="copy" label="Keep both instead" onPress={() => save('new')} />
      )}
    </Sheet>
  );
}
