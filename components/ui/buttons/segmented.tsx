import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { CORNER, colors } from '@/constants/theme';
import { dotted } from '@/lib/format/amounts';
import { useStableCallback } from '@/lib/use-stable-callback';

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
  const onPick = useStableCallback((index: number) => {
    const choice = choices[index];
    if (choice) onChange(choice.value);
  });

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isLargeType && styles.row]}>
      {choices.map((choice, index) => (
        <Option
          key={choice.label}
          index={index}
          label={choice.label}
          detail={choice.detail}
          isChosen={choice.value === value}
          isInRow={!isLargeType}
          onPick={onPick}
        />
      ))}
    </View>
  );
}

interface OptionProps extends Omit<Choice<unknown>, 'value'> {
  index: number;
  isChosen: boolean;
  isInRow: boolean;
  onPick: (index: number) => void;
}

const Option = memo(function Option(props: OptionProps): ReactElement {
  const { index, label, detail, isChosen, isInRow, onPick } = props;
  return (
    <OptionTile
      label={dotted(label, detail)}
      isChosen={isChosen}
      style={[styles.segment, isInRow && styles.share]}
      onPress={() => onPick(index)}
    >
      <AppText variant="control" color={optionColor(isChosen)}>
        {label}
      </AppText>
      {detail && (
        <AppText variant="fine" color={optionColor(isChosen)} style={styles.detail}>
          {detail}
        </AppText>
      )}
    </OptionTile>
  );
});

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
