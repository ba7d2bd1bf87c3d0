import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { useNavigate } from '@/components/ui/hooks/use-navigate';
import { AppText } from '@/components/ui/text/app-text';

export function CalibrateFirst({ onLeave }: { onLeave: () => void }): ReactElement {
  const navigate = useNavigate();

  function calibrate(): void {
    onLeave();
    navigate('Calibration');
  }

  return (
    <>
      <AppText>
        First save one stroke and how far it rolls. On any other green, that same stroke then gives
        you its speed.
      </AppText>
      <Button label="Calibrate your putter" onPress={calibrate} />
    </>
  );
}
