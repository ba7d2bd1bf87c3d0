import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigate } from '@/components/ui/hooks/use-navigate';
import { DeleteSheet } from '@/components/ui/layout/delete-sheet';
import { AppText } from '@/components/ui/text/app-text';
import { TOOL_ROUTES } from '@/constants/routes';
import { space } from '@/constants/theme';
import { deleteRecord } from '@/lib/data/lifecycle';
import { reopenRecord } from '@/lib/data/open-shots';
import { useUnits } from '@/lib/data/profile';
import type { SavedRecord, Tool } from '@/lib/data/records';
import { dotted } from '@/lib/format/amounts';
import { savedOn, summarizeRecord, TOOL_NAMES } from '@/lib/words/record-words';

import { HistoryRow } from './history-row';

const FOLLOWS_DATA = { disabled: true };

interface HistoryListProps {
  records: readonly SavedRecord[];
  /** Shows one tool's records, or with null all of them. */
  tool: Tool | null;
}

export function HistoryList({ records, tool }: HistoryListProps): ReactElement {
  const list = useRef<FlashListRef<SavedRecord>>(null);
  const units = useUnits();
  const navigate = useNavigate();
  const [deleting, setDeleting] = useState<SavedRecord | null>(null);

  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [tool]);

  function open(record: SavedRecord): void {
    reopenRecord(record);
    navigate(TOOL_ROUTES[record.kind]);
  }

  return (
    <>
      <FlashList
        ref={list}
        data={tool ? records.filter(({ kind }) => kind === tool) : records}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={FOLLOWS_DATA}
        renderItem={({ item }) => <HistoryRow record={item} onOpen={open} onDelete={setDeleting} />}
        ListEmptyComponent={EmptyHistory}
      />
      {deleting && (
        <DeleteSheet
          title="Delete this read?"
          detail={dotted(
            TOOL_NAMES[deleting.kind],
            summarizeRecord(deleting, units).result,
            savedOn(deleting),
          )}
          onDelete={() => deleteRecord(deleting)}
          onClose={() => setDeleting(null)}
        />
      )}
    </>
  );
}

function EmptyHistory(): ReactElement {
  return (
    <View style={styles.empty}>
      <AppText variant="figure" style={styles.centered}>
        No saved reads yet
      </AppText>
      <AppText variant="small" style={styles.centered}>
        Tap Save in a tool, and the shot will be here.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: space.sm, padding: space.lg, paddingTop: 3 * space.xl },
  centered: { textAlign: 'center' },
});
