import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FieldProblem } from '@/components/ui/fields/field-problem';
import { Stepper } from '@/components/ui/fields/stepper';
import { useWrite } from '@/components/ui/hooks/use-write';
import { isValid, type Entry } from '@/lib/forms/entry';
import type { Range } from '@/lib/golf/ranges';

interface StoredStepperProps {
  label: string;
  range: Range;
  stored: number;
  onStore: (value: number) => Promise<void>;
}

/** A setting that saves itself: at once by thumb, and on blur when typed. */
export function StoredStepper({ label, range, stored, onStore }: StoredStepperProps): ReactElement {
  const [unsaved, setUnsaved] = useState<Entry | null>(null);
  const { attempt, problem } = useWrite();

  async function store(entry: Entry | null): Promise<void> {
    if (entry === null || !isValid(entry)) return;
    if (await attempt(() => onStore(entry))) setUnsaved((now) => (now === entry ? null : now));
  }

  return (
    <View>
      <Stepper
        label={label}
        range={range}
        value={unsaved ?? stored}
        onChange={(entry, method) => {
          setUnsaved(entry);
          if (method === 'thumb') void store(entry);
        }}
        onBlur={() => store(unsaved)}
      />
      <FieldProblem text={problem} />
    </View>
  );
}
