import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useGoTo } from '@/components/ui/use-go-to';
import { useProfile } from '@/lib/data/profile';

/** Shows only while the bag is empty. */
export function AddClubsLink(): ReactElement | null {
  const hasClubs = useProfile((profile) => profile.clubs.length > 0);
  const goTo = useGoTo();
  if (hasClubs) return null;
  return (
    <Button
      look="link"
      label="Add club distances"
      onPress={() => goTo('Calibration', { clubsFirst: true })}
    />
  );
}
