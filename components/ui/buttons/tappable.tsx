import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { PRESS_TIMING } from '@/components/ui/platform-props';
import { TOUCH_SIZE } from '@/constants/theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'role'> {
  /** What a screen reader says. A control without one does not compile. */
  label: string;
  role?: 'button' | 'radio' | 'switch';
  style?: ViewProps['style'];
  children: ReactNode;
}

/** The base of every control: a thumb-sized target with the app's one press feel. */
export function Tappable({ label, role = 'button', style, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...PRESS_TIMING}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.75, transform: [{ scale: 0.97 }] },
});
