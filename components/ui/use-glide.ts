import { useLayoutEffect } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { GLIDE_MS } from '@/constants/theme';

const EASING = Easing.out(Easing.cubic);
/** One frame's worth, so that the very first frame after a touch has already moved. */
const HEAD_START = 0.2;

type Coordinates = Record<string, number[]>;

// A worklet is not hoisted, so it stands above the one that calls it.
function blend<T extends Coordinates>(from: T, to: T, share: number): T {
  'worklet';
  const blended: Coordinates = {};
  for (const [part, ends] of Object.entries(to)) {
    blended[part] = ends.map((end, i) => end + ((from[part]?.[i] ?? end) - end) * (1 - share));
  }
  return blended as T;
}

/**
 * Follows `target` on the UI thread, from wherever the last glide had got to. It jumps when
 * `isInstant` is set, and under Reduce Motion.
 */
export function useGlide<T extends Coordinates>(target: T, isInstant = false): DerivedValue<T> {
  const ends = useSharedValue({ from: target, to: target });
  const progress = useSharedValue(1);
  const shape = useDerivedValue(() => blend(ends.get().from, ends.get().to, progress.get()));

  useLayoutEffect(() => {
    ends.set({ from: shape.get(), to: target });
    progress.set(isInstant ? 1 : HEAD_START);
    if (!isInstant) progress.set(withTiming(1, { duration: GLIDE_MS, easing: EASING }));
  }, [target, isInstant, ends, progress, shape]);

  return shape;
}
