import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
}

/** A result as type and air: a serif numeral over spaced capitals. */
export function Figure({ label, value, unit }: FigureProps): ReactElement {
  return (
    <View accessible testID={`figure-${label}`} style={styles.figure}>
      <AppText variant="figure">
        {value}
        {unit ? <AppText variant="control"> {unit}</AppText> : null}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, maxWidth: '100%' } });
