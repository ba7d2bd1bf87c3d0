import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Pair } from '@/components/ui/pair';
import { Section } from '@/components/ui/section';
import { Stepper } from '@/components/ui/stepper';
import { confirmDone } from '@/components/ui/toast';
import { Type } from '@/components/ui/type';
import { useWrite } from '@/components/ui/use-write';
import { savePutter, useProfile } from '@/lib/data/profile';
import { resolveEntries } from '@/lib/forms/entry';
import { PUTTER_LABELS, putterValues } from '@/lib/forms/calibration-forms';
import { useLiveForm } from '@/lib/forms/use-live-form';
import { RANGES } from '@/lib/golf/ranges';

export function PutterSection(): ReactElement {
  const { putter, settings } = useProfile();
  const { values, isEdited, change } = useLiveForm(() => putterValues(putter, settings));
  const { attempt, problem } = useWrite();
  const { value: reference } = resolveEntries(PUTTER_LABELS, values);
  const isSaved = putter !== null && !isEdited;

  async function save(): Promise<void> {
    if (reference && (await attempt(() => savePutter(reference)))) confirmDone('Putter saved');
  }

  return (
    <Section title="Putter">
      <Type variant="small">
        On a flat green, hit a few putts with the same backstroke and measure how far they roll.
        {putter ? '' : ' Nothing is used until you save.'}
      </Type>
      <Pair>
        <Stepper
          label={PUTTER_LABELS.backstrokeIn}
          range={RANGES.backstrokeIn}
          value={values.backstrokeIn}
          onChange={(backstrokeIn) => change({ backstrokeIn })}
        />
        <Stepper
          label={PUTTER_LABELS.rollFt}
          range={RANGES.rollFt}
          value={values.rollFt}
          onChange={(rollFt) => change({ rollFt })}
        />
      </Pair>
      <Stepper
        label={PUTTER_LABELS.stimp}
        range={RANGES.stimp}
        value={values.stimp}
        onChange={(stimp) => change({ stimp })}
      />
      <Notice tone="error" text={problem} />
      <Button
        label={isSaved ? 'Putter saved' : 'Save putter'}
        icon={isSaved ? 'check' : undefined}
        disabled={!reference || isSaved}
        onPress={save}
      />
    </Section>
  );
}
