import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout/row';
import { AppText } from '@/components/ui/text/app-text';
import { space } from '@/constants/theme';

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
        <AppText variant="caption">{label}</AppText>
        {aside}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ labeled: { gap: space.xs } });
