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

/** Each screen's address on the web. The server answers questions at /caddy. */
export const SCREEN_PATHS: Record<keyof Routes, string> = {
  Home: '',
  Putt: 'putt',
  Chip: 'chip',
  Approach: 'approach',
  Caddy: 'ai-caddy',
  History: 'history',
  Settings: 'settings',
  Calibration: 'calibration',
};
