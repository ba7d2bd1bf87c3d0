import { useRef, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';

import { useUnits } from '@/lib/data/profile';
import { pixelsPerYard, spanFor, type DrawnApproach } from '@/lib/drawing/approach-sketch';
import { dragPin } from '@/lib/forms/approach-form';
import type { GreenDistances } from '@/lib/golf/approach';
import { useStableCallback } from '@/lib/use-stable-callback';

const DRAG_SLOP = 4;

interface Finger {
  absoluteX: number;
}

interface FlagDrag {
  /** Keeps its identity, so a new plan does not configure the gesture again. */
  gesture: PanGesture;
  isHeld: boolean;
  /** The picture's scale. It holds still during a drag, so the flag stays under the finger. */
  spanYd: number;
}

/** Moves the pin with a finger that drags across a picture `width` wide. */
export function useFlagDrag(
  plan: DrawnApproach,
  width: number,
  onMovePin: (distances: GreenDistances) => void,
): FlagDrag {
  const units = useUnits();
  const [heldSpan, setHeldSpan] = useState<number | null>(null);
  const grab = useRef({ plan, x: 0, pinYd: plan.pinYd });
  const spanYd = heldSpan ?? spanFor(plan);

  const onBegin = useStableCallback(({ absoluteX }: Finger) => {
    grab.current = { plan, x: absoluteX, pinYd: plan.pinYd };
  });
  const onActivate = useStableCallback(() => setHeldSpan(spanYd));
  const onUpdate = useStableCallback(({ absoluteX }: Finger) => {
    const { plan: from, x, pinYd } = grab.current;
    const byYd = (absoluteX - x) / pixelsPerYard(width, spanYd);
    const moved = dragPin(from, Math.min(byYd, spanYd - from.pinYd), units);
    if (moved.pinYd === pinYd) return;
    grab.current.pinYd = moved.pinYd;
    onMovePin(moved);
  });
  const onFinalize = useStableCallback(() => setHeldSpan(null));

  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_SLOP, DRAG_SLOP],
    onBegin,
    onActivate,
    onUpdate,
    onFinalize,
  });
  return { gesture, isHeld: heldSpan !== null, spanYd };
}
