import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Row } from './row';
import { Type } from './type';

interface LabeledProps {
  label: string;
  /** At the far end of the label's line. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Labeled({ label, aside, children }: LabeledProps): ReactElement {
  return (
    <View style={styles.labeled}>
      <Row>
        <Type variant="caption">{label}</Type>
        {aside}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ labeled: { gap: space.xs } });
