import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  HistoryList,
  type HistoryListProps,
  type ListPlace,
} from '@/components/history/history-list';
import { UnreadableNotice } from '@/components/settings/unreadable-notice';
import { ChoiceStrip } from '@/components/ui/buttons/choice-strip';
import { useGoBack } from '@/components/ui/hooks/use-navigate';
import { Page } from '@/components/ui/layout/page';
import { colors, space } from '@/constants/theme';
import { loadHistory } from '@/lib/data/app-data';
import { useRecords } from '@/lib/data/record-store';
import { TOOLS, type Tool } from '@/lib/data/records';
import { closeUneditedRecords } from '@/lib/shot/requests';
import { TOOL_NAMES } from '@/lib/words/record-words';

const FILTERS = [
  { value: null, label: 'All' },
  ...TOOLS.map((tool) => ({ value: tool, label: TOOL_NAMES[tool] })),
];

export function HistoryScreen(): ReactElement | null {
  const [tool, setTool] = useState<Tool | null>(null);
  const [place, setPlace] = useState<ListPlace | null>(null);
  // Out of sight, every row measures zero, and the list would mount them all to fill itself.
  return useIsFocused() ? (
    <HistoryPage tool={tool} place={place} onFilter={setTool} onLeave={setPlace} />
  ) : null;
}

function HistoryPage(
  props: HistoryListProps & { onFilter: (tool: Tool | null) => void },
): ReactElement {
  const { onFilter, ...list } = props;
  const { isLoaded, unreadable } = useRecords();
  const goBack = useGoBack();

  useEffect(() => {
    closeUneditedRecords();
    const records = useRecords.getState();
    if (!records.isLoaded || Object.values(records.unreadable).some(Boolean)) void loadHistory();
  }, []);

  return (
    <Page title="History" onBack={goBack} isList>
      <View style={styles.top}>
        <ChoiceStrip
          isSnug
          label="Filter by tool"
          choices={FILTERS}
          value={list.tool}
          onChange={onFilter}
        />
        <UnreadableNotice unreadable={unreadable} />
      </View>
      {isLoaded ? (
        <HistoryList {...list} />
      ) : (
        <ActivityIndicator aria-label="Loading History" color={colors.pine} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: 12 },
});
