import { useRef, useState } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';

import { stopSliding } from '@/components/ui/fields/stop-sliding';
import { useSidewaysPan } from '@/components/ui/hooks/use-sideways-pan';
import { useUnits } from '@/lib/data/profile';
import { pixelsPerYard, spanFor, type DrawnApproach } from '@/lib/drawing/approach-sketch';
import { dragPin } from '@/lib/forms/approach-form';
import type { GreenDistances } from '@/lib/golf/approach';
import { useStableCallback } from '@/lib/use-stable-callback';

/** Whichever way the finger first goes this far decides between a drag and a scroll. */
const DRAG_SLOP = 10;

interface Finger {
  absoluteX: number;
}

interface FlagDrag {
  /** Keeps its identity, so a new plan does not configure the gesture again. */
  gesture: PanGesture;
  isHeld: boolean;
  /** The picture's scale. It outlasts a drag, so the flag stays where the finger left it. */
  spanYd: number;
}

/** Moves the pin with a finger that drags across a picture `width` wide. */
export function useFlagDrag(
  plan: DrawnApproach,
  width: number,
  onMovePin: (distances: GreenDistances) => void,
): FlagDrag {
  const units = useUnits();
  const [isHeld, setHeld] = useState(false);
  const [dropped, setDropped] = useState<{ pinYd: number; spanYd: number } | null>(null);
  if (dropped && !isHeld && dropped.pinYd !== plan.pinYd) setDropped(null);
  const spanYd = spanFor(plan, dropped?.spanYd);
  const grab = useRef({ plan, spanYd, x: 0 });

  const onBegin = useStableCallback(({ absoluteX }: Finger) => {
    stopSliding();
    grab.current = { plan, spanYd, x: absoluteX };
  });
  const onActivate = useStableCallback(() => setHeld(true));
  const onUpdate = useStableCallback(({ absoluteX }: Finger) => {
    const from = grab.current;
    const moved = dragPin(
      from.plan,
      (absoluteX - from.x) / pixelsPerYard(width, from.spanYd),
      units,
    );
    if (moved.pinYd === plan.pinYd) return;
    setDropped({ pinYd: moved.pinYd, spanYd: from.spanYd });
    onMovePin(moved);
  });
  const onFinalize = useStableCallback(() => setHeld(false));

  const gesture = useSidewaysPan({
    activeOffsetX: [-DRAG_SLOP, DRAG_SLOP],
    failOffsetY: [-DRAG_SLOP, DRAG_SLOP],
    onBegin,
    onActivate,
    onUpdate,
    onFinalize,
  });
  return { gesture, isHeld, spanYd };
}
