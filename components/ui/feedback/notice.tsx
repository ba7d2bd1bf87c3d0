import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/buttons/icon-button';
import { AppText } from '@/components/ui/text/app-text';
import { Icon } from '@/components/ui/text/icon';
import { colors, CORNER, space } from '@/constants/theme';

import { LiveRegion } from './live-region';

const TONES = {
  error: { icon: 'alert-circle', color: colors.error, backgroundColor: colors.errorWash },
  info: { icon: 'info', color: colors.pine, backgroundColor: colors.wash },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  /** With none, nothing shows. */
  text: string | undefined;
  onDismiss?: () => void;
}

export function Notice({ tone, text, onDismiss }: NoticeProps): ReactElement | null {
  const { icon, color, backgroundColor } = TONES[tone];
  if (!text) return null;

  return (
    <LiveRegion
      role={tone === 'error' ? 'alert' : undefined}
      spoken={tone === 'error' ? text : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="small" color={color} style={styles.text}>
        {text}
      </AppText>
      {onDismiss && (
        <IconButton icon="x" label="Dismiss" style={styles.dismiss} onPress={onDismiss} />
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: 12, borderRadius: CORNER },
  text: { flex: 1 },
  dismiss: { alignSelf: 'flex-start', margin: -12, marginLeft: 0 },
});
