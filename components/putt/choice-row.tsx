import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViewport } from '@/components/ui/layout/use-viewport';
import { space } from '@/constants/theme';

interface ChoiceRowProps {
  action: ReactNode;
  children: ReactNode;
}

/** A set of choices with a button at its end, or under it where the type is large. */
export function ChoiceRow({ action, children }: ChoiceRowProps): ReactElement {
  const { isLargeType } = useViewport();
  return (
    <View style={[styles.spaced, !isLargeType && styles.row]}>
      <View style={!isLargeType && styles.choices}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.sm },
  row: { flexDirection: 'row' },
  choices: { flex: 1 },
});
