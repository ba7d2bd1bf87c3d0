import type { ReactElement } from 'react';

import { PuttCalculator } from '@/components/putt/putt-calculator';
import { useOpenShots } from '@/lib/data/open-shots';

export function PuttScreen(): ReactElement {
  const { opening, ...shot } = useOpenShots((shots) => shots.putt);
  return <PuttCalculator key={opening} {...shot} />;
}
