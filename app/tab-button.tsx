import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { PressTarget } from '@/components/ui/buttons/press-target';

/** A tab with the app's own press feel. */
export function TabButton(props: BottomTabBarButtonProps): ReactElement {
  const { role, style, children } = props;
  return (
    <PressTarget
      role={role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      style={style}
      // The bar reads nothing from the event.
      onPress={props.onPress as () => void}
    >
      {children}
    </PressTarget>
  );
}
