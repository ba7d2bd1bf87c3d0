import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/buttons/icon-button';
import { Tappable } from '@/components/ui/buttons/tappable';
import { Row } from '@/components/ui/layout/row';
import { AppText } from '@/components/ui/text/app-text';
import { colors, space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import type { SavedRecord } from '@/lib/data/records';
import { dotted } from '@/lib/format/amounts';
import { savedOn, summarizeRecord, TOOL_NAMES } from '@/lib/words/record-words';

import { SwipeToDelete } from './swipe-to-delete';

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

interface HistoryRowProps {
  record: SavedRecord;
  onOpen: (record: SavedRecord) => void;
  onDelete: (record: SavedRecord) => void;
}

export function HistoryRow({ record, onOpen, onDelete }: HistoryRowProps): ReactElement {
  const units = useUnits();
  // A mouse still clicks at the end of a swipe.
  const [wasSwiped, setSwiped] = useState(false);
  const { result, shot } = summarizeRecord(record, units);
  const note = dotted(record.note, record.kind === 'caddy' && record.notes);
  const [tool, date] = [TOOL_NAMES[record.kind], savedOn(record)];

  return (
    <SwipeToDelete onSwipeStart={() => setSwiped(true)} onDelete={() => onDelete(record)}>
      <Tappable
        testID="history-row"
        label={dotted(tool, result, shot, note, date)}
        accessibilityActions={DELETE_ACTION}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete(record)
        }
        style={styles.summary}
        onPressIn={() => setSwiped(false)}
        onPress={() => !wasSwiped && onOpen(record)}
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
      </Tappable>
      <IconButton
        icon="trash-2"
        label={`Delete ${tool}, ${date}`}
        style={styles.bin}
        onPress={() => onDelete(record)}
      />
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2, paddingLeft: space.md, paddingVertical: 12 },
  heading: { justifyContent: 'flex-start' },
  bin: { alignSelf: 'center', marginRight: space.xs },
});
