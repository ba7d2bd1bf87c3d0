import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { NumberStrip } from '@/components/ui/fields/number-strip';
import { useStoredEntry } from '@/components/ui/fields/use-stored-entry';
import { Sheet } from '@/components/ui/layout/sheet';
import { AppText } from '@/components/ui/text/app-text';
import { isValid } from '@/lib/forms/entry';
import { RANGES } from '@/lib/golf/ranges';

interface StimpSheetProps {
  stimp: number;
  onStore: (stimp: number) => Promise<void>;
  onClose: () => void;
}

export function StimpSheet({ stimp, onStore, onClose }: StimpSheetProps): ReactElement {
  const { problem, ...field } = useStoredEntry(stimp, onStore);
  return (
    <Sheet
      title="Green speed"
      problem={problem}
      onClose={onClose}
      actions={<Button label="Done" disabled={!isValid(field.value)} onPress={onClose} />}
    >
      <AppText variant="small">About 8 is slow, 10 is medium and 12 is fast.</AppText>
      <NumberStrip label="Stimp" range={RANGES.stimp} {...field} />
    </Sheet>
  );
}
