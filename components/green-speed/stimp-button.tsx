import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { setTodayStimp, useTodayStimp } from '@/lib/data/today-stimp';

import { StimpSheet } from './stimp-sheet';

interface StimpButtonProps {
  /** A reopened record's stimp. With null, the button sets today's, which new shots share. */
  own: number | null;
  change: (patch: { stimp: number }) => void;
}

/** Green speed changes once a round, so it waits behind a button in the header. */
export function StimpButton({ own, change }: StimpButtonProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const todayStimp = useTodayStimp();
  const stimp = own ?? todayStimp;

  return (
    <>
      <Button
        look="compact"
        icon="chevron-down"
        label={`Stimp ${stimp}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <StimpSheet
          stimp={stimp}
          onStore={own === null ? setTodayStimp : async (value) => change({ stimp: value })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
