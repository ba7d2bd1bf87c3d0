import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveAnswer } from '@/components/ui/feedback/live-answer';
import { NoAnswer } from '@/components/ui/feedback/no-answer';
import { useBodyHeight } from '@/components/ui/layout/page';
import { Row } from '@/components/ui/layout/row';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { FRINGE_WIDTH, Turf } from '@/components/ui/pictures/turf';
import { AppText } from '@/components/ui/text/app-text';
import { Figure } from '@/components/ui/text/figure';
import { useUnits } from '@/lib/data/profile';
import type { PuttReading, Unsaved } from '@/lib/data/records';
import { sketchPutt } from '@/lib/drawing/putt-sketch';
import { amountParts } from '@/lib/format/amounts';
import type { Outcome } from '@/lib/forms/entry';
import { clamp } from '@/lib/golf/rounding';
import { aimAtCup, aimHeadline, describePutt } from '@/lib/words/putt-words';

import { PuttPicture } from './putt-picture';
import { StrokeFigure } from './stroke-figure';

/** The height that a single-break putt's inputs need. The picture gets what is left. */
const INPUTS_HEIGHT = 440;
/** As a share of its height. A short picture is narrower too, so the words keep to one line. */
const WIDEST_TURF = 0.66;

/** The live answer above the inputs. */
export function PuttGlance({ reading }: { reading: Outcome<Unsaved<PuttReading>> }): ReactElement {
  const units = useUnits();
  const { width: column, isLargeType } = useViewport();
  const height = clamp(useBodyHeight() - INPUTS_HEIGHT, 128, 184);
  const { value: putt, problem } = reading;
  if (!putt) return <NoAnswer problem={problem} height={height} />;

  const turfHeight = height - 2 * FRINGE_WIDTH;
  const turfWidth = Math.min(column * 0.46 - 68, turfHeight * WIDEST_TURF);
  const size = { width: Math.round(turfWidth), height: turfHeight };
  const headline = aimHeadline(putt, units);
  const atCup = aimAtCup(putt, units);

  return (
    <View style={styles.glance}>
      {!isLargeType && (
        <Turf style={styles.picture}>
          <PuttPicture
            {...size}
            sketch={sketchPutt(putt, size)}
            description={describePutt(putt, units)}
          />
        </Turf>
      )}
      <View style={styles.words}>
        <LiveAnswer spoken={`${headline}. ${atCup}`}>
          <AppText variant="caption">Aim, from center</AppText>
          <AppText variant="answer" style={headline.length > 10 && styles.long}>
            {headline}
          </AppText>
          <AppText variant="small">{atCup}</AppText>
        </LiveAnswer>
        <Row>
          <Figure label="Adjusted" {...amountParts(putt.adjustedFt, 'feet', units)} />
          <StrokeFigure strokeIn={putt.strokeIn} />
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glance: { flexDirection: 'row', gap: 12 },
  picture: { alignSelf: 'flex-start' },
  words: { flex: 1, justifyContent: 'space-evenly' },
  long: { fontSize: 30 },
});
