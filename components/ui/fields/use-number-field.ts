import { useEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { useUnits } from '@/lib/data/profile';
import type { Directions } from '@/lib/format/amounts';
import { isValid, readTyped, type Entry } from '@/lib/forms/entry';
import type { Range } from '@/lib/golf/ranges';
import { toShown, unitOf, type Unit, type Units } from '@/lib/golf/units';
import { useStableCallback } from '@/lib/use-stable-callback';

import { stopSliding } from './stop-sliding';

/** A phone may never blur the field, so a pause in the typing also shows what is wrong. */
const PAUSE_MS = 1500;

export type EntryMethod = 'thumb' | 'typed';

export interface NumberFieldProps {
  label: string;
  /** For a screen reader, where the label leans on what is around it. */
  spokenLabel?: string;
  range: Range;
  value: Entry;
  /** Makes the field signed: it shows a size, and these words for the direction. */
  directions?: Directions;
  /** With typed text comes the value that the field held before the typing. */
  onChange: (value: Entry, method: EntryMethod, lastGood?: number) => void;
}

interface NumberField {
  name: string;
  units: Units;
  unit: Unit;
  input: TextInputProps & { label: string; value: string };
  /** The value, or under rejected text the one that it was typed over. */
  number: number | undefined;
  /** Held back while the golfer is still typing. */
  problem: string | undefined;
}

interface Typing {
  text: string;
  entry: Entry;
  lastGood: number | undefined;
  state: 'typing' | 'paused' | 'left';
}

/** The typed side of a numeric control. */
export function useNumberField(props: NumberFieldProps): NumberField {
  const { label, spokenLabel: name = label, range, value, onChange } = props;
  const units = useUnits();
  const unit = unitOf(range.measure, units);
  const [lastTyped, setTyped] = useState<Typing | null>(null);
  // A value set any other way takes over from whatever was typed.
  const typed = lastTyped?.entry === value ? lastTyped : null;
  const isFocused = typed !== null && typed.state !== 'left';
  const number = isValid(value) ? value : typed?.lastGood;
  const settledText = isValid(value) ? String(toShown(Math.abs(value), unit)) : value.text;

  useEffect(() => {
    if (typed?.state !== 'typing' || isValid(typed.entry)) return;
    const timer = setTimeout(() => setTyped({ ...typed, state: 'paused' }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const onChangeText = useStableCallback((text: string) => {
    stopSliding();
    const lastGood = isFocused ? typed.lastGood : number;
    // Phone keypads have no minus key, so a number with no sign keeps the direction.
    const entry = readTyped(text, range, units, (lastGood ?? 0) < 0 ? -1 : 1);
    setTyped({ text, entry, lastGood, state: 'typing' });
    onChange(entry, 'typed', lastGood);
  });

  return {
    name,
    units,
    unit,
    number,
    problem: isValid(value) || typed?.state === 'typing' ? undefined : value.problem,
    input: {
      label: unit.symbol ? `${name} (${unit.symbol})` : name,
      value: isFocused ? typed.text : settledText,
      inputMode: 'decimal',
      enterKeyHint: 'done',
      selectTextOnFocus: true,
      onChangeText,
      onBlur: () => setTyped((last) => last && { ...last, state: 'left' }),
    },
  };
}
