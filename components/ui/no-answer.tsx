import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, ink, space } from '@/constants/theme';

import { Type } from './type';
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
      <Type variant="heading" color={ink.error} style={styles.text}>
        {problem}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: CORNER,
    backgroundColor: ink.recess,
  },
  text: { textAlign: 'center' },
});
