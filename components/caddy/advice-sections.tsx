import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/text/app-text';
import { CORNER, colors, space } from '@/constants/theme';
import { SECTIONS } from '@/lib/caddy/contract';
import { useUnits } from '@/lib/data/profile';
import type { AiConsult } from '@/lib/data/records';
import { inGolfersUnits, SECTION_TITLES } from '@/lib/words/caddy-words';

/** The caddy's answer, as plain text. A section with nothing in it is left out. */
export function AdviceSections({ consult }: { consult: AiConsult }): ReactElement {
  const units = useUnits();
  return (
    <>
      {SECTIONS.map((name) => {
        const text = consult[name];
        if (!text) return null;
        const isMistake = name === 'mistake';
        return (
          <View
            key={name}
            testID={`advice-${name}`}
            style={[styles.section, isMistake && styles.mistake]}
          >
            <AppText variant="caption" role="heading" aria-level={2} color={colors.pine}>
              {SECTION_TITLES[name]}
            </AppText>
            <AppText variant={isMistake ? 'heading' : 'body'} selectable>
              {inGolfersUnits(text, units)}
            </AppText>
          </View>
        );
      })}
      {consult.model && <AppText variant="small">Answered by {consult.model}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs, paddingTop: 12, borderTopWidth: 1, borderColor: colors.hairline },
  mistake: { padding: 12, borderTopWidth: 0, borderRadius: CORNER, backgroundColor: colors.wash },
});
