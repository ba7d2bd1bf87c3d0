import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { LabelAt } from '@/components/ui/label-at';
import { Row } from '@/components/ui/row';
import { Type } from '@/components/ui/type';
import { useViewport } from '@/components/ui/use-viewport';
import { ink, space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import {
  pixelsPerYard,
  sketchApproach,
  spanFor,
  type DrawnApproach,
} from '@/lib/drawing/approach-sketch';
import { dragPin } from '@/lib/forms/approach-form';
import type { ApproachShot } from '@/lib/golf/approach';
import { amount, dotted, elevationWords } from '@/lib/words/amounts';
import { describeArc } from '@/lib/words/approach-words';

import { ArcPicture } from './arc-picture';

const DRAG_SLOP = 4;

interface LiveArcProps {
  plan: DrawnApproach;
  height: number;
  /** Drops the labels, for when the keyboard leaves little room. */
  isBare: boolean;
  onMovePin: (distances: Pick<ApproachShot, 'frontYd' | 'pinYd'>) => void;
}

/** The arc with its labels. Dragging anywhere on it carries the flag along. */
export function LiveArc({ plan, height, isBare, onMovePin }: LiveArcProps): ReactElement {
  const units = useUnits();
  const width = useViewport().width - 2 * space.md;
  // The scale holds still during a drag, so the flag stays under the finger.
  const [heldSpan, setHeldSpan] = useState<number | null>(null);
  const grab = useRef({ plan, x: 0, pinYd: plan.pinYd });
  const spanYd = heldSpan ?? spanFor(plan);
  const sketch = sketchApproach(plan, { width, height }, spanYd);

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_SLOP, DRAG_SLOP],
    onBegin({ absoluteX }) {
      grab.current = { plan, x: absoluteX, pinYd: plan.pinYd };
    },
    onActivate: () => setHeldSpan(spanYd),
    onUpdate({ absoluteX }) {
      const { plan: from, x, pinYd } = grab.current;
      const byYd = (absoluteX - x) / pixelsPerYard(width, spanYd);
      const moved = dragPin(from, Math.min(byYd, spanYd - from.pinYd), units);
      if (moved.pinYd === pinYd) return;
      grab.current.pinYd = moved.pinYd;
      onMovePin(moved);
    },
    onFinalize: () => setHeldSpan(null),
  });

  const yards = (value: number): string => amount(value, 'yards', units);
  const rise = plan.elevationYd !== 0 && elevationWords(plan.elevationYd, units);

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View accessible role="img" aria-label={describeArc(plan, units)} collapsable={false}>
        {!isBare && (
          <LabelAt share={(sketch.apex[0] ?? 0) / width}>
            <Type variant="caption">Apex {yards(plan.apexYd)}</Type>
          </LabelAt>
        )}
        <ArcPicture sketch={sketch} width={width} height={height} isHeld={heldSpan !== null} />
        {!isBare && (
          <>
            <Row style={styles.bars}>
              <Type variant="caption" color={ink.pine}>
                Carry {yards(plan.carryYd)}
              </Type>
              <Type variant="caption">Roll {yards(plan.rollYd)}</Type>
            </Row>
            <Row>
              <Type variant="fine">{dotted(`Green from ${yards(plan.frontYd)}`, rise)}</Type>
              <Type variant="fine">Drag the flag</Type>
            </Row>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ bars: { marginVertical: 3 } });
