import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { CORNER, colors } from '@/constants/theme';

import { optionColor, OptionTile } from './option-tile';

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
            <AppText variant="control" color={optionColor(isChosen)}>
              {choice.label}
            </AppText>
            {choice.detail && (
              <AppText variant="fine" color={optionColor(isChosen)} style={styles.detail}>
                {choice.detail}
              </AppText>
            )}
          </OptionTile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: CORNER, backgroundColor: colors.recess },
  row: { flexDirection: 'row' },
  detail: { textAlign: 'center' },
  share: { flex: 1 },
  segment: {
    padding: 2,
    borderColor: colors.recess,
    backgroundColor: colors.recess,
  },
});
