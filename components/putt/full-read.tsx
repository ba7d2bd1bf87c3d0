import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveAnswer } from '@/components/ui/feedback/live-answer';
import { useBodyHeight } from '@/components/ui/layout/page';
import { Row } from '@/components/ui/layout/row';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { LabelAt } from '@/components/ui/pictures/label-at';
import { FRINGE_WIDTH, Turf } from '@/components/ui/pictures/turf';
import { AppText } from '@/components/ui/text/app-text';
import { Figure } from '@/components/ui/text/figure';
import { colors, space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import type { PuttReading, Unsaved } from '@/lib/data/records';
import { sketchPutt } from '@/lib/drawing/putt-sketch';
import { amountParts, dotted, slopeWords } from '@/lib/format/amounts';
import { SIDES } from '@/lib/golf/putt';
import { clamp } from '@/lib/golf/rounding';
import * as words from '@/lib/words/putt-words';

import { Hand } from './hand';
import { PuttPicture } from './putt-picture';
import { StrokeFigure } from './stroke-figure';

/** The height of everything but the picture, for a single-break putt. */
const WORDS_HEIGHT = 330;

/** Everything that the calculator knows about a putt. */
export function FullRead({ putt }: { putt: Unsaved<PuttReading> }): ReactElement {
  const units = useUnits();
  const { width: column, isLargeType } = useViewport();
  const width = column - 2 * (space.md + FRINGE_WIDTH);
  const height = clamp(useBodyHeight() - WORDS_HEIGHT, 150, 340);
  const sketch = sketchPutt(putt, { width, height });
  const headline = words.aimHeadline(putt, units);
  const atCup = words.aimAtCup(putt, units);

  return (
    <>
      <LiveAnswer spoken={`${headline}. ${atCup}`}>
        <AppText variant="hero">{headline}</AppText>
        <AppText color={colors.second}>{atCup}</AppText>
      </LiveAnswer>

      <Turf style={styles.green}>
        <LabelAt share={(sketch.aim[0] ?? 0) / width}>
          <AppText variant="link" style={styles.aimLabel}>
            Aim here
          </AppText>
        </LabelAt>
        <PuttPicture
          width={width}
          height={height}
          sketch={sketch}
          description={words.describePutt(putt, units)}
        />
        <View style={[styles.sides, !isLargeType && styles.sidesOverlay]}>
          {SIDES.map((side) => (
            <AppText
              key={side}
              testID={`${side}-of-line`}
              variant="caption"
              color={colors.second}
              style={[styles.side, { textAlign: side }]}
            >
              {words.sideLabels(side, putt.aimSide, putt.handedness).join('\n')}
            </AppText>
          ))}
        </View>
      </Turf>

      <Row style={styles.figures}>
        <Figure label="Measured" {...amountParts(putt.measuredFt, 'feet', units)} />
        <Figure label="Adjusted" {...amountParts(putt.adjustedFt, 'feet', units)} />
        <StrokeFigure strokeIn={putt.strokeIn} />
      </Row>

      {putt.segments.map((segment, index) => (
        <View key={index} accessible style={styles.fingers}>
          <Hand fingers={segment.fingers} side={segment.direction} />
          <View style={styles.side}>
            {putt.segments.length > 1 && (
              <AppText variant="caption">{`Segment ${index + 1} · ${segment.lengthPct}%`}</AppText>
            )}
            <AppText variant="control">{words.fingerWords(segment, putt.measuredFt)}</AppText>
            {index === 0 && (
              <AppText variant="small">{words.handDistanceWords(putt.stimp, units)}</AppText>
            )}
          </View>
        </View>
      ))}

      <AppText variant="small">
        {dotted(`${putt.steps} steps`, slopeWords(putt.slopePct), `stimp ${putt.stimp}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  green: { paddingTop: space.sm },
  aimLabel: { marginBottom: -space.sm, paddingHorizontal: space.xs },
  sides: { flexDirection: 'row', padding: 12 },
  sidesOverlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  side: { flex: 1 },
  figures: { paddingBottom: 12, borderBottomWidth: 1, borderColor: colors.hairline },
  fingers: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
