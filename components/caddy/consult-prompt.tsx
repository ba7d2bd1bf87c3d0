import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { Sheet } from '@/components/ui/layout/sheet';
import { AppText } from '@/components/ui/text/app-text';

import { Disclosure } from './disclosure';
import type { Consulting } from './use-consulting';

/** What the golfer must settle before a question is sent or saved. */
export function ConsultPrompt({ consulting }: { consulting: Consulting }): ReactElement | null {
  const { prompt, isBusy, problem, dismiss, acceptDisclosure, settleAnswer } = consulting;
  if (!prompt) return null;

  if (prompt === 'disclosure') {
    return (
      <Sheet
        title="Before you ask"
        problem={problem}
        onClose={dismiss}
        actions={
          <>
            <Button look="secondary" label="Not now" onPress={dismiss} />
            <Button label="Accept and ask" disabled={isBusy} onPress={acceptDisclosure} />
          </>
        }
      >
        <Disclosure />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="The shot has changed"
      onClose={dismiss}
      actions={
        <>
          <Button look="secondary" label="Replace" onPress={() => settleAnswer('replace')} />
          <Button label="Keep both" onPress={() => settleAnswer('keep')} />
        </>
      }
    >
      <AppText>
        The saved answer was given for the shot as it was. Replace that record and lose its answer,
        or keep it and add this shot as a new one?
      </AppText>
    </Sheet>
  );
}
