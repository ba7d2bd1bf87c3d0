import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/text/app-text';
import { colors, space } from '@/constants/theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="small">{percent}%</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginVertical: space.sm, borderRadius: space.xs, backgroundColor: colors.wash },
  fill: { height: space.sm, borderRadius: space.xs, backgroundColor: colors.pine },
});
