import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { colors, serif, space, TOUCH_SIZE } from '@/constants/theme';

import { BareInput } from './bare-input';
import { DirectionToggle } from './direction-toggle';
import { FieldProblem } from './field-problem';
import { useNumberField, type NumberFieldProps } from './use-number-field';

/** Every row gives its number the same width, so that the controls beside them line up. */
export const NUMBER_WIDTH = 96;
const LABEL_HEIGHT = 17;

export interface NumberRowProps extends NumberFieldProps {
  /** A few characters after the number. */
  hint?: string | null;
}

/** A labeled number that can be typed, and beside it the controls that set it by thumb. */
export function NumberRow(props: NumberRowProps & { children: ReactNode }): ReactElement {
  const { label, hint, value, directions, onChange, children } = props;
  const { name, unit, input, problem } = useNumberField(props);
  const { fontScale, isLargeType } = useViewport();

  return (
    <View>
      <View style={isLargeType ? styles.stacked : styles.row}>
        <View style={[styles.row, !isLargeType && { width: NUMBER_WIDTH * fontScale }]}>
          <View style={styles.typed}>
            <View aria-hidden style={styles.behind}>
              <AppText variant="caption" style={styles.label}>
                {label}
              </AppText>
              <View style={styles.line}>
                {/* An unseen copy of the text, which draws its underline and places its unit. */}
                <View style={styles.underline}>
                  <AppText style={[styles.numeral, styles.unseen]}>
                    {input.value.slice(0, 6)}
                  </AppText>
                </View>
                <AppText variant="fine">{hint ? ` ${hint}` : unit.symbol}</AppText>
              </View>
            </View>
            <BareInput
              {...input}
              style={[
                styles.numeral,
                styles.input,
                { height: TOUCH_SIZE * fontScale, paddingTop: LABEL_HEIGHT * fontScale },
                !!problem && styles.invalid,
              ]}
            />
          </View>
          {directions && (
            <DirectionToggle
              isStacked
              name={name}
              value={value}
              directions={directions}
              onFlip={(flipped) => onChange(flipped, 'thumb')}
            />
          )}
        </View>
        <View style={!isLargeType && styles.controls}>{children}</View>
      </View>
      <FieldProblem text={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stacked: { gap: space.xs },
  typed: { flex: 1, minWidth: TOUCH_SIZE },
  behind: { position: 'absolute', inset: 0 },
  label: { lineHeight: LABEL_HEIGHT },
  line: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  underline: { borderBottomWidth: 1, borderColor: colors.outline },
  numeral: { fontFamily: serif.bold, fontSize: 18, color: colors.pine },
  unseen: { lineHeight: 25, opacity: 0 },
  input: { position: 'relative', width: '100%', padding: 0 },
  invalid: { color: colors.error },
  controls: { flex: 1 },
});
