import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ink, space } from '@/constants/theme';

import { Icon } from './icon';
import { Tappable } from './tappable';
import { Type } from './type';

interface MenuLineProps {
  title: string;
  detail?: string;
  /** Makes the row a switch. */
  isOn?: boolean;
  color?: string;
  onPress: () => void;
}

export function MenuLine({ title, detail, isOn, color, onPress }: MenuLineProps): ReactElement {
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
        <Type variant="heading" color={color}>
          {title}
        </Type>
        {detail && <Type variant="small">{detail}</Type>}
      </View>
      {isSwitch ? (
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.knob} />
        </View>
      ) : (
        <Icon name="chevron-right" color={ink.caption} />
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
    borderColor: ink.hairline,
  },
  text: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: ink.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: ink.pine },
  knob: { width: 24, height: 24, borderRadius: 12, backgroundColor: ink.card },
});
