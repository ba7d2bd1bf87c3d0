import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ink, space } from '@/constants/theme';

import { Type } from './type';
import { useAnnouncement } from './use-announcement';

/** The inline message under a field. */
export function FieldProblem({ text }: { text: string | undefined }): ReactElement | null {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Type variant="small" role="alert" aria-live="polite" color={ink.error} style={styles.problem}>
      {text}
    </Type>
  );
}

const styles = StyleSheet.create({ problem: { paddingVertical: space.xs } });
