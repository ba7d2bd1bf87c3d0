import { useState, type ReactElement } from 'react';

import { StimpButton } from '@/components/green-speed/stimp-button';
import { useStimp } from '@/components/green-speed/use-stimp';
import { EditingBar } from '@/components/records/editing-bar';
import { SaveButton } from '@/components/records/save-button';
import { useNextShot } from '@/components/records/use-next-shot';
import { useSaving } from '@/components/records/use-saving';
import { Button } from '@/components/ui/buttons/button';
import { useBackAction } from '@/components/ui/hooks/use-back-action';
import { useWrite } from '@/components/ui/hooks/use-write';
import { Covered } from '@/components/ui/layout/covered';
import { Page } from '@/components/ui/layout/page';
import { changeSettings, useProfile } from '@/lib/data/profile';
import type { PuttReading } from '@/lib/data/records';
import {
  evaluatePutt,
  newPuttValues,
  puttValuesOf,
  savedPutt,
  type PuttValues,
} from '@/lib/forms/putt-form';
import { useLiveForm } from '@/lib/shot/use-live-form';

import { FullRead } from './full-read';
import { PuttFields } from './putt-fields';
import { PuttGlance } from './putt-glance';

export function PuttCalculator({ reopened }: { reopened: PuttReading | null }): ReactElement {
  const { settings, putter } = useProfile();
  const { values, isEdited, change } = useLiveForm(() =>
    reopened ? puttValuesOf(reopened) : newPuttValues(settings.breakEntry),
  );
  const { stimp, setStimp } = useStimp(values.stimp, change, reopened !== null);
  const asSaved = isEdited ? null : reopened;
  const { reading, foundBreaks } = asSaved
    ? savedPutt(asSaved)
    : evaluatePutt({ ...values, stimp }, settings, putter);
  const saving = useSaving(reading.value, reopened);
  const { attempt, problem } = useWrite();

  const [wantsFullRead, setWantsFullRead] = useState(reopened !== null);
  const fullRead = wantsFullRead ? reading.value : undefined;
  const adjust = (): void => setWantsFullRead(false);
  useBackAction(fullRead && !reopened ? adjust : null);

  const { scroller, nextShot } = useNextShot(reopened, () => {
    change(newPuttValues(settings.breakEntry));
    saving.startOver();
    adjust();
  });

  function chooseBreakEntry(breakEntry: PuttValues['breakEntry']): void {
    change({ breakEntry });
    void attempt(() => changeSettings({ breakEntry }));
  }

  const nextPutt = <Button look="secondary" label="Next putt" onPress={nextShot} />;

  const readPage = fullRead && (
    <Page
      title="Your read"
      accessory={<Button look="compact" icon="sliders" label="Adjust" onPress={adjust} />}
      actions={
        <>
          {nextPutt}
          <SaveButton saving={saving} />
        </>
      }
    >
      <EditingBar record={reopened} />
      <FullRead putt={fullRead} />
    </Page>
  );

  return (
    <Covered by={readPage}>
      <Page
        title="Putt"
        accessory={<StimpButton stimp={stimp} setStimp={setStimp} />}
        pinned={<PuttGlance reading={reading} />}
        problem={problem}
        scroller={scroller}
        actions={
          <>
            {nextPutt}
            <Button
              label="Calculate"
              disabled={!reading.value}
              onPress={() => setWantsFullRead(true)}
            />
          </>
        }
      >
        <EditingBar record={reopened} />
        <PuttFields
          values={values}
          stimp={stimp}
          stepLengthFt={(asSaved ?? settings).stepLengthFt}
          foundBreaks={foundBreaks}
          change={change}
          onBreakEntry={chooseBreakEntry}
        />
      </Page>
    </Covered>
  );
}
