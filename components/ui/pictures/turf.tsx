import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, space } from '@/constants/theme';

export const FRINGE_WIDTH = 4;

/** The green as a drawn plate, inside its fringe. */
export function Turf({ style, ...view }: ViewProps): ReactElement {
  return <View style={[styles.turf, style]} {...view} />;
}

const styles = StyleSheet.create({
  turf: {
    overflow: 'hidden',
    borderWidth: FRINGE_WIDTH,
    borderRadius: space.md,
    borderColor: colors.fringe,
    backgroundColor: colors.turf,
  },
});
