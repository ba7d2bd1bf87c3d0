import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { NumberStrip } from '@/components/ui/fields/number-strip';
import { Sheet } from '@/components/ui/layout/sheet';
import { AppText } from '@/components/ui/text/app-text';
import { isValid } from '@/lib/forms/entry';
import { RANGES } from '@/lib/golf/ranges';

import type { StimpControl } from './use-stimp';

/** Green speed changes once a round, so it waits behind a button in the header. */
export function StimpButton({ stimp, setStimp }: StimpControl): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  return (
    <>
      <Button
        look="compact"
        icon={isValid(stimp) ? 'chevron-down' : 'alert-circle'}
        label={isValid(stimp) ? `Stimp ${stimp}` : 'Check stimp'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Green speed"
          onClose={close}
          actions={<Button label="Done" disabled={!isValid(stimp)} onPress={close} />}
        >
          <AppText variant="small">About 8 is slow, 10 is medium and 12 is fast.</AppText>
          <NumberStrip label="Stimp" range={RANGES.stimp} value={stimp} onChange={setStimp} />
        </Sheet>
      )}
    </>
  );
}
