import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/text/app-text';
import { isValid, type Entry } from '@/lib/forms/entry';
import { greenSpeedWords } from '@/lib/words/green-words';

export function GreenSpeedNote({ stimp }: { stimp: Entry }): ReactElement | null {
  return isValid(stimp) ? <AppText variant="small">{greenSpeedWords(stimp)}</AppText> : null;
}
