import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/components/ui/feedback/use-announcement';
import { AppText } from '@/components/ui/text/app-text';
import { colors, space } from '@/constants/theme';

/** The inline message under a field. */
export function FieldProblem({ text }: { text: string | undefined }): ReactElement | null {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <AppText
      variant="small"
      role="alert"
      aria-live="polite"
      color={colors.error}
      style={styles.problem}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ problem: { paddingVertical: space.xs } });
