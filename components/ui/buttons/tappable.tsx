import type { ReactElement, ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';

import { stopSliding } from '@/components/ui/fields/stop-sliding';
import { PRESS_TIMING } from '@/components/ui/platform-props';
import { TOUCH_SIZE } from '@/constants/theme';

import { shieldSpot } from './tap-shield';

interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'role'> {
  /** What a screen reader says. A control without one does not compile. */
  label: string;
  role?: 'button' | 'radio' | 'switch';
  /** For a control that is meant to be tapped again and again. Any other ignores a double tap. */
  repeats?: boolean;
  style?: ViewProps['style'];
  children: ReactNode;
}

/** The base of every control: a thumb-sized target with the app's one press feel. */
export function Tappable(props: TappableProps): ReactElement {
  const { label, role = 'button', repeats, style, onPress, ...rest } = props;

  function press(event: GestureResponderEvent): void {
    // A phone leaves the field focused, and its text unchecked.
    Keyboard.dismiss();
    stopSliding();
    if (!repeats && role === 'button') shieldSpot(event);
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={press}
      {...PRESS_TIMING}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.75, transform: [{ scale: 0.97 }] },
});
