import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/components/ui/buttons/tappable';
import { AppText } from '@/components/ui/text/app-text';
import { Icon } from '@/components/ui/text/icon';
import { colors, space } from '@/constants/theme';
import { directionWord, type Directions } from '@/lib/format/amounts';
import { isValid, type Entry } from '@/lib/forms/entry';
import { useStableCallback } from '@/lib/use-stable-callback';

interface DirectionToggleProps {
  name: string;
  value: Entry;
  directions: Directions;
  /** Puts the icon above a smaller word, to fit beside a number. */
  isStacked?: boolean;
  onFlip: (value: number) => void;
}

/** Says which way a signed value goes, and turns it round at a tap. */
export function DirectionToggle(props: DirectionToggleProps): ReactElement {
  const { name, value, directions, isStacked, onFlip } = props;
  const sign = isValid(value) ? Math.sign(value) : 0;
  const word = isValid(value) ? directionWord(sign, directions) : '';
  const opposite = directionWord(-sign, directions).toLowerCase();
  const flip = useStableCallback(() => isValid(value) && onFlip(-value));

  return (
    <Tappable
      label={sign === 0 ? `${name}: ${word}` : `${name}: ${word}. Switch to ${opposite}`}
      disabled={sign === 0}
      style={isStacked ? styles.stacked : styles.toggle}
      onPress={flip}
    >
      <AppText variant={isStacked ? 'fine' : 'link'} color={colors.pine}>
        {word}
      </AppText>
      {sign !== 0 && <Icon name="repeat" size={13} color={colors.pine} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  stacked: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    marginRight: space.xs,
    paddingBottom: 5,
  },
});
