import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import type { Tool } from '@/lib/data/records';

import { useSaveSheet } from './save-sheet';
import type { ShotProps } from './tool-page';

/** Save, or Update where the shot has a record, and the sheet that asks for a note. */
export function SaveButton<T extends Tool, Values>({ shot }: ShotProps<T, Values>): ReactElement {
  const { outcome, record, isReopened, changes } = shot;
  const { sheet, openSheet } = useSaveSheet(shot);
  const isSaved = record !== null && !isReopened && Object.keys(changes).length === 0;
  const action = record ? 'Update' : 'Save';

  return (
    <>
      <Button
        label={isSaved ? 'Saved' : action}
        icon={isSaved ? 'check' : undefined}
        disabled={isSaved || !outcome.value}
        onPress={openSheet}
      />
      {sheet}
    </>
  );
}
