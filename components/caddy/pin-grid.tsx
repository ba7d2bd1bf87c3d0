import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/text/icon';
import { colors } from '@/constants/theme';
import { PIN_POSITIONS, type PinPosition } from '@/lib/golf/conditions';
import { choiceWords } from '@/lib/words/caddy-words';

import { GridCell, useGridStyle } from './grid-cell';

const GREEN =
  'M24 2c14-1 24 3 38 1C86 0 99 8 98 30c-1 14-3 22-1 38 2 22-9 31-29 30-14-1-22-2-36 0C12 100 1 90 2 70c1-14 3-22 1-38C1 14 8 3 24 2z';

interface PinGridProps {
  value: PinPosition;
  onChange: (value: PinPosition) => void;
}

/** The green from the fairway, in nine. */
export function PinGrid({ value, onChange }: PinGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Pin position" style={useGridStyle()}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={GREEN} fill={colors.turf} stroke={colors.fringe} strokeWidth={2.5} />
        </Svg>
      </View>
      {PIN_POSITIONS.map((position) => (
        <GridCell
          key={position}
          label={choiceWords(position)}
          isChosen={position === value}
          onPress={() => onChange(position)}
        >
          {position === value ? (
            <Icon name="flag" color={colors.card} />
          ) : (
            <View style={styles.hole} />
          )}
        </GridCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hole: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.second },
});
