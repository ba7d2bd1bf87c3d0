import type { ReactElement } from 'react';

import { Button } from './button';
import { Sheet } from './sheet';
import { confirmDone } from './toast';
import { Type } from './type';
import { useWrite } from './use-write';

interface DeleteSheetProps {
  title: string;
  detail: string;
  onDelete: () => Promise<void>;
  onClose: () => void;
}

export function DeleteSheet({ title, detail, onDelete, onClose }: DeleteSheetProps): ReactElement {
  const { attempt, isBusy, problem } = useWrite();

  async function confirm(): Promise<void> {
    if (!(await attempt(onDelete))) return;
    confirmDone('Deleted');
    onClose();
  }

  return (
    <Sheet
      title={title}
      problem={problem}
      onClose={onClose}
      actions={
        <>
          <Button look="secondary" label="Cancel" onPress={onClose} />
          <Button look="danger" label="Delete" disabled={isBusy} onPress={confirm} />
        </>
      }
    >
      <Type>{detail}</Type>
    </Sheet>
  );
}
