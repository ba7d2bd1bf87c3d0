import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/text/app-text';
import { colors, CORNER, space } from '@/constants/theme';

import { LiveRegion } from './live-region';

interface NoAnswerProps {
  problem: string;
  /** The answer's own height, so that the inputs stay under the thumb. */
  height: number;
}

export function NoAnswer({ problem, height }: NoAnswerProps): ReactElement {
  return (
    <LiveRegion spoken={problem} testID="no-answer" style={[styles.panel, { minHeight: height }]}>
      <AppText variant="heading" color={colors.error} style={styles.text}>
        {problem}
      </AppText>
    </LiveRegion>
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
