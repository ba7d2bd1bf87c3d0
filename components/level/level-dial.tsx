import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { fallArrow } from '@/lib/drawing/fall-arrow';
import type { LevelSession } from '@/lib/golf/level-session';
import { gradeOf, type Slope } from '@/lib/golf/plane-roll';
import { clamp } from '@/lib/golf/rounding';

/** The dial is drawn 200 across, around the origin. */
const RADIUS = 94;
const RING = 2 * Math.PI * RADIUS;
const ARROW = { shortest: 40, perPercent: 30, longest: 140 };
const HALF_TURN = 'M22 -66A70 70 0 0 1 22 66m8 -14l-8 14l15 6';
/** The height that the rest of the sheet needs. */
const SHEET_HEIGHT = 440;

interface LevelDialProps {
  stage: LevelSession['stage']['name'];
  slope: Slope | null;
  /** From 0 to 1. The ring closes as the phone lies still. */
  progress: number;
}

/** The fall line as an arrow on the turf, or how to lay the phone until there is one. */
export function LevelDial({ stage, slope, progress }: LevelDialProps): ReactElement {
  const size = clamp(useWindowDimensions().height - SHEET_HEIGHT, 140, 300);
  return (
    // The sheet's words and figures say all that this shows.
    <View aria-hidden style={styles.dial}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle r={RADIUS} fill={colors.turf} stroke={colors.fringe} strokeWidth={8} />
        <G fill="none" stroke={colors.pine} strokeLinejoin="round">
          <Circle
            r={RADIUS}
            strokeWidth={8}
            strokeDasharray={[progress * RING, RING]}
            transform="rotate(-90)"
          />
          {slope ? (
            <Path testID="fall-line" d={arrowFor(slope)} strokeWidth={12} strokeLinecap="round" />
          ) : (
            <G strokeWidth={4} strokeLinecap="round">
              <Rect x={-26} y={-52} width={52} height={104} rx={10} fill={colors.card} />
              <Path d={`M-7 -42h14${stage === 'turning' ? HALF_TURN : ''}`} />
            </G>
          )}
        </G>
      </Svg>
    </View>
  );
}

/** On level ground, a dot. */
function arrowFor(slope: Slope): string {
  const length = Math.min(ARROW.longest, ARROW.shortest + ARROW.perPercent * gradeOf(slope));
  return fallArrow(slope, 0, 0, length) || 'M0 0h0.1';
}

const styles = StyleSheet.create({ dial: { alignSelf: 'center' } });
