import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/icon-button';
import { useHoldRepeat } from '@/components/ui/buttons/use-hold-repeat';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { colors, CORNER, serif, space, TOUCH_SIZE } from '@/constants/theme';
import { isValid, stepFrom } from '@/lib/forms/entry';

import { BareInput } from './bare-input';
import { DirectionToggle } from './direction-toggle';
import { FieldProblem } from './field-problem';
import { Labeled } from './labeled';
import { useNumberField, type NumberFieldProps } from './use-number-field';

/** On a range of more steps than `fromSteps`, a long hold takes bigger strides. */
const STRIDE = { steps: 5, afterRepeats: 10, fromSteps: 150 };

/** A number between two buttons that repeat while held. Tap the number to type it. */
export function Stepper(props: NumberFieldProps): ReactElement {
  const { label, range, value, directions, onChange } = props;
  const { name, units, unit, number, input, problem } = useNumberField(props);
  const { fontScale } = useViewport();

  function step(direction: number, repeats: number): void {
    if (number === undefined) return;
    const isLongRange = (range.max - range.min) / range.step[units] > STRIDE.fromSteps;
    const steps = isLongRange && repeats > STRIDE.afterRepeats ? STRIDE.steps : 1;
    onChange(stepFrom(number, direction * steps, range, units), 'thumb');
  }
  const down = useHoldRepeat((repeats) => step(-1, repeats));
  const up = useHoldRepeat((repeats) => step(1, repeats));

  return (
    <View>
      <Labeled label={label}>
        <View style={[styles.frame, !!problem && styles.invalid]}>
          <IconButton
            label={`Decrease ${name}`}
            icon={directions ? 'arrow-down' : 'minus'}
            repeats
            style={styles.button}
            {...down}
          />
          <View style={styles.number}>
            <BareInput
              {...input}
              style={[
                styles.input,
                { height: 48 * fontScale, paddingBottom: unit.symbol ? 13 * fontScale : 0 },
              ]}
            />
            <AppText variant="fine" aria-hidden style={styles.unit}>
              {unit.symbol}
              {directions && isValid(value) && value !== 0 && (value > 0 ? ' up' : ' down')}
            </AppText>
          </View>
          <IconButton
            label={`Increase ${name}`}
            icon={directions ? 'arrow-up' : 'plus'}
            repeats
            style={styles.button}
            {...up}
          />
        </View>
      </Labeled>
      <FieldProblem text={problem} />
      {directions && (
        <DirectionToggle
          name={name}
          value={value}
          directions={directions}
          onFlip={(flipped) => onChange(flipped, 'thumb')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: CORNER,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  button: { width: '28%', backgroundColor: colors.recess },
  number: { flex: 1, minWidth: TOUCH_SIZE },
  input: {
    width: '100%',
    padding: 0,
    textAlign: 'center',
    fontFamily: serif.bold,
    fontSize: 20,
    color: colors.text,
  },
  unit: { position: 'absolute', bottom: space.xs, alignSelf: 'center', pointerEvents: 'none' },
});
