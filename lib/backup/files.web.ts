import type { DocumentPickerAsset } from 'expo-document-picker';

import { BackupError } from './backup-error';
import { BACKUP_MIME_TYPE } from './format';

export const PICKS_A_COPY = false;

let downloadUrl = '';

export async function shareFile(name: string, text: string): Promise<void> {
  // A browser may read the file only once the golfer agrees, so each stays until the next.
  deleteSharedFiles();
  downloadUrl = URL.createObjectURL(new Blob([text], { type: BACKUP_MIME_TYPE }));
  Object.assign(document.createElement('a'), { href: downloadUrl, download: name }).click();
}

export function deleteSharedFiles(): void {
  URL.revokeObjectURL(downloadUrl);
}

export function openPickedFile({ file }: DocumentPickerAsset): Pick<Blob, 'size' | 'text'> {
  if (!file) throw new BackupError('not_opened');
  return file;
}

export function releasePickedFile({ uri }: DocumentPickerAsset): void {
  URL.revokeObjectURL(uri);
}
