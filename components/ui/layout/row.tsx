import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

/** Items side by side and pushed apart. They wrap where the type is too large for one line. */
export function Row({ style, ...view }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...view} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
