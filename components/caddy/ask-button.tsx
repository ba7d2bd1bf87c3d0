import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { useOffline } from '@/lib/caddy/use-offline';

interface AskButtonProps {
  label: string;
  look?: 'primary' | 'secondary';
  /** Beside two other buttons, its longest label takes two lines. */
  isNarrow?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function AskButton({
  label,
  look,
  isNarrow,
  disabled,
  onPress,
}: AskButtonProps): ReactElement {
  const isOffline = useOffline();
  const needsInternet = isNarrow ? 'Needs\ninternet' : 'Needs internet';
  return (
    <Button
      label={isOffline ? needsInternet : label}
      spokenLabel={isOffline ? `${label}: Needs internet` : label}
      look={look}
      disabled={disabled || isOffline}
      onPress={onPress}
    />
  );
}
