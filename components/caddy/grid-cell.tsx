import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Tappable } from '@/components/ui/tappable';
import { ink } from '@/constants/theme';

interface GridCellProps {
  label: string;
  isChosen: boolean;
  /** Moves the mark within the cell. The whole cell stays the target. */
  markStyle?: ViewStyle;
  onPress: () => void;
  children: ReactNode;
}

/** A ninth of a square picker, where position is the value. */
export function GridCell(props: GridCellProps): ReactElement {
  const { label, isChosen, markStyle, onPress, children } = props;
  return (
    <Tappable
      role="radio"
      label={label}
      aria-checked={isChosen}
      style={gridStyles.cell}
      onPress={onPress}
    >
      <View style={[styles.mark, markStyle, isChosen && styles.chosen]}>{children}</View>
    </Tappable>
  );
}

export const gridStyles = StyleSheet.create({
  grid: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
    maxWidth: 162,
    aspectRatio: 1,
  },
  cell: { width: '33.33%', height: '33.33%', alignItems: 'center', justifyContent: 'center' },
});

const styles = StyleSheet.create({
  mark: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  chosen: { backgroundColor: ink.pine },
});
