import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ink, space } from '@/constants/theme';

import { Type } from './type';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Type variant="heading" role="heading" aria-level={2} color={ink.pine}>
        {title}
      </Type>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, paddingVertical: space.sm } });
