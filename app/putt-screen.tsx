import type { ReactElement } from 'react';

import { StimpButton } from '@/components/green-speed/stimp-button';
import { FullRead } from '@/components/putt/full-read';
import { PuttFields } from '@/components/putt/putt-fields';
import { PuttGlance } from '@/components/putt/putt-glance';
import { SaveButton } from '@/components/shot/save-button';
import { ToolPage } from '@/components/shot/tool-page';
import { Button } from '@/components/ui/buttons/button';
import { useBackAction } from '@/components/ui/hooks/use-back-action';
import { useWrite } from '@/components/ui/hooks/use-write';
import { Covered } from '@/components/ui/layout/covered';
import { changeSettings, useProfile } from '@/lib/data/profile';
import { useTodayStimp } from '@/lib/data/today-stimp';
import { switchToBreak, switchToSlope } from '@/lib/forms/putt-edits';
import { PUTT_FORM, type PuttValues } from '@/lib/forms/putt-form';
import { useShot } from '@/lib/shot/use-shot';
import { useStableCallback } from '@/lib/use-stable-callback';

export function PuttScreen(): ReactElement {
  const settings = useProfile((profile) => profile.settings);
  const shot = useShot(PUTT_FORM);
  const { values, outcome: reading, change, send } = shot;
  const todayStimp = useTodayStimp();
  const stimp = values.stimp ?? todayStimp;
  const { attempt, problem } = useWrite();

  const fullRead = shot.showsResult ? reading.value : undefined;
  const adjust = (): void => send({ type: 'show', showsResult: false });
  useBackAction(fullRead && !shot.isReopened ? adjust : null);

  const chooseBreakEntry = useStableCallback((breakEntry: PuttValues['breakEntry']) => {
    change((now) =>
      breakEntry === 'slope'
        ? switchToSlope(now)
        : switchToBreak(now, reading.value, settings.units),
    );
    void attempt(() => changeSettings({ breakEntry }));
  });

  const nextPutt = (
    <Button look="secondary" label="Next putt" onPress={() => send({ type: 'next' })} />
  );

  const readPage = fullRead && (
    <ToolPage
      shot={shot}
      title="Your read"
      accessory={<Button look="compact" icon="sliders" label="Adjust" onPress={adjust} />}
      actions={
        <>
          {nextPutt}
          <SaveButton shot={shot} />
        </>
      }
    >
      <FullRead putt={fullRead} />
    </ToolPage>
  );

  return (
    <Covered by={readPage}>
      <ToolPage
        shot={shot}
        title="Putt"
        accessory={<StimpButton own={values.stimp} change={change} />}
        pinned={
          <PuttGlance
            reading={reading}
            selected={values.segments.length > 1 ? values.selected : undefined}
          />
        }
        problem={problem}
        actions={
          <>
            {nextPutt}
            <Button
              label="Calculate"
              disabled={!reading.value}
              onPress={() => send({ type: 'show', showsResult: true })}
            />
          </>
        }
      >
        <PuttFields
          values={values}
          stimp={stimp}
          stepLengthFt={(reading.value ?? settings).stepLengthFt}
          change={change}
          onBreakEntry={chooseBreakEntry}
        />
      </ToolPage>
    </Covered>
  );
}
