import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { AppText } from '@/components/ui/text/app-text';
import { Icon } from '@/components/ui/text/icon';
import { colors, CORNER, space, TOUCH_SIZE } from '@/constants/theme';

import { LiveRegion } from './live-region';

const SHOWN_MS = 1800;
/** Clears the tab bar and a page's buttons. */
const ABOVE_BUTTONS = 134;

const useToast = create<{ shown: { text: string } | null }>(() => ({ shown: null }));

/** A light tap and a word. Call it only once the write has resolved. */
export function confirmDone(text: string): void {
  void impactAsync(ImpactFeedbackStyle.Light);
  useToast.setState({ shown: { text } });
}

export function Toast(): ReactElement {
  const { shown } = useToast();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState({ shown: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <LiveRegion
      role="status"
      spoken={shown?.text}
      style={[styles.lane, { bottom: bottom + ABOVE_BUTTONS }]}
    >
      {shown && (
        <View style={styles.toast}>
          <Icon name="check" color={colors.card} />
          <AppText variant="control" color={colors.card} style={styles.text}>
            {shown.text}
          </AppText>
        </View>
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: 12, right: 12, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    borderRadius: CORNER,
    backgroundColor: colors.pine,
  },
  text: { flexShrink: 1 },
});
