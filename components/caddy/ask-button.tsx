import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { useOffline } from '@/lib/caddy/use-offline';

interface AskButtonProps {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function AskButton({ label, disabled, onPress }: AskButtonProps): ReactElement {
  const isOffline = useOffline();
  return (
    <Button
      label={isOffline ? 'Needs internet' : label}
      spokenLabel={isOffline ? `${label}: Needs internet` : label}
      icon={isOffline ? 'wifi-off' : undefined}
      disabled={disabled || isOffline}
      onPress={onPress}
    />
  );
}
