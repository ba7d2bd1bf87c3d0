import { useLayoutEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { GLIDE_MS } from '@/constants/theme';

const EASING = Easing.out(Easing.cubic);
/** One frame's worth, so that the very first frame after a touch has already moved. */
const HEAD_START = 0.2;

export type Coordinates = Record<string, number[]>;

export interface Glide<T> {
  ends: SharedValue<{ from: T; to: T }>;
  progress: SharedValue<number>;
}

/** The shape that is `share` of the way from one end of a glide to the other. */
export function shapeBetween<T extends Coordinates>(
  { from, to }: { from: T; to: T },
  share: number,
): T {
  'worklet';
  const shape: Coordinates = {};
  for (const [part, ends] of Object.entries(to)) {
    shape[part] = ends.map((end, i) => end + ((from[part]?.[i] ?? end) - end) * (1 - share));
  }
  return shape as T;
}

/**
 * Follows `target` on the UI thread, from wherever the last glide had got to. It jumps when
 * `isInstant` is set, and under Reduce Motion.
 */
export function useGlide<T extends Coordinates>(target: T, isInstant = false): Glide<T> {
  const ends = useSharedValue({ from: target, to: target });
  const progress = useSharedValue(1);

  useLayoutEffect(() => {
    ends.set({ from: shapeBetween(ends.get(), progress.get()), to: target });
    progress.set(isInstant ? 1 : HEAD_START);
    if (!isInstant) progress.set(withTiming(1, { duration: GLIDE_MS, easing: EASING }));
  }, [target, isInstant, ends, progress]);

  return { ends, progress };
}
