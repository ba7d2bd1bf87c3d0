import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BareInput } from '@/components/ui/fields/bare-input';
import { FieldProblem } from '@/components/ui/fields/field-problem';
import { useNumberField, type NumberFieldProps } from '@/components/ui/fields/use-number-field';
import { useStripScroll } from '@/components/ui/fields/use-strip-scroll';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { colors, CORNER, serif, space } from '@/constants/theme';
import { fromShown, isValid } from '@/lib/forms/entry';
import { toShown } from '@/lib/golf/units';
import { useStableCallback } from '@/lib/use-stable-callback';

import { RULER, RulerMarks } from './ruler-marks';

const NUMBER_WIDTH = 92;
const BORDER = 1;

/** A distance on a tape that slides under a needle, beside its number, which can be typed. */
export function DistanceRuler(props: NumberFieldProps & { onFocus: () => void }): ReactElement {
  const { label, range, value, onChange, onFocus } = props;
  const { name, units, unit, input, problem } = useNumberField(props);
  const { width, fontScale, isLargeType } = useViewport();
  const tapeWidth = width - 2 * (space.md + BORDER) - (isLargeType ? 0 : NUMBER_WIDTH);
  const height = RULER.height * fontScale;
  const last = toShown(range.max, unit, 1);
  const shown = isValid(value) ? toShown(value, unit, 1) : null;

  const setTo = useStableCallback((picked: number) =>
    onChange(fromShown(picked, range, units), 'thumb'),
  );
  const { scroller, scrollProps, nearMiddle } = useStripScroll({
    pitch: RULER.pitch,
    chosen: shown,
    onSlide: setTo,
  });

  return (
    <View>
      <View style={[styles.frame, !isLargeType && styles.row, !!problem && styles.invalid]}>
        <View style={!isLargeType && styles.number}>
          <BareInput
            {...input}
            onFocus={onFocus}
            style={[styles.input, { height, paddingTop: 14 * fontScale }]}
          />
          <AppText variant="caption" aria-hidden style={styles.label}>
            {label}
          </AppText>
          <AppText variant="fine" aria-hidden style={styles.unit}>
            {unit.symbol}
          </AppText>
        </View>
        <View style={[styles.tape, { width: tapeWidth }]}>
          <ScrollView
            ref={scroller}
            aria-label={name}
            contentContainerStyle={{ width: tapeWidth + last * RULER.pitch, height }}
            {...scrollProps}
          >
            <RulerMarks
              chosen={shown !== null && shown % RULER.markEvery === 0 ? shown : null}
              unit={unit}
              middle={Math.round(nearMiddle / RULER.markEvery)}
              last={last}
              zeroAt={tapeWidth / 2}
              onPick={setTo}
            />
          </ScrollView>
          <View style={styles.needle} />
        </View>
      </View>
      <FieldProblem text={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: BORDER,
    borderRadius: CORNER,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row' },
  invalid: { borderColor: colors.error },
  number: { width: NUMBER_WIDTH },
  input: {
    width: '100%',
    padding: 0,
    paddingLeft: 10,
    fontFamily: serif.bold,
    fontSize: 20,
    color: colors.text,
  },
  label: { position: 'absolute', top: space.xs, left: 10, pointerEvents: 'none' },
  unit: { position: 'absolute', bottom: 7, right: space.sm, pointerEvents: 'none' },
  tape: { backgroundColor: colors.recess },
  needle: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: 3,
    height: 22,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    backgroundColor: colors.pine,
    pointerEvents: 'none',
  },
});
