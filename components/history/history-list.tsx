import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigate } from '@/components/ui/hooks/use-navigate';
import { DeleteSheet } from '@/components/ui/layout/delete-sheet';
import { AppText } from '@/components/ui/text/app-text';
import { TOOL_ROUTES } from '@/constants/routes';
import { space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import { deleteRecord, newestFirst, useRecords } from '@/lib/data/record-store';
import type { SavedRecord, Tool } from '@/lib/data/records';
import { dotted } from '@/lib/format/amounts';
import { openRecord } from '@/lib/shot/requests';
import { useStableCallback } from '@/lib/use-stable-callback';
import { savedOn, summarizeRecord, TOOL_NAMES } from '@/lib/words/record-words';

import { HistoryRow } from './history-row';

const FOLLOWS_DATA = { disabled: true };

/** Where the list stood when a record was opened from it. */
export interface ListPlace {
  newestId: string | undefined;
  index: number;
  /** How far the row at `index` had scrolled off the top. */
  viewOffset: number;
}

export interface HistoryListProps {
  /** Shows one tool's records, or with null all of them. */
  tool: Tool | null;
  place: ListPlace | null;
  onLeave: (place: ListPlace) => void;
}

export function HistoryList({ tool, place, onLeave }: HistoryListProps): ReactElement {
  const list = useRef<FlashListRef<SavedRecord>>(null);
  const units = useUnits();
  const navigate = useNavigate();
  const byId = useRecords((store) => store.byId);
  const all = useMemo(() => newestFirst(byId.values()), [byId]);
  const records = useMemo(
    () => (tool ? all.filter(({ kind }) => kind === tool) : all),
    [all, tool],
  );
  const [deleting, setDeleting] = useState<SavedRecord | null>(null);
  // A shot saved since then is what the golfer has come to see.
  const [start] = useState(place?.newestId === records[0]?.id ? place : null);

  const shownTool = useRef(tool);
  useLayoutEffect(() => {
    if (shownTool.current !== tool) list.current?.scrollToOffset({ offset: 0, animated: false });
    shownTool.current = tool;
  }, [tool]);

  const open = useStableCallback((record: SavedRecord) => {
    if (list.current) {
      const index = list.current.getFirstVisibleIndex();
      const rowTop = list.current.getLayout(index)?.y ?? 0;
      const viewOffset = list.current.getAbsoluteLastScrollOffset() - rowTop;
      onLeave({ newestId: records[0]?.id, index, viewOffset });
    }
    openRecord(record);
    navigate(TOOL_ROUTES[record.kind]);
  });

  return (
    <>
      <FlashList
        ref={list}
        data={records}
        keyExtractor={({ id }) => id}
        initialScrollIndex={start?.index}
        initialScrollIndexParams={start}
        maintainVisibleContentPosition={FOLLOWS_DATA}
        renderItem={({ item }) => <HistoryRow record={item} onOpen={open} onDelete={setDeleting} />}
        ListEmptyComponent={<EmptyHistory tool={all.length > 0 ? tool : null} />}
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

/** With `tool`, the list is empty only because of its filter. */
function EmptyHistory({ tool }: { tool: Tool | null }): ReactElement {
  return (
    <View style={styles.empty}>
      <AppText variant="figure" style={styles.centered}>
        {tool ? `Nothing saved from ${TOOL_NAMES[tool]}` : 'No saved reads yet'}
      </AppText>
      <AppText variant="small" style={styles.centered}>
        {tool
          ? 'Your other reads are under All.'
          : 'Tap Save in a tool, and the shot will be here.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: space.sm, padding: space.lg, paddingTop: 3 * space.xl },
  centered: { textAlign: 'center' },
});
