import { useRef, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useFocusReport, type FieldHandle } from '@/components/ui/layout/field-scroll';
import { colors } from '@/constants/theme';

/** The base of every typed field: it has a label, and stays in view above the keyboard. */
export function BareInput(props: TextInputProps & { label: string }): ReactElement {
  const { label, onFocus, onBlur, ...input } = props;
  const field = useRef<FieldHandle>(null);
  const reportFocus = useFocusReport();

  return (
    <TextInput
      ref={field}
      aria-label={label}
      placeholderTextColor={colors.caption}
      autoComplete="off"
      onFocus={(event) => {
        reportFocus(field.current);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        reportFocus(null);
        onBlur?.(event);
      }}
      {...input}
    />
  );
}
