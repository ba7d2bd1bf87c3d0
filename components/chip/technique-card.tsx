import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Type } from '@/components/ui/type';
import { CORNER, ink, space } from '@/constants/theme';
import type { Technique } from '@/lib/golf/chip';
import { TECHNIQUE_CARDS } from '@/lib/words/chip-words';

export function TechniqueCard({ technique }: { technique: Technique }): ReactElement {
  const { idea, tips } = TECHNIQUE_CARDS[technique];
  return (
    <View style={styles.card}>
      <Type variant="caption" color={ink.pine}>
        Technique
      </Type>
      <Type variant="heading">{idea}</Type>
      {tips.map((tip) => (
        <View key={tip} style={styles.tip}>
          <Icon name="check" color={ink.pine} style={styles.tick} />
          <Type style={styles.text}>{tip}</Type>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    marginTop: space.sm,
    padding: space.md,
    borderRadius: CORNER,
    backgroundColor: ink.wash,
  },
  tip: { flexDirection: 'row', gap: space.sm },
  tick: { marginTop: 2 },
  text: { flex: 1 },
});
