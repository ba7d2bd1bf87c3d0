import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Scroller } from '@/components/ui/layout/field-scroll';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { space } from '@/constants/theme';
import { useStableCallback } from '@/lib/use-stable-callback';

import { optionColor, OptionTile } from './option-tile';
import type { ChoiceProps } from './segmented';

interface ChoiceStripProps<T> extends ChoiceProps<T> {
  /** For a few choices, which then share a small phone's width instead of running off it. */
  isSnug?: boolean;
}

/** Named choices in a row that runs off the edge of the screen, centered on the chosen one. */
export function ChoiceStrip<T>(props: ChoiceStripProps<T>): ReactElement {
  const { label, choices, value, isSnug, onChange } = props;
  const { width } = useViewport();
  const isStill = useReducedMotion();
  const scroller: Scroller = useRef(null);
  const layouts = useRef(new Map<T, LayoutRectangle>());

  const center = useStableCallback((chosen: T, animated: boolean) => {
    const tile = layouts.current.get(chosen);
    if (!tile) return;
    scroller.current?.scrollTo({ x: Math.max(0, tile.x + (tile.width - width) / 2), animated });
  });
  useEffect(() => center(value, !isStill), [value, isStill, center]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.tiles, isSnug && styles.snugTiles]}
    >
      {choices.map((choice) => (
        <OptionTile
          key={choice.label}
          label={choice.label}
          isChosen={choice.value === value}
          style={isSnug ? styles.snugTile : styles.tile}
          onLayout={({ nativeEvent: { layout } }) => {
            layouts.current.set(choice.value, layout);
            if (choice.value === value) center(value, false);
          }}
          onPress={() => onChange(choice.value)}
        >
          <AppText variant="control" color={optionColor(choice.value === value)}>
            {choice.label}
          </AppText>
        </OptionTile>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  tiles: { gap: 6, paddingHorizontal: space.md },
  tile: { paddingHorizontal: 9 },
  snugTiles: { flexGrow: 1, gap: space.xs },
  snugTile: { flexGrow: 1, paddingHorizontal: space.xs },
});
