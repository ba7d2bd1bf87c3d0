import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Tappable } from '@/components/ui/buttons/tappable';
import { Icon } from '@/components/ui/text/icon';
import { colors } from '@/constants/theme';
import type { PuttSketch } from '@/lib/drawing/putt-sketch';

import { BALL_RADIUS } from './putt-picture';

/** Time for the eye to find the ball before it is struck. */
const ADDRESS_MS = 400;
const DROP_SECONDS = 0.25;

/** Lies over a putt's picture, and rolls a ball along it in real time: once, and again on a tap. */
export function RollingBall({ sketch }: { sketch: PuttSketch }): ReactElement {
  const { line, seconds, aim, cup } = sketch;
  const xs = line.filter((_, index) => index % 2 === 0);
  const ys = line.filter((_, index) => index % 2 === 1);
  const holedAt = seconds.at(-1) ?? 0;
  const goneAt = holedAt + DROP_SECONDS;
  const clock = useSharedValue(0);
  const [replays, setReplays] = useState(0);

  useEffect(() => {
    clock.set(0);
    clock.set(
      withDelay(ADDRESS_MS, withTiming(goneAt, { duration: 1000 * goneAt, easing: Easing.linear })),
    );
  }, [clock, goneAt, replays]);

  const rolling = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(clock.get(), seconds, xs, 'clamp') },
      { translateY: interpolate(clock.get(), seconds, ys, 'clamp') },
      { scale: interpolate(clock.get(), [holedAt, goneAt], [1, 0], 'clamp') },
    ],
  }));
  const clearOfAim = (aim[0] ?? 0) < cup.x ? 'flex-end' : 'flex-start';

  return (
    <>
      <Animated.View testID="rolling-ball" style={[styles.ball, rolling]} />
      <Tappable
        label="Roll the ball again"
        style={[styles.replay, { alignItems: clearOfAim }]}
        onPress={() => setReplays(replays + 1)}
      >
        <Icon name="play-circle" size={22} color={colors.pine} style={styles.icon} />
      </Tappable>
    </>
  );
}

const styles = StyleSheet.create({
  ball: {
    position: 'absolute',
    left: -BALL_RADIUS,
    top: -BALL_RADIUS,
    width: 2 * BALL_RADIUS,
    height: 2 * BALL_RADIUS,
    borderWidth: 1,
    borderRadius: BALL_RADIUS,
    borderColor: colors.second,
    backgroundColor: colors.card,
  },
  replay: { position: 'absolute', inset: 0, justifyContent: 'flex-start' },
  // Level with the aim's label, above the first row of arrows.
  icon: { marginTop: -14, marginHorizontal: 10 },
});
