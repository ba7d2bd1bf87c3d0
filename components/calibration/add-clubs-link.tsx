import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { useNavigate } from '@/components/ui/hooks/use-navigate';
import { useProfile } from '@/lib/data/profile';

/** Shows only while the bag is empty. */
export function AddClubsLink(): ReactElement | null {
  const hasClubs = useProfile((profile) => profile.clubs.length > 0);
  const navigate = useNavigate();
  if (hasClubs) return null;
  return (
    <Button
      look="link"
      label="Add club distances"
      onPress={() => navigate('Calibration', { clubsFirst: true })}
    />
  );
}
