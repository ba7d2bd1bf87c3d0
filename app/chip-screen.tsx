import type { ReactElement } from 'react';

import { ChipCalculator } from '@/components/chip/chip-calculator';
import { useOpenShots } from '@/lib/data/open-shots';

export function ChipScreen(): ReactElement {
  const { opening, ...shot } = useOpenShots((shots) => shots.chip);
  return <ChipCalculator key={opening} {...shot} />;
}
