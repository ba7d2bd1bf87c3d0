import { setTodayStimp, useOpenShots } from '@/lib/data/open-shots';
import { useProfile } from '@/lib/data/profile';
import { isValid, type Entry } from '@/lib/forms/entry';

export interface StimpControl {
  stimp: Entry;
  setStimp: (stimp: Entry) => void;
}

/**
 * The green speed for a form. New putts and approaches share today's, which starts at the default.
 * A reopened record keeps its own.
 */
export function useStimp(
  own: Entry | null,
  change: (patch: { stimp: Entry | null }) => void,
  isReopened: boolean,
): StimpControl {
  const defaultStimp = useProfile((profile) => profile.settings.defaultStimp);
  const todayStimp = useOpenShots((shots) => shots.todayStimp);

  function setStimp(stimp: Entry): void {
    const isShared = isValid(stimp) && !isReopened;
    if (isShared) setTodayStimp(stimp);
    change({ stimp: isShared ? null : stimp });
  }

  return { stimp: own ?? todayStimp ?? defaultStimp, setStimp };
}
