import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ink, space } from '@/constants/theme';
import { isValid, type Entry } from '@/lib/forms/entry';
import { directionWord, type Directions } from '@/lib/words/amounts';

import { Icon } from './icon';
import { Tappable } from './tappable';
import { Type } from './type';
import { useSteady } from './use-steady';

interface DirectionToggleProps {
  name: string;
  value: Entry;
  directions: Directions;
  onFlip: (value: number) => void;
}

/** Says which way a signed value goes, and turns it round at a tap. */
export function DirectionToggle(props: DirectionToggleProps): ReactElement {
  const { name, value, directions, onFlip } = props;
  const sign = isValid(value) ? Math.sign(value) : 0;
  const word = isValid(value) ? directionWord(sign, directions) : '';
  const opposite = directionWord(-sign, directions).toLowerCase();
  const flip = useSteady(() => isValid(value) && onFlip(-value));

  return (
    <Tappable
      label={sign === 0 ? `${name}: ${word}` : `${name}: ${word}. Switch to ${opposite}`}
      disabled={sign === 0}
      style={styles.toggle}
      onPress={flip}
    >
      <Type variant="link">{word}</Type>
      {sign !== 0 && <Icon name="repeat" size={13} color={ink.pine} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
