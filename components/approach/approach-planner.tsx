import type { ReactElement } from 'react';

import { StimpButton } from '@/components/green-speed/stimp-button';
import { useStimp } from '@/components/green-speed/use-stimp';
import { EditingBar } from '@/components/records/editing-bar';
import { SaveButton } from '@/components/records/save-button';
import { useNextShot } from '@/components/records/use-next-shot';
import { useSaving } from '@/components/records/use-saving';
import { Button } from '@/components/ui/buttons/button';
import { Stepper } from '@/components/ui/fields/stepper';
import { useNavigate } from '@/components/ui/hooks/use-navigate';
import { useStableCallback } from '@/components/ui/hooks/use-stable-callback';
import { Page } from '@/components/ui/layout/page';
import { Pair } from '@/components/ui/layout/pair';
import { handToCaddy } from '@/lib/data/open-shots';
import { useProfile } from '@/lib/data/profile';
import type { ApproachPlan } from '@/lib/data/records';
import { ELEVATION_DIRECTIONS, SLOPE_DIRECTIONS } from '@/lib/format/amounts';
import {
  APPROACH_LABELS,
  approachValuesOf,
  evaluateApproach,
  newApproachValues,
} from '@/lib/forms/approach-form';
import { RANGES } from '@/lib/golf/ranges';
import { useLiveForm } from '@/lib/shot/use-live-form';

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
  const navigate = useNavigate();

  const askTheCaddy = useStableCallback(() => {
    if (!outcome.value) return;
    handToCaddy({ distanceYd: outcome.value.pinYd, elevationYd: outcome.value.elevationYd });
    navigate('Caddy');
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
