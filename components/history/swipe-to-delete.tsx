import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useSidewaysPan } from '@/components/ui/hooks/use-sideways-pan';
import { Icon } from '@/components/ui/text/icon';
import { colors, GLIDE_MS } from '@/constants/theme';
import { useStableCallback } from '@/lib/use-stable-callback';

const CUE_WIDTH = 88;
const SLOP = 12;

interface SwipeToDeleteProps {
  onSwipeStart: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/**
 * A row that asks to be deleted when it is swiped left, and always slides back. The library's
 * Swipeable loses its touch-action in a browser, and the list then cannot be scrolled by touch.
 */
export function SwipeToDelete({
  onSwipeStart,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const offset = useSharedValue(0);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const onDeactivate = useStableCallback((end: { translationX: number; canceled: boolean }) => {
    if (!end.canceled && end.translationX < -CUE_WIDTH / 2) onDelete();
    offset.set(withTiming(0, { duration: GLIDE_MS }));
  });
  const gesture = useSidewaysPan({
    activeOffsetX: -SLOP,
    failOffsetY: [-SLOP, SLOP],
    onActivate: onSwipeStart,
    onUpdate: ({ translationX }) => offset.set(Math.max(-CUE_WIDTH, Math.min(0, translationX))),
    onDeactivate,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.track}>
        <View aria-hidden style={styles.cue}>
          <Icon name="trash-2" size={22} color={colors.card} />
        </View>
        <Animated.View style={[styles.row, slid]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderTopWidth: 1, borderColor: colors.hairline },
  row: { flexDirection: 'row', backgroundColor: colors.page },
  cue: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    right: 0,
    width: CUE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
});
