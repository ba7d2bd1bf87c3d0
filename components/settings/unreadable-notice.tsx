import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/ui/feedback/notice';
import { useWrite } from '@/components/ui/hooks/use-write';
import { changeSettings, useProfile } from '@/lib/data/profile';
import type { Unreadable } from '@/lib/data/tables';
import { unreadableReports, unreadableWords } from '@/lib/words/unreadable-words';

/** Names the stored data that this version could not read, until the golfer dismisses it. */
export function UnreadableNotice({ unreadable }: { unreadable: Unreadable }): ReactElement | null {
  const stored = useProfile((profile) => profile.settings.dismissedReports);
  // Kept here too, since the settings may be the very thing that cannot be written.
  const [dismissedNow, setDismissedNow] = useState<string[]>([]);
  const { attempt } = useWrite();
  const dismissed = new Set([...stored, ...dismissedNow]);
  const reports = unreadableReports(unreadable).filter(({ key }) => !dismissed.has(key));
  if (reports.length === 0) return null;

  function dismiss(): void {
    const dismissedReports = [...dismissed, ...reports.map(({ key }) => key)];
    setDismissedNow(dismissedReports);
    void attempt(() => changeSettings({ dismissedReports }));
  }

  return <Notice tone="error" text={unreadableWords(reports)} onDismiss={dismiss} />;
}
