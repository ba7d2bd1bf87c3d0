import type { ReactElement } from 'react';

import { EditingBar } from '@/components/records/editing-bar';
import { SaveButton } from '@/components/records/save-button';
import { StimpButton } from '@/components/records/stimp-button';
import { useNextShot } from '@/components/records/use-next-shot';
import { useSaving } from '@/components/records/use-saving';
import { useStimp } from '@/components/records/use-stimp';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { Pair } from '@/components/ui/pair';
import { Stepper } from '@/components/ui/stepper';
import { useGoTo } from '@/components/ui/use-go-to';
import { useSteady } from '@/components/ui/use-steady';
import { handToCaddy } from '@/lib/data/open-shots';
import { useProfile } from '@/lib/data/profile';
import type { ApproachPlan } from '@/lib/data/records';
import {
  APPROACH_LABELS,
  approachValuesOf,
  evaluateApproach,
  newApproachValues,
} from '@/lib/forms/approach-form';
import { useLiveForm } from '@/lib/forms/use-live-form';
import { RANGES } from '@/lib/golf/ranges';
import { ELEVATION_DIRECTIONS, SLOPE_DIRECTIONS } from '@/lib/words/amounts';

import { ApproachAnswer } from './approach-answer';

export function ApproachPlanner({ reopened }: { reopened: ApproachPlan | null }): ReactElement {
  const { settings, clubs } = useProfile();
  const { values, isEdited, change } = useLiveForm(() =>
    reopened ? approachValuesOf(reopened) : newApproachValues(settings.units),
  );
  const { stimp, setStimp } = useStimp(values.stimp, change, reopened !== null);
  const outcome =
    reopened && !isEdited ? { value: reopened } : evaluateApproach({ ...values, stimp }, clubs);
  const saving = useSaving(outcome.value, reopened);
  const { scroller, nextShot } = useNextShot(reopened, () => {
    change(newApproachValues(settings.units));
    saving.startOver();
  });
  const goTo = useGoTo();

  const askTheCaddy = useSteady(() => {
    if (!outcome.value) return;
    handToCaddy({ distanceYd: outcome.value.pinYd, elevationYd: outcome.value.elevationYd });
    goTo('Caddy');
  });

  return (
    <Page
      title="Approach"
      scroller={scroller}
      accessory={<StimpButton stimp={stimp} setStimp={setStimp} />}
      pinned={<ApproachAnswer outcome={outcome} onMovePin={change} />}
      actions={
        <>
          <Button look="secondary" label="Next shot" onPress={nextShot} />
          <SaveButton saving={saving} />
        </>
      }
    >
      <EditingBar record={reopened} />
      <Pair>
        <Stepper
          label={APPROACH_LABELS.frontYd}
          range={RANGES.frontYd}
          value={values.frontYd}
          onChange={(frontYd) => change({ frontYd })}
        />
        <Stepper
          label={APPROACH_LABELS.pinYd}
          range={RANGES.pinYd}
          value={values.pinYd}
          onChange={(pinYd) => change({ pinYd })}
        />
      </Pair>
      <Pair>
        <Stepper
          label={APPROACH_LABELS.elevationYd}
          range={RANGES.elevationYd}
          directions={ELEVATION_DIRECTIONS}
          value={values.elevationYd}
          onChange={(elevationYd) => change({ elevationYd })}
        />
        <Stepper
          label={APPROACH_LABELS.slopePct}
          range={RANGES.slopePct}
          directions={SLOPE_DIRECTIONS}
          value={values.slopePct}
          onChange={(slopePct) => change({ slopePct })}
        />
      </Pair>
      {outcome.value && (
        <Button
          look="link"
          icon="message-circle"
          label="Wind or a bad lie? Ask the AI caddy"
          onPress={askTheCaddy}
        />
      )}
    </Page>
  );
}
