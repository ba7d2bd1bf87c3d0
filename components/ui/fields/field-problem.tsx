import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LiveRegion } from '@/components/ui/feedback/live-region';
import { AppText } from '@/components/ui/text/app-text';
import { colors, space } from '@/constants/theme';

/** The inline message under a field. */
export function FieldProblem({ text }: { text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <LiveRegion role="alert" spoken={text} style={styles.problem}>
      <AppText variant="small" color={colors.error}>
        {text}
      </AppText>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({ problem: { paddingVertical: space.xs } });
