import type { ReactElement } from 'react';

import { EditingBar } from '@/components/records/editing-bar';
import { useNextShot } from '@/components/records/use-next-shot';
import { Button } from '@/components/ui/buttons/button';
import { NoAnswer } from '@/components/ui/feedback/no-answer';
import { Covered } from '@/components/ui/layout/covered';
import { Page } from '@/components/ui/layout/page';
import { questionOf } from '@/lib/caddy/contract';
import type { HandedShot } from '@/lib/data/open-shots';
import { useProfile } from '@/lib/data/profile';
import type { AiConsult } from '@/lib/data/records';
import {
  bagClubFor,
  evaluateQuestion,
  newCaddyValues,
  type CaddyValues,
} from '@/lib/forms/caddy-form';
import { useLiveForm } from '@/lib/shot/use-live-form';

import { AskButton } from './ask-button';
import { CaddyFields } from './caddy-fields';
import { ConsultPage } from './consult-page';
import { ConsultPrompt } from './consult-prompt';
import { SHOT_NUMBERS_HEIGHT, ShotNumbers } from './shot-numbers';
import { useConsulting } from './use-consulting';

interface AiCaddyProps {
  reopened: AiConsult | null;
  handed?: HandedShot;
}

export function AiCaddy({ reopened, handed }: AiCaddyProps): ReactElement {
  const { settings, clubs } = useProfile();
  const { values, change } = useLiveForm<CaddyValues>(() =>
    reopened ? questionOf(reopened) : { ...newCaddyValues(settings.units), ...handed },
  );
  const { value: question, problem } = evaluateQuestion(values);
  const consulting = useConsulting(question, reopened);
  const { record, current, outcome, isReopened, isBusy, request } = consulting;
  const isBlocked = !question || isBusy;
  const { scroller, nextShot } = useNextShot(reopened, () => {
    change(newCaddyValues(settings.units));
    consulting.startOver();
  });

  const numbers = question ? (
    <ShotNumbers
      shot={question}
      bagClub={isReopened && current ? current.bagClub : bagClubFor(question, clubs)}
    />
  ) : (
    <NoAnswer problem={problem} height={SHOT_NUMBERS_HEIGHT} />
  );

  const outcomePage = outcome && (
    <ConsultPage consult={outcome} consulting={consulting} onNewShot={nextShot} />
  );

  return (
    <>
      <Covered by={outcomePage}>
        <Page
          title="AI Caddy"
          accessory={<Button look="compact" label="New shot" onPress={nextShot} />}
          pinned={numbers}
          problem={consulting.problem}
          scroller={scroller}
          actions={
            <>
              <Button
                look="secondary"
                label="Save"
                disabled={isBlocked}
                onPress={() => request('save')}
              />
              {current?.status === 'answered' ? (
                <Button label="Show answer" onPress={consulting.showOutcome} />
              ) : (
                <AskButton label="Ask" disabled={isBlocked} onPress={() => request('ask')} />
              )}
            </>
          }
        >
          <EditingBar record={isReopened ? record : null} />
          <CaddyFields values={values} change={change} />
        </Page>
      </Covered>
      <ConsultPrompt consulting={consulting} />
    </>
  );
}
