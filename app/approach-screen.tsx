import type { ReactElement } from 'react';

import { ApproachAnswer } from '@/components/approach/approach-answer';
import { StimpButton } from '@/components/green-speed/stimp-button';
import { SaveButton } from '@/components/shot/save-button';
import { ToolPage } from '@/components/shot/tool-page';
import { Button } from '@/components/ui/buttons/button';
import { Stepper } from '@/components/ui/fields/stepper';
import { useNavigate } from '@/components/ui/hooks/use-navigate';
import { Pair } from '@/components/ui/layout/pair';
import { ELEVATION_DIRECTIONS, SLOPE_DIRECTIONS } from '@/lib/format/amounts';
import { APPROACH_FORM, APPROACH_LABELS } from '@/lib/forms/approach-form';
import { CADDY_FORM } from '@/lib/forms/caddy-form';
import { RANGES } from '@/lib/golf/ranges';
import { handOver } from '@/lib/shot/requests';
import { useShot } from '@/lib/shot/use-shot';
import { useStableCallback } from '@/lib/use-stable-callback';

export function ApproachScreen(): ReactElement {
  const shot = useShot(APPROACH_FORM);
  const { values, outcome, change, send } = shot;
  const navigate = useNavigate();

  const askTheCaddy = useStableCallback(() => {
    if (!outcome.value) return;
    handOver(CADDY_FORM, {
      distanceYd: outcome.value.pinYd,
      elevationYd: outcome.value.elevationYd,
    });
    navigate('Caddy');
  });

  return (
    <ToolPage
      shot={shot}
      title="Approach"
      accessory={<StimpButton own={values.stimp} change={change} />}
      pinned={<ApproachAnswer outcome={outcome} onMovePin={change} />}
      actions={
        <>
          <Button look="secondary" label="Next shot" onPress={() => send({ type: 'next' })} />
          <SaveButton shot={shot} />
        </>
      }
    >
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
    </ToolPage>
  );
}
