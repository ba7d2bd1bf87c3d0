import type { ReactElement } from 'react';

import { CHIP_ANSWER_HEIGHT, ChipAnswer } from '@/components/chip/chip-answer';
import { MissingClub } from '@/components/chip/missing-club';
import { TechniqueCard } from '@/components/chip/technique-card';
import { SaveButton } from '@/components/shot/save-button';
import { ToolPage } from '@/components/shot/tool-page';
import { Button } from '@/components/ui/buttons/button';
import { NoAnswer } from '@/components/ui/feedback/no-answer';
import { NumberStrip } from '@/components/ui/fields/number-strip';
import { Stepper } from '@/components/ui/fields/stepper';
import { Pair } from '@/components/ui/layout/pair';
import { SLOPE_DIRECTIONS } from '@/lib/format/amounts';
import { CHIP_FORM, CHIP_LABELS } from '@/lib/forms/chip-form';
import { RANGES } from '@/lib/golf/ranges';
import { useShot } from '@/lib/shot/use-shot';

export function ChipScreen(): ReactElement {
  const shot = useShot(CHIP_FORM);
  const { values, change, send } = shot;
  const { value: plan, problem } = shot.outcome;

  return (
    <ToolPage
      shot={shot}
      title="Chip"
      pinned={
        plan ? (
          <ChipAnswer plan={plan} />
        ) : (
          <NoAnswer problem={problem} height={CHIP_ANSWER_HEIGHT} />
        )
      }
      actions={
        <>
          <Button look="secondary" label="Next chip" onPress={() => send({ type: 'next' })} />
          <SaveButton shot={shot} />
        </>
      }
    >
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
      {plan && <MissingClub ratio={plan.ratio} />}
      {plan && <TechniqueCard technique={plan.technique} />}
    </ToolPage>
  );
}
