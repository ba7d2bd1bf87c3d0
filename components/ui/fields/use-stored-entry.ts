import { useState } from 'react';

import { useWrite } from '@/components/ui/hooks/use-write';
import { isValid, type Entry } from '@/lib/forms/entry';

import type { EntryMethod, NumberFieldProps } from './use-number-field';

interface StoredEntry extends Pick<NumberFieldProps, 'value' | 'onChange'> {
  /** Why the last write failed. */
  problem: string | undefined;
}

/**
 * A number that is stored as soon as it is set, without waiting for a blur that may never come.
 * Rejected text puts back the value from before the typing, so "95" does not leave a 9.
 */
export function useStoredEntry(
  stored: number,
  onStore: (value: number) => Promise<void>,
): StoredEntry {
  const [unstored, setUnstored] = useState<Entry | null>(null);
  const { attempt, problem } = useWrite();
  const value = unstored ?? stored;

  async function onChange(entry: Entry, _: EntryMethod, lastGood = stored): Promise<void> {
    if (!isValid(entry) && (!isValid(value) || value === lastGood)) return setUnstored(entry);
    setUnstored(entry);
    const isStored = await attempt(() => onStore(isValid(entry) ? entry : lastGood));
    if (isStored && isValid(entry)) setUnstored((now) => (now === entry ? null : now));
  }

  return { value, onChange, problem };
}
