import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, ink, space } from '@/constants/theme';

import { Icon } from './icon';
import { Type } from './type';
import { useAnnouncement } from './use-announcement';

const TONES = {
  error: { icon: 'alert-circle', color: ink.error, backgroundColor: ink.errorWash },
  info: { icon: 'info', color: ink.pine, backgroundColor: ink.wash },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  /** With none, nothing shows. */
  text: string | undefined;
}

export function Notice({ tone, text }: NoticeProps): ReactElement | null {
  const { icon, color, backgroundColor } = TONES[tone];
  useAnnouncement(tone === 'error' ? text : undefined);
  if (!text) return null;

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon} color={color} />
      <Type variant="small" color={color} style={styles.text}>
        {text}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: 12, borderRadius: CORNER },
  text: { flex: 1 },
});
