const MESSAGES = {
  too_large: 'This file is over 20 MB, too large to restore. Nothing was changed.',
  empty: 'This file is empty. Nothing was changed; try another copy.',
  foreign: 'This file is not a Golf Caddy backup. Nothing was changed.',
  damaged: 'This backup is cut short or damaged. Nothing was changed; try another copy.',
  newer: 'This backup is from a newer version of Golf Caddy. Nothing was changed; update the app.',
  not_opened: 'This file could not be opened. Nothing was changed; try again.',
  not_shared: 'The backup could not be made. Check that this phone has free space, then try again.',
};

/** A backup that was not made or not read, with a message for the golfer. */
export class BackupError extends Error {
  constructor(readonly reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
  }

  static from(error: unknown, otherwise: BackupError['reason']): BackupError {
    return error instanceof BackupError ? error : new BackupError(otherwise);
  }
}
