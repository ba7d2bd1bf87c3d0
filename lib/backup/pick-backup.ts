import { getDocumentAsync } from 'expo-document-picker';

import { BackupError } from './backup-error';
import { openPickedFile, PICKS_A_COPY, releasePickedFile } from './files';
import { MAX_BACKUP_BYTES } from './format';
import { parseBackup, type Backup } from './parse-backup';

/** The backup that the golfer chooses, or null if they choose none. */
export async function pickBackup(): Promise<Backup | null> {
  // Any type, since mail may have renamed the file.
  const { assets } = await getDocumentAsync({
    type: '*/*',
    base64: false,
    copyToCacheDirectory: PICKS_A_COPY,
  });
  const asset = assets?.[0];
  if (!asset) return null;

  try {
    const file = openPickedFile(asset);
    if (file.size > MAX_BACKUP_BYTES) throw new BackupError('too_large');
    return parseBackup(await file.text());
  } finally {
    releasePickedFile(asset);
  }
}
