import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from '@/components/ui/buttons/icon-button';
import { Row } from '@/components/ui/layout/row';
import { AppText } from '@/components/ui/text/app-text';
import { Icon } from '@/components/ui/text/icon';
import { colors, space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import type { SavedRecord } from '@/lib/data/records';
import { dotted } from '@/lib/format/amounts';
import { savedOn, summarizeRecord, TOOL_NAMES } from '@/lib/words/record-words';

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

interface HistoryRowProps {
  record: SavedRecord;
  onOpen: (record: SavedRecord) => void;
  onDelete: (record: SavedRecord) => void;
}

export function HistoryRow({ record, onOpen, onDelete }: HistoryRowProps): ReactElement {
  const units = useUnits();
  const swipeable = useRef<SwipeableMethods>(null);
  const { result, shot, note } = summarizeRecord(record, units);
  const [tool, date] = [TOOL_NAMES[record.kind], savedOn(record)];

  // The list reuses a row for another record, and must not hand it over half swiped.
  useLayoutEffect(() => swipeable.current?.reset(), [record.id]);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDeleteCue}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onDelete(record);
      }}
      childrenContainerStyle={styles.row}
    >
      <Pressable
        testID="history-row"
        accessibilityRole="button"
        accessibilityLabel={dotted(tool, result, shot, note, date)}
        accessibilityActions={DELETE_ACTION}
        onAccessibilityAction={() => onDelete(record)}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
        onPress={() => onOpen(record)}
      >
        <Row style={styles.heading}>
          <AppText variant="caption" color={colors.pine}>
            {tool}
          </AppText>
          <AppText variant="fine">{date}</AppText>
        </Row>
        <AppText variant="heading">{result}</AppText>
        <AppText variant="small">{shot}</AppText>
        {note !== '' && <AppText numberOfLines={2}>{note}</AppText>}
      </Pressable>
      <IconButton
        icon="trash-2"
        label={`Delete ${tool}, ${date}`}
        style={styles.bin}
        onPress={() => onDelete(record)}
      />
    </Swipeable>
  );
}

function renderDeleteCue(): ReactElement {
  return (
    <View aria-hidden style={styles.cue}>
      <Icon name="trash-2" size={22} color={colors.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  summary: { flex: 1, gap: 2, paddingLeft: space.md, paddingVertical: 12 },
  heading: { justifyContent: 'flex-start' },
  pressed: { opacity: 0.6 },
  bin: { alignSelf: 'center', marginRight: space.xs },
  cue: { width: 88, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.error },
});
