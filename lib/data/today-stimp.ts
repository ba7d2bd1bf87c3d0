import { useSyncExternalStore } from 'react';

import { changeSettings, useProfile } from './profile';
import type { Preferences } from './schemas/settings';

const MINUTE_MS = 60_000;
/** Longer than any day's golf, and over by the next morning. */
const LASTS_MS = 12 * 60 * MINUTE_MS;

/** The green speed that new shots share. */
export function useTodayStimp(): number {
  const defaultStimp = useProfile(({ settings }) => settings.defaultStimp);
  return useStimpSetToday() ?? defaultStimp;
}

/** Null where the golfer has set none, or it has lapsed. */
export function useStimpSetToday(): number | null {
  const settings = useProfile((profile) => profile.settings);
  return useSyncExternalStore(everyMinute, () => stimpSetAt(settings, Date.now()));
}

export function setTodayStimp(stimp: number): Promise<void> {
  const { defaultStimp } = useProfile.getState().settings;
  return changeSettings({ todayStimp: { stimp, defaultStimp, setAt: new Date().toISOString() } });
}

function stimpSetAt({ todayStimp, defaultStimp }: Preferences, nowMs: number): number | null {
  if (todayStimp?.defaultStimp !== defaultStimp) return null;
  return nowMs - Date.parse(todayStimp.setAt) < LASTS_MS ? todayStimp.stimp : null;
}

// One long timer would stand still while the phone sleeps.
function everyMinute(check: () => void): () => void {
  const timer = setInterval(check, MINUTE_MS);
  return () => clearInterval(timer);
}
