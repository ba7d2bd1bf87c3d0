import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { useNavigate } from '@/components/ui/hooks/use-navigate';

export function AddClubsLink({ label = 'Add club distances' }: { label?: string }): ReactElement {
  const navigate = useNavigate();
  return (
    <Button
      look="link"
      label={label}
      onPress={() => navigate('Calibration', { clubsFirst: true })}
    />
  );
}
