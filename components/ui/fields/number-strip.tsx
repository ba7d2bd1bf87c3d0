import { memo, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { optionColor, OptionTile } from '@/components/ui/buttons/option-tile';
import { Row } from '@/components/ui/layout/row';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { Icon } from '@/components/ui/text/icon';
import { colors, serif, space, TOUCH_SIZE } from '@/constants/theme';
import { directionWord, withHalves, withUnit, type Directions } from '@/lib/format/amounts';
import { isValid, thumbValues } from '@/lib/forms/entry';
import { toShown, type Unit } from '@/lib/golf/units';
import { useStableCallback } from '@/lib/use-stable-callback';

import { BareInput } from './bare-input';
import { DirectionToggle } from './direction-toggle';
import { FieldProblem } from './field-problem';
import { useNumberField, type NumberFieldProps } from './use-number-field';
import { useStripScroll } from './use-strip-scroll';

const TILE = { width: 48, height: 48, gap: 6 };
/** Tiles are drawn this far either side of the middle: about a screen beyond each edge. */
const DRAWN_TILES = 11;
/** Down to this width a hint wraps in its place, and does not push the strip from under the thumb. */
const HINT_WIDTH = 80;

/** A strip of values to tap or slide, under a number that can be typed. */
export function NumberStrip(props: NumberFieldProps & { hint?: string | null }): ReactElement {
  const { label, hint, range, value, directions, onChange } = props;
  const { name, units, unit, input, problem } = useNumberField(props);
  const { width, fontScale, isShort } = useViewport();
  const values = useMemo(() => thumbValues(range, units), [range, units]);
  const tileWidth = TILE.width * fontScale;
  const pitch = tileWidth + TILE.gap;
  const leadIn = (width - tileWidth) / 2;

  const { scroller, handlers, nearMiddle, release } = useStripScroll({
    pitch,
    chosen: isValid(value) ? nearestIndex(values, value) : null,
    onSlide: (stop) => onChange(values[stop] ?? (stop < 0 ? range.min : range.max), 'thumb'),
  });

  const onPick = useStableCallback((picked: number) => {
    release();
    onChange(picked, 'thumb');
  });

  return (
    <View>
      <Row>
        <AppText variant="caption">{label}</AppText>
        {hint && (
          <AppText variant="small" style={{ flexGrow: 1, flexBasis: HINT_WIDTH * fontScale }}>
            {hint}
          </AppText>
        )}
        <View style={styles.typed}>
          {directions && (
            <DirectionToggle name={name} value={value} directions={directions} onFlip={onPick} />
          )}
          <BareInput
            {...input}
            style={[styles.input, { width: 54 * fontScale }, !!problem && styles.invalid]}
          />
          <AppText variant="link" aria-hidden>
            {unit.symbol}
          </AppText>
          <Icon name="edit-2" size={12} color={colors.caption} />
        </View>
      </Row>
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={0}
        role="radiogroup"
        aria-label={name}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        decelerationRate="fast"
        style={styles.strip}
        contentContainerStyle={{
          width: width + pitch * (values.length - 1),
          height: (isShort ? TOUCH_SIZE : TILE.height) * fontScale,
        }}
        {...handlers}
      >
        <View style={[styles.leadIn, { width: leadIn - TILE.gap }]}>
          <AppText variant="fine" aria-hidden style={styles.leadInText}>
            Tap or slide
          </AppText>
        </View>
        {values.map(
          (each, index) =>
            Math.abs(index - nearMiddle) <= DRAWN_TILES && (
              <Tile
                key={each}
                value={each}
                unit={unit}
                directions={directions}
                left={leadIn + index * pitch}
                width={tileWidth}
                isChosen={each === value}
                onPick={onPick}
              />
            ),
        )}
      </ScrollView>
      <FieldProblem text={problem} />
    </View>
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
  typed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    marginLeft: 'auto',
  },
  input: {
    minHeight: TOUCH_SIZE,
    padding: 0,
    textAlign: 'right',
    fontFamily: serif.bold,
    fontSize: 18,
    color: colors.pine,
  },
  invalid: { color: colors.error },
  strip: { flexGrow: 0, marginHorizontal: -space.md },
  leadIn: { justifyContent: 'center', paddingRight: space.sm },
  leadInText: { textAlign: 'right' },
  tile: { position: 'absolute', top: 0, bottom: 0 },
});
