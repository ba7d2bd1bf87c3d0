import type { ReactElement } from 'react';

import { AiCaddy } from '@/components/caddy/ai-caddy';
import { useOpenShots } from '@/lib/data/open-shots';

export function CaddyScreen(): ReactElement {
  const { opening, ...shot } = useOpenShots((shots) => shots.caddy);
  return <AiCaddy key={opening} {...shot} />;
}
