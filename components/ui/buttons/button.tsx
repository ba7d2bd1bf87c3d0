import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/text/app-text';
import { Icon, type IconName } from '@/components/ui/text/icon';
import { CORNER, colors, space } from '@/constants/theme';

import { Tappable } from './tappable';

const LABEL_COLORS = {
  primary: colors.card,
  danger: colors.card,
  secondary: colors.text,
  compact: colors.text,
  link: colors.pine,
};

interface ButtonProps {
  label: string;
  /** For a screen reader, where the label leans on what is around it. */
  spokenLabel?: string;
  look?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, spokenLabel = label, look = 'primary', icon, disabled, onPress } = props;
  const isSmall = look === 'compact' || look === 'link';
  const color = disabled ? colors.second : LABEL_COLORS[look];

  return (
    <Tappable
      label={spokenLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, !isSmall && styles.large, styles[look], disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={isSmall ? 16 : 18} color={color} />}
      <AppText variant={isSmall ? 'link' : 'heading'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const outlined = { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1, textAlign: 'center' },
  large: { minHeight: 52, paddingHorizontal: space.md, borderRadius: CORNER },
  primary: { flexGrow: 6, backgroundColor: colors.pine },
  danger: { flexGrow: 6, backgroundColor: colors.error },
  secondary: { flexGrow: 1, ...outlined },
  compact: { paddingHorizontal: 10, borderRadius: CORNER, ...outlined },
  link: { justifyContent: 'flex-start' },
  disabled: { backgroundColor: colors.hairline, borderColor: colors.hairline },
});
