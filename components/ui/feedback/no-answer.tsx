import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/text/app-text';
import { CORNER, colors, space } from '@/constants/theme';

import { useAnnouncement } from './use-announcement';

interface NoAnswerProps {
  problem: string;
  /** The answer's own height, so that the inputs stay under the thumb. */
  height: number;
}

export function NoAnswer({ problem, height }: NoAnswerProps): ReactElement {
  useAnnouncement(problem);
  return (
    <View aria-live="polite" testID="no-answer" style={[styles.panel, { minHeight: height }]}>
      <AppText variant="heading" color={colors.error} style={styles.text}>
        {problem}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: CORNER,
    backgroundColor: colors.recess,
  },
  text: { textAlign: 'center' },
});
