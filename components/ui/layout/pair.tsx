import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViewport } from './use-viewport';

/** Two equal columns, or one above the other where the type is large. */
export function Pair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const { isLargeType } = useViewport();
  const cell = !isLargeType && styles.column;
  return (
    <View style={[styles.pair, !isLargeType && styles.sideBySide]}>
      <View style={cell}>{children[0]}</View>
      <View style={cell}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 12 },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
});
