import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER, ink, space } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Type } from './type';

const LABEL_INK = {
  primary: ink.card,
  danger: ink.card,
  secondary: ink.text,
  compact: ink.text,
  link: ink.pine,
};

interface ButtonProps {
  label: string;
  /** For a screen reader, where the label leans on what is around it. */
  spokenLabel?: string;
  look?: keyof typeof LABEL_INK;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, spokenLabel = label, look = 'primary', icon, disabled, onPress } = props;
  const isSmall = look === 'compact' || look === 'link';
  const color = disabled ? ink.second : LABEL_INK[look];

  return (
    <Tappable
      label={spokenLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, !isSmall && styles.large, styles[look], disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={isSmall ? 16 : 18} color={color} />}
      <Type variant={isSmall ? 'link' : 'heading'} color={color} style={styles.label}>
        {label}
      </Type>
    </Tappable>
  );
}

const outlined = { borderWidth: 1, borderColor: ink.outline, backgroundColor: ink.card };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1, textAlign: 'center' },
  large: { minHeight: 52, paddingHorizontal: space.md, borderRadius: CORNER },
  primary: { flexGrow: 6, backgroundColor: ink.pine },
  danger: { flexGrow: 6, backgroundColor: ink.error },
  secondary: { flexGrow: 1, ...outlined },
  compact: { paddingHorizontal: 10, borderRadius: CORNER, ...outlined },
  link: { justifyContent: 'flex-start' },
  disabled: { backgroundColor: ink.hairline, borderColor: ink.hairline },
});
