export const TOOL_ROUTES = {
  putt: 'Putt',
  chip: 'Chip',
  approach: 'Approach',
  caddy: 'Caddy',
} as const;

type ToolRoute = (typeof TOOL_ROUTES)[keyof typeof TOOL_ROUTES];

export type Routes = Record<ToolRoute | 'Home' | 'History' | 'Settings', undefined> & {
  Calibration: { clubsFirst: boolean } | undefined;
};
