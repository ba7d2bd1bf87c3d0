import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { stopSliding } from '@/components/ui/fields/stop-sliding';
import { TOUCH_SIZE } from '@/constants/theme';

import { PressTarget } from './press-target';
import type { PressEvent, PressTargetProps } from './press-target-props';
import { shieldSpot } from './tap-shield';

interface TappableProps extends PressTargetProps {
  /** What a screen reader says. A control without one does not compile. */
  label: string;
  role?: 'button' | 'radio' | 'switch';
  /** For a control that is meant to be tapped again and again. Any other ignores a double tap. */
  repeats?: boolean;
  children: ReactNode;
}

/** The base of every control: a thumb-sized target with the app's one press feel. */
export function Tappable(props: TappableProps): ReactElement {
  const { label, role = 'button', repeats, style, onPress, ...rest } = props;

  function press(event: PressEvent): void {
    // A phone leaves the field focused, and its text unchecked.
    Keyboard.dismiss();
    stopSliding();
    if (!repeats && role === 'button') shieldSpot(event);
    onPress(event);
  }

  return (
    <PressTarget
      role={role}
      aria-label={label}
      style={[styles.target, style]}
      onPress={press}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
