import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViewport } from '@/components/ui/layout/use-viewport';
import { colors } from '@/constants/theme';

import { AppText } from './app-text';

/** In characters. A longer name drops a size, and in the end takes two small lines. */
const LONGEST_NAME = { hero: 3, answer: 6 };
const NARROW_UNDER = 360;

interface ClubAndPowerProps {
  name: string;
  power: string;
  size?: keyof typeof LONGEST_NAME;
}

/** "PW 94%", no taller for a long name than for a short one. */
export function ClubAndPower({ name, power, size = 'answer' }: ClubAndPowerProps): ReactElement {
  const { isLargeType, width, fontScale } = useViewport();
  const smaller = width / fontScale < NARROW_UNDER ? 'title' : 'answer';
  const variant = name.length > LONGEST_NAME.hero ? smaller : size;
  const isLong = name.length > LONGEST_NAME.answer;
  // A short name is never cut: where it does not fit, its power goes under it.
  const isHeldIn = isLong && !isLargeType;

  return (
    <View style={[styles.row, !isHeldIn && styles.wraps]}>
      <AppText
        variant={isLong ? 'control' : variant}
        color={colors.pine}
        numberOfLines={isHeldIn ? 2 : undefined}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText variant={variant} color={colors.pine} style={styles.power}>{` ${power}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  wraps: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  power: { flexShrink: 0 },
});
