import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { LiveAnswer } from '@/components/ui/live-answer';
import { NoAnswer } from '@/components/ui/no-answer';
import { useBodyHeight } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { FRINGE_WIDTH, Turf } from '@/components/ui/turf';
import { Type } from '@/components/ui/type';
import { useViewport } from '@/components/ui/use-viewport';
import { useUnits } from '@/lib/data/profile';
import type { PuttReading, Unsaved } from '@/lib/data/records';
import { sketchPutt } from '@/lib/drawing/putt-sketch';
import type { Outcome } from '@/lib/forms/entry';
import { clamp } from '@/lib/golf/rounding';
import { amountParts } from '@/lib/words/amounts';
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
          <Type variant="caption">Aim, from center</Type>
          <Type variant="answer" style={headline.length > 10 && styles.long}>
            {headline}
          </Type>
          <Type variant="small">{atCup}</Type>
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
