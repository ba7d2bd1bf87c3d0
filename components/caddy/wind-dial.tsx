import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { optionColor } from '@/components/ui/buttons/option-tile';
import { Icon } from '@/components/ui/text/icon';
import { colors } from '@/constants/theme';
import { windDegrees, type WindDirection } from '@/lib/golf/conditions';
import { WIND_WORDS } from '@/lib/words/caddy-words';

import { GridCell, gridStyles, useGridStyle } from './grid-cell';

/** In reading order, with the golfer in the middle and the target at the top. */
const CELLS: (WindDirection | null)[] = [
  'head_left',
  'head',
  'head_right',
  'left',
  null,
  'right',
  'tail_left',
  'tail',
  'tail_right',
];
/** Draws a corner cell's arrow in onto the ring. */
const CORNER_INSET = 20;

interface WindDialProps {
  value: WindDirection;
  /** With no wind, the chosen arrow is only outlined. */
  isCalm: boolean;
  onChange: (value: WindDirection) => void;
}

/** Eight arrows that blow toward the golfer. */
export function WindDial({ value, isCalm, onChange }: WindDialProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Wind direction" style={[useGridStyle(), styles.dial]}>
      {CELLS.map((direction) => {
        if (!direction) {
          return (
            <View key="golfer" style={gridStyles.cell}>
              <Icon name="flag" size={14} color={colors.pine} />
              <View style={styles.line} />
              <View style={styles.ball} />
            </View>
          );
        }
        const degrees = windDegrees(direction);
        const inset = degrees % 90 === 0 ? 0 : CORNER_INSET;
        return (
          <GridCell
            key={direction}
            label={WIND_WORDS[direction]}
            isChosen={direction === value}
            isIdle={isCalm}
            markStyle={{ transform: [{ rotate: `${degrees}deg` }, { translateY: inset }] }}
            onPress={() => onChange(direction)}
          >
            <Icon name="arrow-down" size={20} color={optionColor(direction === value && !isCalm)} />
          </GridCell>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { borderRadius: 999, backgroundColor: colors.recess },
  line: { width: 1, height: 12, marginVertical: 2, backgroundColor: colors.outline },
  ball: {
    width: 8,
    height: 8,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.second,
    backgroundColor: colors.card,
  },
});
