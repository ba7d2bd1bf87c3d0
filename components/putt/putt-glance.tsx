import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveAnswer } from '@/components/ui/feedback/live-answer';
import { NoAnswer } from '@/components/ui/feedback/no-answer';
import { Row } from '@/components/ui/layout/row';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { FRINGE_WIDTH, Turf } from '@/components/ui/pictures/turf';
import { AppText } from '@/components/ui/text/app-text';
import { useUnits } from '@/lib/data/profile';
import type { PuttReading, Unsaved } from '@/lib/data/records';
import { sketchPutt } from '@/lib/drawing/putt-sketch';
import type { Outcome } from '@/lib/forms/entry';
import { aimAtCup, aimHeadline, describePutt } from '@/lib/words/putt-words';

import { PaceFigure } from './pace-figure';
import { PuttPicture } from './putt-picture';
import { StrokeFigure } from './stroke-figure';
import { usePuttLayout } from './use-putt-layout';

/** As a share of its height. A short picture is narrower too, so the words keep to one line. */
const WIDEST_TURF = 0.66;
/** From this height the aim is set larger, with its side on a second line. */
const HERO_FROM = 216;

interface PuttGlanceProps {
  reading: Outcome<Unsaved<PuttReading>>;
  /** The segment whose inputs show, where there are several. */
  selected: number | undefined;
}

/** The live answer above the inputs. */
export function PuttGlance({ reading, selected }: PuttGlanceProps): ReactElement {
  const units = useUnits();
  const { width: column, isLargeType } = useViewport();
  const { glanceHeight: height } = usePuttLayout(selected !== undefined);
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
            marked={selected}
            description={describePutt(putt, units)}
          />
        </Turf>
      )}
      <View style={styles.words}>
        <LiveAnswer spoken={`${headline}. ${atCup}`}>
          <AppText variant="caption">Aim, from center</AppText>
          {height >= HERO_FROM ? (
            <AppText variant="hero">{headline.replace(/ (?=\S+$)/, ' \n')}</AppText>
          ) : (
            <AppText variant="answer" style={headline.length > 10 && styles.long}>
              {headline}
            </AppText>
          )}
          <AppText variant="small">{atCup}</AppText>
        </LiveAnswer>
        <Row>
          <PaceFigure paceFt={putt.paceFt} adjustedFt={putt.adjustedFt} />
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
