import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER, colors } from '@/constants/theme';

import { Tappable } from './tappable';

type OptionTileProps = ComponentProps<typeof Tappable> & { isChosen: boolean };

/** One choice among several. Chosen means filled. */
export function OptionTile({ isChosen, style, ...tappable }: OptionTileProps): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      style={[styles.tile, style, isChosen && styles.chosen]}
      {...tappable}
    />
  );
}

export function optionColor(isChosen: boolean): string {
  return isChosen ? colors.card : colors.text;
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: CORNER,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.pine, backgroundColor: colors.pine },
});
