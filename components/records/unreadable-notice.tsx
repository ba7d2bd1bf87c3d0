import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/feedback/notice';

/** Reports stored data that this version could not read. */
export function UnreadableNotice({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  const items = count === 1 ? '1 stored item' : `${count} stored items`;
  return (
    <Notice
      tone="error"
      text={`${items} could not be read: damaged, or from a newer version of the app. Nothing has been overwritten.`}
    />
  );
}
