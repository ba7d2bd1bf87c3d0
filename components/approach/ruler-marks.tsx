import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Tappable } from '@/components/ui/buttons/tappable';
import { AppText } from '@/components/ui/text/app-text';
import { colors, space } from '@/constants/theme';
import { withUnit } from '@/lib/format/amounts';
import type { Unit } from '@/lib/golf/units';

/** At this pitch a thumb can find one yard, and a fling covers 150. */
export const RULER = { pitch: 6, height: 46, markEvery: 10 };

const MARK_WIDTH = RULER.pitch * RULER.markEvery;
/** Marks are drawn this far either side of the middle: about a screen beyond each edge. */
const DRAWN_MARKS = 8;
/** Any larger, and the figures would run together. */
const MAX_TYPE_SCALE = 1.6;
const TICK = { one: 7, five: 11, ten: 16 };
const TICKS = Array.from({ length: RULER.markEvery + 1 }, (_, index) => {
  const isFive = index % RULER.markEvery === 0;
  const length = index === RULER.markEvery / 2 ? TICK.ten : TICK[isFive ? 'five' : 'one'];
  return `M${index * RULER.pitch} ${TICK.ten}v${-length}`;
}).join('');

interface RulerMarksProps {
  /** The mark that the needle is on, if any. */
  chosen: number | null;
  unit: Unit;
  /** Which mark is near the needle. */
  middle: number;
  /** The greatest distance, in the golfer's units. */
  last: number;
  zeroAt: number;
  onPick: (shown: number) => void;
}

/** The tape's tens, each of which can be tapped. */
export function RulerMarks(props: RulerMarksProps): ReactElement[] {
  const { chosen, unit, middle, last, zeroAt, onPick } = props;
  return Array.from({ length: 2 * DRAWN_MARKS + 1 }, (_, index) => middle - DRAWN_MARKS + index)
    .map((mark) => mark * RULER.markEvery)
    .filter((shown) => shown >= 0 && shown <= last)
    .map((shown) => (
      <Mark
        key={shown}
        label={withUnit(String(shown), unit)}
        isChosen={shown === chosen}
        shown={shown}
        left={zeroAt + shown * RULER.pitch - MARK_WIDTH / 2}
        onPick={onPick}
      />
    ));
}

interface MarkProps {
  label: string;
  shown: number;
  isChosen: boolean;
  left: number;
  onPick: (shown: number) => void;
}

const Mark = memo(function Mark({ label, shown, isChosen, left, onPick }: MarkProps): ReactElement {
  return (
    <Tappable
      label={label}
      role="radio"
      aria-checked={isChosen}
      // The keyboard's way in is the typed number.
      tabIndex={-1}
      style={[styles.mark, { left }]}
      onPress={() => onPick(shown)}
    >
      <AppText variant="link" color={colors.second} maxFontSizeMultiplier={MAX_TYPE_SCALE}>
        {shown}
      </AppText>
      <Svg width={MARK_WIDTH} height={TICK.ten}>
        <Path d={TICKS} stroke={colors.outline} />
      </Svg>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MARK_WIDTH,
    paddingTop: space.xs,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
