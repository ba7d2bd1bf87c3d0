const MESSAGES = {
  full: 'Storage is full. Delete some saved reads in History, then try again.',
  failed: 'This phone’s storage did not take the change. Nothing was lost; try again.',
  erased: 'All data was deleted before this could be saved.',
  deleted: 'This record has been deleted, so there is nothing to update.',
  bag_full: 'Your bag is full. Delete a club to add another.',
};

/** A change that was not stored, with a message for the golfer. */
export class WriteError extends Error {
  constructor(readonly reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
  }

  static from(error: unknown): WriteError {
    if (error instanceof WriteError) return error;
    // Android says "database or disk is full", iOS "out of space", and browsers "quota".
    return new WriteError(/full|space|quota/i.test(String(error)) ? 'full' : 'failed');
  }
}
