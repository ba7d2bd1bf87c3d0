import { useEffect, useEffectEvent, useState } from 'react';
import type { PressableProps } from 'react-native';

const HOLD_MS = 300;
const REPEAT_MS = 70;

/** Press handlers that act once on a tap, and again and again while held. */
export function useHoldRepeat(
  act: (repeats: number) => void,
): Pick<PressableProps, 'delayLongPress' | 'onPress' | 'onLongPress' | 'onPressOut'> {
  const [isHeld, setHeld] = useState(false);
  const repeat = useEffectEvent(act);

  useEffect(() => {
    if (!isHeld) return;
    let repeats = 0;
    const timer = setInterval(() => repeat(++repeats), REPEAT_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return {
    delayLongPress: HOLD_MS,
    onPress: () => act(0),
    onLongPress: () => {
      act(0);
      setHeld(true);
    },
    onPressOut: () => setHeld(false),
  };
}
