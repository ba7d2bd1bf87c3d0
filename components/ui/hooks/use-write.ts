import { useState } from 'react';

import { WriteError } from '@/lib/data/write-error';

interface Write {
  /** Resolves with whether the write went through. */
  attempt: (write: () => Promise<void>) => Promise<boolean>;
  isBusy: boolean;
  /** Why the last write failed. */
  problem: string | undefined;
  forgetProblem: () => void;
}

export function useWrite(): Write {
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function attempt(write: () => Promise<void>): Promise<boolean> {
    setBusy(true);
    setProblem(undefined);
    const failure = await write().then(() => null, WriteError.from);
    setBusy(false);
    setProblem(failure?.message);
    return failure === null;
  }

  return { attempt, isBusy, problem, forgetProblem: () => setProblem(undefined) };
}
