import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { NumberStrip } from '@/components/ui/fields/number-strip';
import { useStoredEntry } from '@/components/ui/fields/use-stored-entry';
import { Sheet } from '@/components/ui/layout/sheet';
import { useProfile } from '@/lib/data/profile';
import { isValid } from '@/lib/forms/entry';
import { RANGES } from '@/lib/golf/ranges';

import { CalibrateFirst } from './calibrate-first';
import { GreenSpeedNote } from './green-speed-note';
import { SpeedFinder } from './speed-finder';

interface StimpSheetProps {
  stimp: number;
  onStore: (stimp: number) => Promise<void>;
  onClose: () => void;
}

export function StimpSheet({ stimp, onStore, onClose }: StimpSheetProps): ReactElement {
  const { problem, ...field } = useStoredEntry(stimp, onStore);
  const putter = useProfile((profile) => profile.putter);
  const [isFinding, setFinding] = useState(false);

  // One sheet changes its content, because iOS cannot present a modal while another is leaving.
  if (isFinding) {
    return (
      <Sheet title="Today’s speed" actions={null} onClose={onClose}>
        {putter ? (
          <SpeedFinder putter={putter} onStore={onStore} onDone={onClose} />
        ) : (
          <CalibrateFirst onLeave={onClose} />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Green speed"
      problem={problem}
      onClose={onClose}
      actions={
        <>
          <Button look="secondary" label="Find today’s speed" onPress={() => setFinding(true)} />
          <Button label="Done" disabled={!isValid(field.value)} onPress={onClose} />
        </>
      }
    >
      <NumberStrip label="Stimp" range={RANGES.stimp} {...field} />
      <GreenSpeedNote stimp={field.value} />
    </Sheet>
  );
}
