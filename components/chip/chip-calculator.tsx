import type { ReactElement } from 'react';

import { EditingBar } from '@/components/records/editing-bar';
import { SaveButton } from '@/components/records/save-button';
import { useNextShot } from '@/components/records/use-next-shot';
import { useSaving } from '@/components/records/use-saving';
import { Button } from '@/components/ui/buttons/button';
import { NoAnswer } from '@/components/ui/feedback/no-answer';
import { NumberStrip } from '@/components/ui/fields/number-strip';
import { Stepper } from '@/components/ui/fields/stepper';
import { Page } from '@/components/ui/layout/page';
import { Pair } from '@/components/ui/layout/pair';
import { useProfile } from '@/lib/data/profile';
import type { ChipPlan } from '@/lib/data/records';
import { SLOPE_DIRECTIONS } from '@/lib/format/amounts';
import { CHIP_LABELS, chipValuesOf, evaluateChip, newChipValues } from '@/lib/forms/chip-form';
import { RANGES } from '@/lib/golf/ranges';
import { useLiveForm } from '@/lib/shot/use-live-form';

import { CHIP_ANSWER_HEIGHT, ChipAnswer } from './chip-answer';
import { TechniqueCard } from './technique-card';

export function ChipCalculator({ reopened }: { reopened: ChipPlan | null }): ReactElement {
  const { settings, clubs } = useProfile();
  const { values, isEdited, change } = useLiveForm(() =>
    reopened ? chipValuesOf(reopened) : newChipValues(settings.units),
  );
  const { value: plan, problem } =
    reopened && !isEdited ? { value: reopened, problem: undefined } : evaluateChip(values, clubs);
  const saving = useSaving(plan, reopened);
  const { scroller, nextShot } = useNextShot(reopened, () => {
    change(newChipValues(settings.units));
    saving.startOver();
  });

  return (
    <Page
      title="Chip"
      scroller={scroller}
      pinned={
        plan ? (
          <ChipAnswer plan={plan} />
        ) : (
          <NoAnswer problem={problem} height={CHIP_ANSWER_HEIGHT} />
        )
      }
      actions={
        <>
          <Button look="secondary" label="Next chip" onPress={nextShot} />
          <SaveButton saving={saving} />
        </>
      }
    >
      <EditingBar record={reopened} />
      <Pair>
        <Stepper
          label={CHIP_LABELS.carryYd}
          range={RANGES.chipCarryYd}
          value={values.carryYd}
          onChange={(carryYd) => change({ carryYd })}
        />
        <Stepper
          label={CHIP_LABELS.rollYd}
          range={RANGES.chipRollYd}
          value={values.rollYd}
          onChange={(rollYd) => change({ rollYd })}
        />
      </Pair>
      <NumberStrip
        label={CHIP_LABELS.slopePct}
        range={RANGES.slopePct}
        directions={SLOPE_DIRECTIONS}
        value={values.slopePct}
        onChange={(slopePct) => change({ slopePct })}
      />
      {plan && <TechniqueCard technique={plan.technique} />}
    </Page>
  );
}
