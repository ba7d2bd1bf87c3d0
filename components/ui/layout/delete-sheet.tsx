import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { confirmDone } from '@/components/ui/feedback/toast';
import { useWrite } from '@/components/ui/hooks/use-write';
import { AppText } from '@/components/ui/text/app-text';

import { Sheet } from './sheet';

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
      <AppText>{detail}</AppText>
    </Sheet>
  );
}
