import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { AppText } from '@/components/ui/text/app-text';
import { CORNER, colors, TOUCH_SIZE } from '@/constants/theme';
import { lengthProblem } from '@/lib/forms/entry';
import { characterCount } from '@/lib/golf/ranges';

import { BareInput } from './bare-input';
import { FieldProblem } from './field-problem';
import { Labeled } from './labeled';

interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Text past the limit is flagged, never cut. */
  limit: number;
  problem?: string;
}

export function TextField({ limit, problem, ...input }: TextFieldProps): ReactElement {
  const shownProblem = lengthProblem(input.value, limit) ?? problem;
  const counter = <AppText variant="fine">{`${characterCount(input.value)}/${limit}`}</AppText>;

  return (
    <Labeled label={input.label} aside={counter}>
      <BareInput
        {...input}
        style={[styles.input, input.multiline && styles.tall, !!shownProblem && styles.invalid]}
      />
      <FieldProblem text={shownProblem} />
    </Labeled>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: CORNER,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 16,
  },
  tall: { minHeight: 66, maxHeight: 160, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
});
