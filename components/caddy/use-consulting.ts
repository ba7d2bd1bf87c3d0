import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { confirmDone } from '@/components/ui/feedback/toast';
import { useWrite } from '@/components/ui/hooks/use-write';
import { isSameQuestion, type Question } from '@/lib/caddy/contract';
import { caddyService } from '@/lib/caddy/service';
import { askCaddy, cancelAsk, draftConsult, saveConsult, useConsults } from '@/lib/data/consults';
import { reopenRecord } from '@/lib/data/open-shots';
import { changeSettings, useProfile } from '@/lib/data/profile';
import type { AiConsult } from '@/lib/data/records';
import { bagClubFor } from '@/lib/forms/caddy-form';

type Action = 'ask' | 'save';

export interface Consulting {
  /** The record that the form belongs to, once it has been asked or saved. */
  record: AiConsult | null;
  /** That record, only while the form still holds the very shot that it is for. */
  current: AiConsult | null;
  /** The current record, while what came of asking it is to be shown. */
  outcome: AiConsult | null;
  isReopened: boolean;
  isBusy: boolean;
  problem: string | undefined;
  prompt: 'disclosure' | 'changed' | null;
  request: (action: Action) => void;
  acceptDisclosure: () => Promise<void>;
  settleAnswer: (answer: 'keep' | 'replace') => void;
  dismiss: () => void;
  showOutcome: () => void;
  backToForm: () => void;
  /** Lets go of the record, for a shot that has nothing to do with the one before. */
  startOver: () => void;
}

/** Ties the AI caddy's form to its record, through asking, saving and retrying. */
export function useConsulting(
  question: Question | undefined,
  reopened: AiConsult | null,
): Consulting {
  const { settings, clubs } = useProfile();
  const { attempt, isBusy, problem, forgetProblem } = useWrite();
  const [id, setId] = useState(() => reopened?.id ?? randomUUID());
  const [wantsOutcome, setWantsOutcome] = useState(true);
  const [waiting, setWaiting] = useState<{ prompt: Consulting['prompt']; action: Action } | null>(
    null,
  );

  const isReopened = reopened?.id === id;
  const record = useConsults((consults) => consults[id]) ?? (isReopened ? reopened : null);
  const current = record && question && isSameQuestion(record, question) ? record : null;
  const holdsOldAnswer = record?.status === 'answered' && !current;

  async function perform(action: Action, answer: 'keep' | 'replace'): Promise<void> {
    setWaiting(null);
    if (!question) return;
    const previous = holdsOldAnswer && answer === 'keep' ? null : record;
    const targetId = previous === record ? id : randomUUID();
    const consult =
      current ?? draftConsult(targetId, question, bagClubFor(question, clubs), previous);
    setId(targetId);

    if (action === 'ask') {
      setWantsOutcome(true);
      await attempt(() => askCaddy(consult, caddyService));
    } else if (await attempt(() => saveConsult(consult))) {
      confirmDone(consult.status === 'draft' ? 'Saved as a draft' : 'Saved to History');
      if (consult.status === 'draft') reopenRecord(consult);
    }
  }

  // An answer is never lost without a question: a new shot leaves it be, and a reopened one asks.
  function proceed(action: Action): void {
    if (holdsOldAnswer && isReopened) setWaiting({ prompt: 'changed', action });
    else void perform(action, 'keep');
  }

  return {
    record,
    current,
    outcome: wantsOutcome && current?.status !== 'draft' ? current : null,
    isReopened,
    isBusy,
    problem,
    prompt: waiting?.prompt ?? null,
    request(action) {
      if (action === 'ask' && !settings.aiDisclosureAccepted)
        setWaiting({ prompt: 'disclosure', action });
      else proceed(action);
    },
    async acceptDisclosure() {
      if (await attempt(() => changeSettings({ aiDisclosureAccepted: true }))) proceed('ask');
    },
    settleAnswer: (answer) => void perform(waiting?.action ?? 'save', answer),
    dismiss: () => setWaiting(null),
    showOutcome: () => setWantsOutcome(true),
    backToForm() {
      cancelAsk(id);
      setWantsOutcome(false);
    },
    startOver() {
      setId(randomUUID());
      forgetProblem();
    },
  };
}
