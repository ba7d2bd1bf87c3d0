import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { clamp } from '@/lib/golf/rounding';

interface LabelAtProps {
  /** How far across the picture the label's center sits, from 0 to 1. */
  share: number;
  children: ReactNode;
}

/** A label on a line of its own, so it can neither collide with another nor leave the picture. */
export function LabelAt({ share, children }: LabelAtProps): ReactElement {
  const before = clamp(share, 0.01, 0.99);
  return (
    <View style={styles.line}>
      <View style={spacer(before)} />
      <View style={styles.label}>{children}</View>
      <View style={spacer(1 - before)} />
    </View>
  );
}

/** Weighted so that each side gives up half of the label's width, until it has none left. */
function spacer(share: number): ViewStyle {
  return { flexBasis: `${share * 100}%`, flexShrink: 1 / share };
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  label: { maxWidth: '100%' },
});
