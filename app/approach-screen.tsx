import type { ReactElement } from 'react';

import { ApproachPlanner } from '@/components/approach/approach-planner';
import { useOpenShots } from '@/lib/data/open-shots';

export function ApproachScreen(): ReactElement {
  const { opening, ...shot } = useOpenShots((shots) => shots.approach);
  return <ApproachPlanner key={opening} {...shot} />;
}
