import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/text/app-text';
import { Icon } from '@/components/ui/text/icon';
import { colors, space } from '@/constants/theme';

import { Tappable } from './tappable';

interface ListItemProps {
  title: string;
  detail?: string;
  /** Makes the row a switch. */
  isOn?: boolean;
  color?: string;
  onPress: () => void;
}

export function ListItem({ title, detail, isOn, color, onPress }: ListItemProps): ReactElement {
  const isSwitch = isOn !== undefined;
  return (
    <Tappable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isOn}
      label={detail ? `${title}. ${detail}` : title}
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.text}>
        <AppText variant="heading" color={color}>
          {title}
        </AppText>
        {detail && <AppText variant="small">{detail}</AppText>}
      </View>
      {isSwitch ? (
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.knob} />
        </View>
      ) : (
        <Icon name="chevron-right" color={colors.caption} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  text: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.pine },
  knob: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.card },
});
