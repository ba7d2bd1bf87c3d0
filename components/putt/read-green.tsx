import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useViewport } from '@/components/ui/layout/use-viewport';
import { LabelAt } from '@/components/ui/pictures/label-at';
import { FRINGE_WIDTH, Turf } from '@/components/ui/pictures/turf';
import { AppText } from '@/components/ui/text/app-text';
import { colors, space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import type { PuttReading, Unsaved } from '@/lib/data/records';
import { sketchPutt } from '@/lib/drawing/putt-sketch';
import { SIDES } from '@/lib/golf/putt';
import { describePutt, sideLabels } from '@/lib/words/putt-words';

import { PuttPicture } from './putt-picture';
import { RollingBall } from './rolling-ball';

interface ReadGreenProps {
  putt: Unsaved<PuttReading>;
  height: number;
}

/** The full read's picture, with its labels and its rolling ball. */
export function ReadGreen({ putt, height }: ReadGreenProps): ReactElement {
  const units = useUnits();
  const isStill = useReducedMotion();
  const { width: column, isLargeType } = useViewport();
  const size = { width: column - 2 * (space.md + FRINGE_WIDTH), height };
  const sketch = sketchPutt(putt, size);

  return (
    <Turf style={styles.green}>
      <LabelAt share={(sketch.aim[0] ?? 0) / size.width}>
        <AppText variant="link" style={styles.aimLabel}>
          Aim here
        </AppText>
      </LabelAt>
      <View>
        <PuttPicture {...size} sketch={sketch} description={describePutt(putt, units)} />
        {!isStill && <RollingBall sketch={sketch} />}
      </View>
      <View style={[styles.sides, !isLargeType && styles.sidesOverlay]}>
        {SIDES.map((side) => (
          <AppText
            key={side}
            testID={`${side}-of-line`}
            variant="caption"
            color={colors.second}
            style={[styles.side, { textAlign: side }]}
          >
            {sideLabels(side, putt, putt.handedness).join('\n')}
          </AppText>
        ))}
      </View>
    </Turf>
  );
}

const styles = StyleSheet.create({
  green: { paddingTop: space.sm },
  aimLabel: { marginBottom: -space.sm, paddingHorizontal: space.xs },
  sides: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'none' },
  sidesOverlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // Opaque, so that no arrow runs through the words.
  side: { flexShrink: 1, minWidth: '33%', padding: 10, backgroundColor: colors.turf },
});
