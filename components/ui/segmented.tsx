import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, ink, space } from '@/constants/theme';

import { optionInk, OptionTile } from './option-tile';
import { Type } from './type';
import { useViewport } from './use-viewport';

export interface Choice<T> {
  value: T;
  label: string;
  detail?: string;
}

export interface ChoiceProps<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** Two or three choices that share a track. */
export function Segmented<T>({ label, choices, value, onChange }: ChoiceProps<T>): ReactElement {
  const { isLargeType } = useViewport();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isLargeType && styles.row]}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <OptionTile
            key={choice.label}
            label={choice.detail ? `${choice.label} · ${choice.detail}` : choice.label}
            isChosen={isChosen}
            style={[styles.segment, !isLargeType && styles.share]}
            onPress={() => onChange(choice.value)}
          >
            <Type variant="control" color={optionInk(isChosen)}>
              {choice.label}
            </Type>
            {choice.detail && (
              <Type variant="fine" color={optionInk(isChosen)}>
                {choice.detail}
              </Type>
            )}
          </OptionTile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: CORNER, backgroundColor: ink.recess },
  row: { flexDirection: 'row' },
  share: { flex: 1 },
  segment: { padding: space.xs, borderColor: ink.recess, backgroundColor: ink.recess },
});
