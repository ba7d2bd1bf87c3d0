import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { HistoryList } from '@/components/history/history-list';
import { UnreadableNotice } from '@/components/records/unreadable-notice';
import { ChoiceStrip } from '@/components/ui/buttons/choice-strip';
import { Page } from '@/components/ui/layout/page';
import { colors, space } from '@/constants/theme';
import { loadHistory, useHistory } from '@/lib/data/history';
import { TOOLS, type Tool } from '@/lib/data/records';
import { TOOL_NAMES } from '@/lib/words/record-words';

const FILTERS = [
  { value: null, label: 'All' },
  ...TOOLS.map((tool) => ({ value: tool, label: TOOL_NAMES[tool] })),
];

export function HistoryScreen(): ReactElement | null {
  // Out of sight, every row measures zero, and the list would mount them all to fill itself.
  return useIsFocused() ? <HistoryPage /> : null;
}

function HistoryPage(): ReactElement {
  const { records, unreadable } = useHistory();
  const [tool, setTool] = useState<Tool | null>(null);

  useEffect(() => {
    const loaded = useHistory.getState();
    if (!loaded.records || loaded.unreadable > 0) void loadHistory();
  }, []);

  return (
    <Page title="History" hasBack isList>
      <View style={styles.top}>
        <ChoiceStrip
          isSnug
          label="Filter by tool"
          choices={FILTERS}
          value={tool}
          onChange={setTool}
        />
        <UnreadableNotice count={unreadable} />
      </View>
      {records ? (
        <HistoryList records={records} tool={tool} />
      ) : (
        <ActivityIndicator aria-label="Loading History" color={colors.pine} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: 12 },
});
