import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/buttons/button';
import { Row } from '@/components/ui/layout/row';
import { AppText } from '@/components/ui/text/app-text';
import { CORNER, colors } from '@/constants/theme';
import { startNewShot } from '@/lib/data/open-shots';
import type { SavedRecord } from '@/lib/data/records';
import { savedOn } from '@/lib/words/record-words';

/** Says that the tool has a saved record open, and offers a new one. */
export function EditingBar({ record }: { record: SavedRecord | null }): ReactElement | null {
  if (!record) return null;
  const note = record.kind === 'caddy' ? '' : record.note;

  return (
    <Row style={styles.bar}>
      <AppText variant="small" color={colors.text} numberOfLines={4} style={styles.text}>
        Editing {savedOn(record)}
        {note && `\n${note}`}
      </AppText>
      <Button look="link" label="Start new" onPress={() => startNewShot(record.kind)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 12, borderRadius: CORNER, backgroundColor: colors.wash },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160, marginVertical: 6 },
});
