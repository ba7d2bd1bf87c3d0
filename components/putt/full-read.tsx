import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveAnswer } from '@/components/ui/feedback/live-answer';
import { useBodyHeight } from '@/components/ui/layout/page';
import { Row } from '@/components/ui/layout/row';
import { AppText } from '@/components/ui/text/app-text';
import { Figure } from '@/components/ui/text/figure';
import { colors, space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import type { PuttReading, Unsaved } from '@/lib/data/records';
import { amountParts } from '@/lib/format/amounts';
import { fingerAim } from '@/lib/golf/fingers';
import { clamp } from '@/lib/golf/rounding';
import { aimAtCup, aimHeadline, fingerWords } from '@/lib/words/putt-words';
import { groundLines } from '@/lib/words/segment-words';

import { Hand } from './hand';
import { PaceFigure } from './pace-figure';
import { ReadGreen } from './read-green';
import { StrokeFigure } from './stroke-figure';

/** The height of everything but the picture and the lines at the foot, and of each such line. */
const WORDS_HEIGHT = 307;
const LINE_HEIGHT = 23;

/** Everything that the calculator knows about a putt. */
export function FullRead({ putt }: { putt: Unsaved<PuttReading> }): ReactElement {
  const units = useUnits();
  const lines = groundLines(putt, units);
  const height = clamp(useBodyHeight() - WORDS_HEIGHT - LINE_HEIGHT * lines.length, 136, 340);
  const headline = aimHeadline(putt, units);
  const atCup = aimAtCup(putt, units);
  const hand = fingerAim(putt);
  const { count, how } = fingerWords(putt, units);

  return (
    <>
      <LiveAnswer spoken={`${headline}. ${atCup}`}>
        <AppText variant="hero">{headline}</AppText>
        <AppText color={colors.second}>{atCup}</AppText>
      </LiveAnswer>

      <ReadGreen putt={putt} height={height} />

      <Row style={styles.figures}>
        <Figure label="Measured" {...amountParts(putt.measuredFt, 'feet', units)} />
        <PaceFigure paceFt={putt.paceFt} adjustedFt={putt.adjustedFt} />
        <StrokeFigure strokeIn={putt.strokeIn} />
      </Row>

      <View accessible testID="fingers" style={styles.fingers}>
        <Hand fingers={hand?.fingers ?? 0} side={hand?.side ?? 'right'} />
        <View style={styles.fingerWords}>
          <AppText variant="control">{count}</AppText>
          <AppText variant="small">{how}</AppText>
        </View>
      </View>

      <View style={styles.lines}>
        {lines.map((line, index) => (
          <AppText key={index} variant="small">
            {line}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { paddingBottom: 12, borderBottomWidth: 1, borderColor: colors.hairline },
  fingers: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fingerWords: { flex: 1 },
  lines: { gap: space.xs },
});
