import { useState } from 'react';

import { confirmDone } from '@/components/ui/feedback/toast';
import { useWrite } from '@/components/ui/hooks/use-write';
import { caddyService } from '@/lib/caddy/service';
import { askCaddy, saveReply } from '@/lib/data/consults';
import { changeSettings, useProfile } from '@/lib/data/profile';
import type { CaddyValues } from '@/lib/forms/caddy-form';
import type { OpenShot } from '@/lib/shot/use-shot';
import { useStableCallback } from '@/lib/use-stable-callback';

export type CaddyShot = OpenShot<'caddy', CaddyValues>;

export interface Asking {
  /** What the golfer must settle before the question is sent. */
  prompt: 'disclosure' | 'changed' | null;
  /** Why the question or its answer could not be stored. */
  problem: string | undefined;
  ask: () => void;
  acceptDisclosure: () => void;
  /** Asks about a reopened shot that has been changed. */
  askChanged: (options: { keepBoth: boolean }) => void;
  dismiss: () => void;
  /** Stores a new draft, or an answer that storage refused. */
  save: () => void;
}

/** What the caddy adds to the shot lifecycle: consent, and asking. */
export function useAsking(shot: CaddyShot): Asking {
  const hasConsent = useProfile((profile) => profile.settings.aiDisclosureAccepted);
  const { attempt, problem } = useWrite(shot.resetCount);
  const [prompt, setPrompt] = useState<Asking['prompt']>(null);

  function saveAndAsk(options?: { keepBoth: boolean }): void {
    setPrompt(null);
    void attempt(async () => {
      const id = await shot.save(options);
      await askCaddy(id, caddyService, () => shot.send({ type: 'show', showsResult: true }));
    });
  }
  const askWithConsent = (): void => (shot.isChanged ? setPrompt('changed') : saveAndAsk());

  return {
    prompt,
    problem,
    ask: useStableCallback(() => (hasConsent ? askWithConsent() : setPrompt('disclosure'))),
    async acceptDisclosure() {
      if (await attempt(() => changeSettings({ aiDisclosureAccepted: true }))) askWithConsent();
    },
    askChanged: saveAndAsk,
    dismiss: () => setPrompt(null),
    save: useStableCallback(async () => {
      const { record } = shot;
      if (await attempt(() => (record ? saveReply(record) : shot.save())))
        confirmDone(record ? 'Saved to History' : 'Saved as a draft');
    }),
  };
}
