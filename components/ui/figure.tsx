import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Type } from './type';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
}

/** A result as type and air: a serif numeral over spaced capitals. */
export function Figure({ label, value, unit }: FigureProps): ReactElement {
  return (
    <View accessible testID={`figure-${label}`} style={styles.figure}>
      <Type variant="figure">
        {value}
        {unit ? <Type variant="control"> {unit}</Type> : null}
      </Type>
      <Type variant="caption">{label}</Type>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, maxWidth: '100%' } });
