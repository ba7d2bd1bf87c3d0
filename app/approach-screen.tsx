import type { ReactElement } from 'react';

import { ApproachAnswer } from '@/components/approach/approach-answer';
import { ApproachFields } from '@/components/approach/approach-fields';
import { StimpButton } from '@/components/green-speed/stimp-button';
import { SaveButton } from '@/components/shot/save-button';
import { ToolPage } from '@/components/shot/tool-page';
import { Button } from '@/components/ui/buttons/button';
import { useNavigate } from '@/components/ui/hooks/use-navigate';
import { APPROACH_FORM } from '@/lib/forms/approach-form';
import { CADDY_FORM, fromApproach } from '@/lib/forms/caddy-form';
import type { GreenDistances } from '@/lib/golf/approach';
import { handOver } from '@/lib/shot/requests';
import { useShot } from '@/lib/shot/use-shot';
import { useStableCallback } from '@/lib/use-stable-callback';

export function ApproachScreen(): ReactElement {
  const shot = useShot(APPROACH_FORM);
  const { values, outcome, change, send } = shot;
  const hasPlan = outcome.value !== undefined;
  const navigate = useNavigate();

  const movePin = (distances: GreenDistances): void =>
    change(({ isSet }) => ({ ...distances, isSet: { ...isSet, pinYd: true } }));

  const askTheCaddy = useStableCallback(() => {
    if (!outcome.value) return;
    handOver(CADDY_FORM, fromApproach(outcome.value, values.stimp));
    navigate('Caddy');
  });

  return (
    <ToolPage
      shot={shot}
      title="Approach"
      accessory={<StimpButton own={values.stimp} change={change} />}
      pinned={<ApproachAnswer outcome={outcome} onMovePin={movePin} />}
      actions={
        <>
          <Button look="secondary" label="Next shot" onPress={() => send({ type: 'next' })} />
          <SaveButton shot={shot} />
        </>
      }
    >
      <ApproachFields values={values} change={change}>
        {hasPlan && (
          <Button
            look="link"
            icon="message-circle"
            label="Wind or a bad lie? Ask the AI caddy"
            onPress={askTheCaddy}
          />
        )}
      </ApproachFields>
    </ToolPage>
  );
}
