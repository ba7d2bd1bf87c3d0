import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Type } from '@/components/ui/type';
import { CORNER, ink } from '@/constants/theme';
import { startNewShot } from '@/lib/data/open-shots';
import type { SavedRecord } from '@/lib/data/records';
import { savedOn } from '@/lib/words/record-words';

/** Says that the tool has a saved record open, and offers a new one. */
export function EditingBar({ record }: { record: SavedRecord | null }): ReactElement | null {
  if (!record) return null;
  const note = record.kind === 'caddy' ? '' : record.note;

  return (
    <Row style={styles.bar}>
      <Type variant="small" color={ink.text} numberOfLines={4} style={styles.text}>
        Editing {savedOn(record)}
        {note && `\n${note}`}
      </Type>
      <Button look="link" label="Start new" onPress={() => startNewShot(record.kind)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 12, borderRadius: CORNER, backgroundColor: ink.wash },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160, marginVertical: 6 },
});
