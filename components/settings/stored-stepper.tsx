import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldProblem } from '@/components/ui/fields/field-problem';
import { Stepper } from '@/components/ui/fields/stepper';
import { useStoredEntry } from '@/components/ui/fields/use-stored-entry';
import type { Range } from '@/lib/golf/ranges';

interface StoredStepperProps {
  label: string;
  range: Range;
  stored: number;
  onStore: (value: number) => Promise<void>;
}

/** A setting that saves itself. */
export function StoredStepper({ label, range, stored, onStore }: StoredStepperProps): ReactElement {
  const { problem, ...field } = useStoredEntry(stored, onStore);
  return (
    <View>
      <Stepper label={label} range={range} {...field} />
      <FieldProblem text={problem} />
    </View>
  );
}
