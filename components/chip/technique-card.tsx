import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/text/app-text';
import { Icon } from '@/components/ui/text/icon';
import { CORNER, colors, space } from '@/constants/theme';
import type { Technique } from '@/lib/golf/chip';
import { TECHNIQUE_CARDS } from '@/lib/words/chip-words';

export function TechniqueCard({ technique }: { technique: Technique }): ReactElement {
  const { idea, tips } = TECHNIQUE_CARDS[technique];
  return (
    <View style={styles.card}>
      <AppText variant="caption" color={colors.pine}>
        Technique
      </AppText>
      <AppText variant="heading">{idea}</AppText>
      {tips.map((tip) => (
        <View key={tip} style={styles.tip}>
          <Icon name="check" color={colors.pine} style={styles.tick} />
          <AppText style={styles.text}>{tip}</AppText>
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
    backgroundColor: colors.wash,
  },
  tip: { flexDirection: 'row', gap: space.sm },
  tick: { marginTop: 2 },
  text: { flex: 1 },
});
