import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { confirmDone } from '@/components/ui/feedback/toast';
import { Sheet } from '@/components/ui/layout/sheet';
import { AppText } from '@/components/ui/text/app-text';
import type { Slope } from '@/lib/golf/plane-roll';
import { tilt } from '@/lib/sensors/tilt';
import type { TiltAccess } from '@/lib/sensors/tilt-sensor';
import { LEVEL_PROBLEMS } from '@/lib/words/level-words';
import { measuredWords } from '@/lib/words/segment-words';

import { LevelSheet } from './level-sheet';

/** Opens the level, which closes by itself once it has a reading. */
export function MeasureButton({ onReading }: { onReading: (slope: Slope) => void }): ReactElement {
  const [access, setAccess] = useState<TiltAccess | null>(null);
  const close = (): void => setAccess(null);
  // A tab out of sight stays mounted, and must not keep the sensor running.
  if (!useIsFocused() && access) close();

  function take(slope: Slope): void {
    close();
    onReading(slope);
    confirmDone(measuredWords(slope));
  }

  return (
    <>
      <Button
        look="compact"
        icon="crosshair"
        label="Measure"
        onPress={() => tilt.request().then(setAccess)}
      />
      {access === 'granted' && <LevelSheet onReading={take} onClose={close} />}
      {access && access !== 'granted' && (
        <Sheet title="Measure" onClose={close} actions={<Button label="Done" onPress={close} />}>
          <AppText>{LEVEL_PROBLEMS[access]}</AppText>
        </Sheet>
      )}
    </>
  );
}
