import { memo, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { optionColor, OptionTile } from '@/components/ui/buttons/option-tile';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { space, TOUCH_SIZE } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import { directionWord, withHalves, withUnit, type Directions } from '@/lib/format/amounts';
import { isValid, thumbValues } from '@/lib/forms/entry';
import { clamp } from '@/lib/golf/rounding';
import { toShown, unitOf, type Unit } from '@/lib/golf/units';
import { useStableCallback } from '@/lib/use-stable-callback';

import { NUMBER_WIDTH, NumberRow, type NumberRowProps } from './number-row';
import { useStripScroll } from './use-strip-scroll';

/** A strip scrolls in notches of half a tile, and holds its chosen tile this many from the left. */
const LEAD_NOTCHES = 4;
/** Tiles are drawn this far either side of the middle: about a screen beyond each edge. */
const DRAWN_TILES = 10;

/** A strip of values to tap or slide, beside a number that can be typed. */
export function NumberStrip(props: NumberRowProps): ReactElement {
  const { label, spokenLabel: name = label, range, value, directions, onChange } = props;
  const units = useUnits();
  const unit = unitOf(range.measure, units);
  const { width, fontScale, isLargeType } = useViewport();
  const values = useMemo(() => thumbValues(range, units), [range, units]);
  const stripWidth = width - space.md - (isLargeType ? 0 : NUMBER_WIDTH * fontScale);
  const tileWidth = TOUCH_SIZE * fontScale;
  const notch = (tileWidth + space.xs) / 2;

  // A strip that rests at zero would be half empty. So it starts at the left, and its first tiles
  // pass in one notch each while the choice drifts to the middle.
  const quickTiles = range.min === 0 ? LEAD_NOTCHES : 0;
  const notchOf = (index: number): number => Math.max(index, 2 * index - quickTiles);
  const indexAt = (stop: number): number =>
    clamp(Math.min(stop, Math.floor((stop + quickTiles) / 2)), 0, values.length - 1);

  const { scroller, scrollProps, nearMiddle } = useStripScroll({
    pitch: notch,
    chosen: isValid(value) ? notchOf(nearestIndex(values, value)) : null,
    onSlide(stop) {
      const slidTo = values[indexAt(stop)] ?? range.min;
      if (slidTo !== value) onChange(slidTo, 'thumb');
    },
  });
  const middle = indexAt(nearMiddle);
  const onPick = useStableCallback((picked: number) => onChange(picked, 'thumb'));

  return (
    <NumberRow {...props}>
      <ScrollView
        ref={scroller}
        aria-label={name}
        decelerationRate="fast"
        style={styles.strip}
        contentContainerStyle={{
          width: stripWidth + notch * notchOf(values.length - 1),
          height: tileWidth,
        }}
        {...scrollProps}
      >
        {values.map(
          (each, index) =>
            Math.abs(index - middle) <= DRAWN_TILES && (
              <Tile
                key={each}
                value={each}
                unit={unit}
                directions={directions}
                left={(LEAD_NOTCHES - quickTiles + 2 * index) * notch}
                width={tileWidth}
                isChosen={each === value}
                onPick={onPick}
              />
            ),
        )}
      </ScrollView>
    </NumberRow>
  );
}

interface TileProps {
  value: number;
  unit: Unit;
  directions: Directions | undefined;
  left: number;
  width: number;
  isChosen: boolean;
  onPick: (value: number) => void;
}

const Tile = memo(function Tile(props: TileProps): ReactElement {
  const { value, unit, directions, left, width, isChosen, onPick } = props;
  const size = toShown(Math.abs(value), unit);
  const direction = directions ? directionWord(value, directions) : '';
  const isLevel = directions !== undefined && value === 0;
  const arrow = value > 0 ? '↑' : '↓';

  return (
    <OptionTile
      label={isLevel ? direction : `${withUnit(String(size), unit)} ${direction}`.trim()}
      isChosen={isChosen}
      // The keyboard's way in is the typed number, not a tab stop on every tile.
      tabIndex={-1}
      style={[styles.tile, { left, width }]}
      onPress={() => onPick(value)}
    >
      <AppText variant="control" color={optionColor(isChosen)}>
        {isLevel ? direction : (directions ? arrow : '') + withHalves(size)}
      </AppText>
    </OptionTile>
  );
});

function nearestIndex(values: readonly number[], target: number): number {
  const gaps = values.map((value) => Math.abs(value - target));
  return gaps.indexOf(Math.min(...gaps));
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginRight: -space.md },
  tile: { position: 'absolute', top: 0, bottom: 0 },
});
