import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { LiveAnswer } from '@/components/ui/feedback/live-answer';
import { NoAnswer } from '@/components/ui/feedback/no-answer';
import { Notice } from '@/components/ui/feedback/notice';
import { StepsStrip } from '@/components/ui/fields/steps-strip';
import { useWrite } from '@/components/ui/hooks/use-write';
import { AppText } from '@/components/ui/text/app-text';
import { useProfile } from '@/lib/data/profile';
import { amount } from '@/lib/format/amounts';
import { evaluateRolls, referenceRolls, ROLL_LABELS } from '@/lib/forms/green-speed-form';
import type { PutterReference } from '@/lib/golf/putt';

import { GreenSpeedNote } from './green-speed-note';

const ANSWER_HEIGHT = 59;

interface SpeedFinderProps {
  putter: PutterReference;
  onStore: (stimp: number) => Promise<void>;
  onDone: () => void;
}

/** Finds a green's stimp from two putts, with no Stimpmeter. */
export function SpeedFinder({ putter, onStore, onDone }: SpeedFinderProps): ReactElement {
  const { stepLengthFt, units } = useProfile((profile) => profile.settings);
  const [rolls, setRolls] = useState(() => referenceRolls(putter, stepLengthFt));
  const found = evaluateRolls(rolls, putter, stepLengthFt);
  const stimp = found.value;
  const { attempt, problem } = useWrite();

  async function accept(): Promise<void> {
    if (stimp && (await attempt(() => onStore(stimp)))) onDone();
  }

  return (
    <>
      <AppText>
        {`Hit your ${amount(putter.backstrokeIn, 'inches', units)} stroke, then hit it back along the same line. Pace off both rolls.`}
      </AppText>
      {found.value === undefined ? (
        <NoAnswer problem={found.problem} height={ANSWER_HEIGHT} />
      ) : (
        <LiveAnswer spoken={`Stimp ${found.value}`}>
          <AppText variant="answer">{`Stimp ${found.value}`}</AppText>
          <GreenSpeedNote stimp={found.value} />
        </LiveAnswer>
      )}
      {(['outSteps', 'backSteps'] as const).map((roll) => (
        <StepsStrip
          key={roll}
          label={ROLL_LABELS[roll]}
          stepLengthFt={stepLengthFt}
          value={rolls[roll]}
          onChange={(steps) => setRolls((now) => ({ ...now, [roll]: steps }))}
        />
      ))}
      <AppText variant="small">
        {`Relative to the stimp ${putter.stimp} green you calibrated on.`}
      </AppText>
      <Notice tone="error" text={problem} />
      <Button
        label={stimp ? `Use stimp ${stimp}` : 'Use stimp'}
        disabled={!stimp}
        onPress={accept}
      />
    </>
  );
}
