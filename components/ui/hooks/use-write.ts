import { useState } from 'react';

import { WriteError } from '@/lib/data/write-error';

interface Write {
  /** Resolves with whether the write went through. */
  attempt: (write: () => Promise<unknown>) => Promise<boolean>;
  isBusy: boolean;
  /** Why the last write failed. */
  problem: string | undefined;
}

/** Runs writes for a control. A failure is forgotten once `subject`, such as the open shot, changes. */
export function useWrite(subject?: number): Write {
  const [isBusy, setBusy] = useState(false);
  const [failed, setFailed] = useState<{ subject?: number; message: string } | null>(null);

  async function attempt(write: () => Promise<unknown>): Promise<boolean> {
    setBusy(true);
    setFailed(null);
    const failure = await write().then(() => null, WriteError.from);
    setBusy(false);
    setFailed(failure && { subject, message: failure.message });
    return failure === null;
  }

  return { attempt, isBusy, problem: failed?.subject === subject ? failed?.message : undefined };
}
