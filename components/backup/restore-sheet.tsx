import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/buttons/button';
import { ListItem } from '@/components/ui/buttons/list-item';
import { Notice } from '@/components/ui/feedback/notice';
import { confirmDone } from '@/components/ui/feedback/toast';
import { useWrite } from '@/components/ui/hooks/use-write';
import { Sheet } from '@/components/ui/layout/sheet';
import { AppText } from '@/components/ui/text/app-text';
import type { Backup } from '@/lib/backup/parse-backup';
import { hasOwnProfile, restoreBackup } from '@/lib/backup/restore-backup';
import { describeProfile, describeRecords, describeUnreadable } from '@/lib/words/backup-words';

import { ProgressBar } from './progress-bar';

const STOPPED = 'The restore stopped partway, and all that was here is kept.';

interface RestoreSheetProps {
  backup: Backup;
  onClose: () => void;
}

export function RestoreSheet({ backup, onClose }: RestoreSheetProps): ReactElement | null {
  const [replacesProfile, setReplacesProfile] = useState(() => !hasOwnProfile());
  const [percent, setPercent] = useState(0);
  const [showsProgress, setShowsProgress] = useState(true);
  const { attempt, isBusy, problem } = useWrite();
  const profile = describeProfile(backup);

  async function restore(): Promise<void> {
    setPercent(0);
    const onProgress = (done: number): void =>
      setPercent(Math.floor((100 * done) / backup.records.length));
    if (!(await attempt(() => restoreBackup(backup, { replacesProfile, onProgress })))) return;
    confirmDone('Restored');
    onClose();
  }

  // Closed midway, the restore carries on, and the sheet comes back only if it fails.
  if (isBusy && !showsProgress) return null;
  if (isBusy) {
    return (
      <Sheet title="Restoring" actions={null} onClose={() => setShowsProgress(false)}>
        <ProgressBar label="Restoring" percent={percent} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Restore this backup?"
      problem={problem && `${STOPPED} ${problem}`}
      onClose={onClose}
      actions={
        <>
          <Button look="secondary" label="Cancel" onPress={onClose} />
          <Button label="Restore" onPress={restore} />
        </>
      }
    >
      <View>
        <AppText variant="small">Made {format(backup.createdAt, 'PPp')}</AppText>
        <AppText variant="heading">{describeRecords(backup)}</AppText>
      </View>
      <AppText>Saved reads join your History. Where both have one, the later edit stays.</AppText>
      {profile !== '' && (
        <ListItem
          title={`Use its ${profile}`}
          detail={replacesProfile ? 'They replace this phone’s.' : 'This phone keeps its own.'}
          isOn={replacesProfile}
          onPress={() => setReplacesProfile(!replacesProfile)}
        />
      )}
      <Notice tone="info" text={describeUnreadable(backup)} />
    </Sheet>
  );
}
