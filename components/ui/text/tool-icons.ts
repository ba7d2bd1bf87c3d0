import type { Tool } from '@/lib/data/records';

import type { IconName } from './icon';

export const TOOL_ICONS: Record<Tool, IconName> = {
  putt: 'disc',
  chip: 'corner-right-down',
  approach: 'flag',
  caddy: 'message-circle',
};
