import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { useUnits } from '@/lib/data/profile';
import type { Directions } from '@/lib/format/amounts';
import { isValid, readTyped, type Entry } from '@/lib/forms/entry';
import type { Range } from '@/lib/golf/ranges';
import { toShown, unitOf, type Unit, type Units } from '@/lib/golf/units';

export type EntryMethod = 'thumb' | 'typed';

export interface NumberFieldProps {
  label: string;
  /** For a screen reader, where the label leans on what is around it. */
  spokenLabel?: string;
  range: Range;
  value: Entry;
  /** Makes the field signed: it shows a size, and these words for the direction. */
  directions?: Directions;
  onChange: (value: Entry, method: EntryMethod) => void;
  onBlur?: () => void;
}

interface NumberField {
  name: string;
  units: Units;
  unit: Unit;
  input: TextInputProps & { label: string; value: string };
  /** Held back while the golfer is still typing. */
  problem: string | undefined;
}

interface Typing {
  text: string;
  entry: Entry;
  /** The direction showing when typing began. Phone keypads have no minus key. */
  direction: number;
}

/** The typed side of a numeric control. */
export function useNumberField(props: NumberFieldProps): NumberField {
  const { label, spokenLabel: name = label, range, value, onChange, onBlur } = props;
  const units = useUnits();
  const unit = unitOf(range.measure, units);
  const [lastTyped, setTyping] = useState<Typing | null>(null);
  // A value set by thumb takes over from whatever was being typed.
  const typing = lastTyped?.entry === value ? lastTyped : null;
  const settledText = isValid(value) ? String(toShown(Math.abs(value), unit)) : value.text;

  return {
    name,
    units,
    unit,
    problem: isValid(value) || typing ? undefined : value.problem,
    input: {
      label: unit.symbol ? `${name} (${unit.symbol})` : name,
      value: typing?.text ?? settledText,
      inputMode: 'decimal',
      enterKeyHint: 'done',
      selectTextOnFocus: true,
      onChangeText(text) {
        const direction = typing?.direction ?? (isValid(value) && value < 0 ? -1 : 1);
        const entry = readTyped(text, range, units, direction);
        setTyping({ text, entry, direction });
        onChange(entry, 'typed');
      },
      onBlur() {
        setTyping(null);
        onBlur?.();
      },
    },
  };
}
