import type { ReactElement } from 'react';

import { Figure } from '@/components/ui/text/figure';
import { useUnits } from '@/lib/data/profile';
import { amountParts } from '@/lib/format/amounts';
import type { Read } from '@/lib/golf/slope-read';

/** How long the putt plays. The two reads work that out differently, so each has its own name. */
export function PaceFigure({
  paceFt,
  adjustedFt,
}: Pick<Read, 'paceFt' | 'adjustedFt'>): ReactElement {
  const parts = amountParts(paceFt ?? adjustedFt, 'feet', useUnits());
  return <Figure label={paceFt === null ? 'Adjusted' : 'Pace'} {...parts} />;
}
