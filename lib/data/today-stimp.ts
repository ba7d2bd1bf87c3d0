import { changeSettings, useProfile } from './profile';

/** The green speed that new shots share. */
export function useTodayStimp(): number {
  return useProfile(({ settings: { todayStimp, defaultStimp } }) =>
    todayStimp?.defaultStimp === defaultStimp ? todayStimp.stimp : defaultStimp,
  );
}

export function setTodayStimp(stimp: number): Promise<void> {
  const { defaultStimp } = useProfile.getState().settings;
  return changeSettings({ todayStimp: { stimp, defaultStimp, setAt: new Date().toISOString() } });
}
