import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Type } from '@/components/ui/type';
import { CORNER, ink, space } from '@/constants/theme';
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
            <Type variant="caption" role="heading" aria-level={2} color={ink.pine}>
              {SECTION_TITLES[name]}
            </Type>
            <Type variant={isMistake ? 'heading' : 'body'} selectable>
              {inGolfersUnits(text, units)}
            </Type>
          </View>
        );
      })}
      {consult.model && <Type variant="small">Answered by {consult.model}</Type>}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs, paddingTop: 12, borderTopWidth: 1, borderColor: ink.hairline },
  mistake: { padding: 12, borderTopWidth: 0, borderRadius: CORNER, backgroundColor: ink.wash },
});
