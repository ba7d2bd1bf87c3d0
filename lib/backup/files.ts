import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { BACKUP_MIME_TYPE } from './format';

const SHARED_FOLDER = 'backup';

/** iOS needs a copy of a picked file. Android reads the golfer's own, which must never be deleted. */
export const PICKS_A_COPY = Platform.OS === 'ios';

/** Resolves when the share sheet closes, whether or not the golfer kept the file. */
export async function shareFile(name: string, text: string): Promise<void> {
  // An Android app may read the file after the sheet has closed, so each stays until the next.
  deleteSharedFiles();
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  folder.create();
  const file = new File(folder, name);
  await file.write(text);
  await shareAsync(file.uri, { mimeType: BACKUP_MIME_TYPE, UTI: 'public.json' });
}

export function deleteSharedFiles(): void {
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  if (folder.exists) folder.delete();
}

export function openPickedFile({ uri }: DocumentPickerAsset): Pick<Blob, 'size' | 'text'> {
  return new File(uri);
}

export function releasePickedFile({ uri }: DocumentPickerAsset): void {
  if (PICKS_A_COPY) new File(uri).delete();
}
