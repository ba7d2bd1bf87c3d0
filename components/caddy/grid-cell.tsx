import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Tappable } from '@/components/ui/buttons/tappable';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { colors } from '@/constants/theme';

const MAX_GRID_SIZE = 162;
const PAIR_GUTTERS = 44;

interface GridCellProps {
  label: string;
  isChosen: boolean;
  /** The choice has no effect for now. */
  isIdle?: boolean;
  /** Moves the mark within the cell. The whole cell stays the target. */
  markStyle?: ViewStyle;
  onPress: () => void;
  children: ReactNode;
}

/** A ninth of a square picker, where position is the value. */
export function GridCell(props: GridCellProps): ReactElement {
  const { label, isChosen, isIdle, markStyle, onPress, children } = props;
  return (
    <Tappable
      role="radio"
      label={label}
      aria-checked={isChosen}
      style={gridStyles.cell}
      onPress={onPress}
    >
      <View style={[styles.mark, markStyle, isChosen && (isIdle ? styles.idle : styles.chosen)]}>
        {children}
      </View>
    </Tappable>
  );
}

/** A square that fills half the column, up to a comfortable size. */
export function useGridStyle(): ViewStyle {
  const size = Math.min(MAX_GRID_SIZE, Math.floor((useViewport().width - PAIR_GUTTERS) / 6) * 3);
  return { alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap', width: size, height: size };
}

export const gridStyles = StyleSheet.create({
  cell: { width: '33.33%', height: '33.33%', alignItems: 'center', justifyContent: 'center' },
});

const styles = StyleSheet.create({
  mark: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  idle: { borderWidth: 1, borderColor: colors.outline },
  chosen: { backgroundColor: colors.pine },
});
