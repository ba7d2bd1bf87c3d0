import { useEffect, useRef } from 'react';

import { useStableCallback } from '@/lib/use-stable-callback';

import type { PressTargetProps } from './press-target-props';

const REPEAT_AFTER_MS = 300;
const REPEAT_MS = 70;

/** Press handlers that act once on a tap, and again and again while held. */
export function useHoldRepeat(
  onAct: (repeats: number) => void,
): Pick<PressTargetProps, 'onPress' | 'onPressIn' | 'onPressOut'> {
  const act = useStableCallback(onAct);
  const hold = useRef<{ repeats: number; timer?: ReturnType<typeof setTimeout> }>({ repeats: 0 });

  function onPressIn(): void {
    const repeat = (): void => {
      act(hold.current.repeats);
      hold.current = { repeats: hold.current.repeats + 1, timer: setTimeout(repeat, REPEAT_MS) };
    };
    clearTimeout(hold.current.timer);
    hold.current = { repeats: 0, timer: setTimeout(repeat, REPEAT_AFTER_MS) };
  }
  function onPress(): void {
    // The end of a hold is not one more tap.
    if (hold.current.repeats === 0) act(0);
    hold.current.repeats = 0;
  }
  const onPressOut = useStableCallback(() => clearTimeout(hold.current.timer));
  useEffect(() => onPressOut, [onPressOut]);

  return { onPress, onPressIn, onPressOut };
}
