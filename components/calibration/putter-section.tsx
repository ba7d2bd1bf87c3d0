import { useState, type ReactElement } from 'react';

import { GreenSpeedNote } from '@/components/green-speed/green-speed-note';
import { Button } from '@/components/ui/buttons/button';
import { Notice } from '@/components/ui/feedback/notice';
import { confirmDone } from '@/components/ui/feedback/toast';
import { Stepper } from '@/components/ui/fields/stepper';
import { useWrite } from '@/components/ui/hooks/use-write';
import { Pair } from '@/components/ui/layout/pair';
import { Section } from '@/components/ui/layout/section';
import { AppText } from '@/components/ui/text/app-text';
import { savePutter, useProfile } from '@/lib/data/profile';
import { setTodayStimp, useStimpSetToday } from '@/lib/data/today-stimp';
import { resolveEntries } from '@/lib/forms/entry';
import { PUTTER_LABELS, putterValues, type PutterValues } from '@/lib/forms/putter-form';
import { RANGES } from '@/lib/golf/ranges';

export function PutterSection(): ReactElement {
  const { putter, settings } = useProfile();
  const [edits, setEdits] = useState<Partial<PutterValues> | null>(null);
  const stimpSetToday = useStimpSetToday();
  const start = putterValues(putter, settings.units, stimpSetToday ?? settings.defaultStimp);
  const values = { ...start, ...edits };
  // A new stroke or roll was measured on today's green, whichever the saved one was.
  const change = (patch: Partial<PutterValues>): void =>
    setEdits({ stimp: stimpSetToday ?? start.stimp, ...edits, ...patch });
  const { attempt, problem } = useWrite();
  const { value: reference } = resolveEntries(PUTTER_LABELS, values);
  const isSaved = putter !== null && edits === null;

  async function save(): Promise<void> {
    if (!reference) return;
    const write = (): Promise<void> =>
      setTodayStimp(reference.stimp).then(() => savePutter(reference));
    if (await attempt(write)) confirmDone('Putter saved');
  }

  return (
    <Section title="Putter">
      <AppText variant="small">
        On a flat green, hit a few putts with the same backstroke and measure how far they roll.
        {putter ? '' : ' Nothing is used until you save.'}
      </AppText>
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
      <GreenSpeedNote stimp={values.stimp} />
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
