import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { PressEvent } from './press-target-props';

const DOUBLE_TAP_MS = 400;
const SIZE = 72;

const useShield = create<{ spot: { left: number; top: number } | null }>(() => ({ spot: null }));

/** Covers the spot that was pressed, so that a double tap's second half presses nothing. */
export function shieldSpot({ nativeEvent: { pageX, pageY } }: PressEvent): void {
  if (pageX && pageY)
    useShield.setState({ spot: { left: pageX - SIZE / 2, top: pageY - SIZE / 2 } });
}

/** Lies over a whole window: the app's, and each sheet's. */
export function TapShield(): ReactElement | null {
  const { spot } = useShield();

  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useShield.setState({ spot: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    spot && (
      <View style={styles.window}>
        <View testID="tap-shield" collapsable={false} style={[styles.shield, spot]} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: SIZE, height: SIZE },
});
