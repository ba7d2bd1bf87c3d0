import { useRef, useState, type ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';

import { useFocusReport, type FieldHandle } from '@/components/ui/layout/field-scroll';
import { colors } from '@/constants/theme';

/** The base of every typed field: it has a label, and stays in view above the keyboard. */
export function BareInput(props: TextInputProps & { label: string }): ReactElement {
  const { label, onFocus, onBlur, ...input } = props;
  const field = useRef<FieldHandle>(null);
  const reportFocus = useFocusReport();
  const [isFocused, setFocused] = useState(false);

  const textInput = (
    <TextInput
      ref={field}
      aria-label={label}
      placeholderTextColor={colors.caption}
      autoComplete="off"
      onFocus={(event) => {
        setFocused(true);
        reportFocus(field.current);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        reportFocus(null);
        onBlur?.(event);
      }}
      {...input}
    />
  );
  if (Platform.OS !== 'android' || input.inputMode !== 'decimal') return textInput;

  // On Android a centered or right-aligned input keeps a touch that was meant to scroll the page.
  return (
    <View>
      {textInput}
      {!isFocused && (
        <Pressable
          testID={`focus-${label}`}
          accessible={false}
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={() => field.current?.focus()}
        />
      )}
    </View>
  );
}
