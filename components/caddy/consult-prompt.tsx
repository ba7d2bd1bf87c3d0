import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { Sheet } from '@/components/ui/layout/sheet';
import { AppText } from '@/components/ui/text/app-text';

import { Disclosure } from './disclosure';
import type { Asking } from './use-asking';

/** What the golfer must settle before a question is sent. */
export function ConsultPrompt({ asking }: { asking: Asking }): ReactElement | null {
  const { prompt, problem, dismiss, acceptDisclosure, askChanged } = asking;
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
            <Button label="Accept and ask" onPress={acceptDisclosure} />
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
          <Button look="secondary" label="Update" onPress={() => askChanged({ keepBoth: false })} />
          <Button label="Keep both" onPress={() => askChanged({ keepBoth: true })} />
        </>
      }
    >
      <AppText>
        Update the saved record, and lose any answer that it holds, or keep it and ask about this
        shot as a new one?
      </AppText>
    </Sheet>
  );
}
