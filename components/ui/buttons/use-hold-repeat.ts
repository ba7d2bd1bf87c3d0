import { useEffect, useState } from 'react';
import type { PressableProps } from 'react-native';

import { useStableCallback } from '@/lib/use-stable-callback';

const REPEAT_AFTER_MS = 300;
const REPEAT_MS = 70;

/** Press handlers that act once on a tap, and again and again while held. */
export function useHoldRepeat(
  onAct: (repeats: number) => void,
): Pick<PressableProps, 'delayLongPress' | 'onPress' | 'onLongPress' | 'onPressOut'> {
  const [isHeld, setHeld] = useState(false);
  const act = useStableCallback(onAct);

  useEffect(() => {
    if (!isHeld) return;
    let repeats = 0;
    const timer = setInterval(() => act((repeats += 1)), REPEAT_MS);
    return () => clearInterval(timer);
  }, [isHeld, act]);

  return {
    delayLongPress: REPEAT_AFTER_MS,
    onPress: () => act(0),
    onLongPress: () => {
      act(0);
      setHeld(true);
    },
    onPressOut: () => setHeld(false),
  };
}
