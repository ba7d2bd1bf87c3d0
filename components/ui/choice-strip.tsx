import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { space } from '@/constants/theme';

import { optionInk, OptionTile } from './option-tile';
import type { ChoiceProps } from './segmented';
import { Type } from './type';
import { useViewport } from './use-viewport';

/** Named choices in a row that runs off the edge of the screen, centered on the chosen one. */
export function ChoiceStrip<T>({ label, choices, value, onChange }: ChoiceProps<T>): ReactElement {
  const { width } = useViewport();
  const isStill = useReducedMotion();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const layouts = useRef(new Map<T, LayoutRectangle>());

  function center(chosen: T, animated: boolean): void {
    const tile = layouts.current.get(chosen);
    if (!tile) return;
    scroller.current?.scrollTo({ x: Math.max(0, tile.x + (tile.width - width) / 2), animated });
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {choices.map((choice) => (
        <OptionTile
          key={choice.label}
          label={choice.label}
          isChosen={choice.value === value}
          style={styles.tile}
          onLayout={({ nativeEvent: { layout } }) => {
            layouts.current.set(choice.value, layout);
            if (choice.value === value) center(value, false);
          }}
          onPress={() => {
            onChange(choice.value);
            center(choice.value, !isStill);
          }}
        >
          <Type variant="control" color={optionInk(choice.value === value)}>
            {choice.label}
          </Type>
        </OptionTile>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  tiles: { gap: 6, paddingHorizontal: space.md },
  tile: { paddingHorizontal: 9 },
});
