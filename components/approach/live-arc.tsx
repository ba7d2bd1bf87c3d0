import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Row } from '@/components/ui/layout/row';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { colors, space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import { sketchApproach, type DrawnApproach } from '@/lib/drawing/approach-sketch';
import { yardsIn } from '@/lib/format/amounts';
import { actualFlight, type GreenDistances } from '@/lib/golf/approach';
import { describeArc } from '@/lib/words/approach-words';

import { ArcPicture } from './arc-picture';
import { useFlagDrag } from './use-flag-drag';

interface LiveArcProps {
  plan: DrawnApproach;
  height: number;
  /** Drops the labels, for when the keyboard leaves little room. */
  isBare: boolean;
  onMovePin: (distances: GreenDistances) => void;
}

/** The arc with its labels. Dragging anywhere on it carries the flag along. */
export function LiveArc({ plan, height, isBare, onMovePin }: LiveArcProps): ReactElement {
  const units = useUnits();
  const width = useViewport().width - 2 * space.md;
  const { gesture, isHeld, spanYd } = useFlagDrag(plan, width, onMovePin);
  const sketch = sketchApproach(plan, { width, height }, spanYd);

  const yards = yardsIn(units);
  const { carryYd, rollYd } = actualFlight(plan);

  return (
    <View accessible role="img" aria-label={describeArc(plan, units)}>
      <ArcPicture sketch={sketch} width={width} height={height} isHeld={isHeld} />
      {!isBare && (
        <Row style={styles.bars}>
          <AppText variant="caption" color={colors.pine}>
            Carry {yards(carryYd)}
            {plan.outOfRange && ` of ${yards(plan.carryYd)}`}
          </AppText>
          {!plan.outOfRange && <AppText variant="fine">Drag the flag</AppText>}
          {(!plan.outOfRange || rollYd > 0) && (
            <AppText variant="caption">Roll {yards(rollYd)}</AppText>
          )}
        </Row>
      )}
      {/* Over the picture rather than around it, so that a new plan does not render it again. */}
      <View style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.grip} />
        </GestureDetector>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bars: { marginVertical: 3 }, grip: { flex: 1 } });
