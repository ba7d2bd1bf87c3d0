import { useState, type ReactElement } from 'react';

import { AskButton } from '@/components/caddy/ask-button';
import { CaddyFields } from '@/components/caddy/caddy-fields';
import { ConsultPage } from '@/components/caddy/consult-page';
import { ConsultPrompt } from '@/components/caddy/consult-prompt';
import { SHOT_NUMBERS_HEIGHT, ShotNumbers } from '@/components/caddy/shot-numbers';
import { useAsking } from '@/components/caddy/use-asking';
import { useSaveSheet } from '@/components/shot/save-sheet';
import { ToolPage } from '@/components/shot/tool-page';
import { Button } from '@/components/ui/buttons/button';
import { NoAnswer } from '@/components/ui/feedback/no-answer';
import { Covered } from '@/components/ui/layout/covered';
import { NOT_ASKED } from '@/lib/data/schemas/ai-consult';
import { CADDY_FORM } from '@/lib/forms/caddy-form';
import { useShot } from '@/lib/shot/use-shot';
import { useStableCallback } from '@/lib/use-stable-callback';

const LOSES_ANSWER = 'The saved answer was given for the shot as it was. Updating drops it.';

export function CaddyScreen(): ReactElement {
  const shot = useShot(CADDY_FORM);
  const { values, record, isChanged, change, send } = shot;
  const { value: consult, problem } = shot.outcome;
  const asking = useAsking(shot);
  const { sheet, openSheet } = useSaveSheet(
    shot,
    isChanged && record?.setup !== null ? LOSES_ANSWER : undefined,
  );
  const isInvalid = !consult;
  const isAnswered = consult?.status === 'answered';
  const isSaved = record !== null && !shot.isReopened;
  const action = record ? 'Update' : 'Save';

  // The rulebook stands in front of one reply only: another shot or another question ends that.
  const reply = `${shot.resetCount}/${record?.attemptId}`;
  const [rulebookOver, setRulebookOver] = useState<string | null>(null);
  const show = useStableCallback((page: 'rulebook' | 'answer') => {
    setRulebookOver(page === 'rulebook' ? reply : null);
    send({ type: 'show', showsResult: true });
  });

  const resultPage =
    shot.showsResult && consult ? (
      <ConsultPage
        consult={rulebookOver === reply ? { ...consult, ...NOT_ASKED } : consult}
        shot={shot}
        asking={asking}
      />
    ) : null;

  return (
    <>
      <Covered by={resultPage}>
        <ToolPage
          shot={shot}
          title="AI Caddy"
          accessory={
            <Button look="compact" label="New shot" onPress={() => send({ type: 'next' })} />
          }
          pinned={
            consult ? (
              <ShotNumbers shot={consult} bagClub={consult.bagClub} />
            ) : (
              <NoAnswer problem={problem} height={SHOT_NUMBERS_HEIGHT} />
            )
          }
          problem={asking.problem}
          actions={
            <>
              <Button
                look="secondary"
                label={isSaved ? 'Saved' : action}
                disabled={isInvalid || isSaved}
                onPress={record ? openSheet : asking.save}
              />
              <Button
                look="secondary"
                label="Rulebook"
                disabled={isInvalid}
                onPress={() => show('rulebook')}
              />
              {isAnswered ? (
                <Button label="Answer" spokenLabel="Show answer" onPress={() => show('answer')} />
              ) : (
                <AskButton label="Ask" isNarrow disabled={isInvalid} onPress={asking.ask} />
              )}
            </>
          }
        >
          <CaddyFields values={values} change={change} />
        </ToolPage>
      </Covered>
      <ConsultPrompt asking={asking} />
      {sheet}
    </>
  );
}
