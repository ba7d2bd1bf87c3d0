import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { PressTargetProps } from './press-target-props';

/** A view that shows a press from the first frame of a touch. */
export function PressTarget({ style, ...rest }: PressTargetProps): ReactElement {
  return <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.75, transform: [{ scale: 0.97 }] } });
