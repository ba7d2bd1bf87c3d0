import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { ListItem } from '@/components/ui/buttons/list-item';
import { Sheet } from '@/components/ui/layout/sheet';
import { AppText } from '@/components/ui/text/app-text';
import { BackupError } from '@/lib/backup/backup-error';
import { createBackup } from '@/lib/backup/create-backup';
import { shareFile } from '@/lib/backup/files';
import type { Backup } from '@/lib/backup/parse-backup';
import { pickBackup } from '@/lib/backup/pick-backup';

import { RestoreSheet } from './restore-sheet';

const INCOMPLETE = {
  title: 'Some data is left out',
  message: 'Part of what is stored on this phone could not be read. The file holds all the rest.',
};

export function BackupRows(): ReactElement {
  const [picked, setPicked] = useState<Backup | null>(null);
  const [problem, setProblem] = useState<typeof INCOMPLETE | null>(null);
  const [isBackingUp, setBackingUp] = useState(false);
  const dismiss = (): void => setProblem(null);

  // Nothing says "Backed up", because a share sheet does not tell whether the file was kept.
  async function backUp(): Promise<void> {
    if (isBackingUp) return;
    setBackingUp(true);
    try {
      const { name, text, isComplete } = await createBackup();
      await shareFile(name, text);
      if (!isComplete) setProblem(INCOMPLETE);
    } catch (error) {
      const { message } = BackupError.from(error, 'not_shared');
      setProblem({ title: 'Could not back up', message });
    }
    setBackingUp(false);
  }

  async function pick(): Promise<void> {
    try {
      setPicked(await pickBackup());
    } catch (error) {
      const { message } = BackupError.from(error, 'not_opened');
      setProblem({ title: 'Could not restore', message });
    }
  }

  return (
    <>
      <ListItem
        title="Back up"
        detail={isBackingUp ? 'Making the file…' : 'Save all your data as one file'}
        onPress={backUp}
      />
      <ListItem
        title="Restore"
        detail="Add what is in a backup file to this phone"
        onPress={pick}
      />
      {picked && <RestoreSheet backup={picked} onClose={() => setPicked(null)} />}
      {problem && (
        <Sheet
          title={problem.title}
          onClose={dismiss}
          actions={<Button label="OK" onPress={dismiss} />}
        >
          <AppText>{problem.message}</AppText>
        </Sheet>
      )}
    </>
  );
}
