import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBodyHeight } from '@/components/ui/layout/page';
import { AppText } from '@/components/ui/text/app-text';
import { CORNER, colors, space } from '@/constants/theme';
import { SECTIONS, type Advice } from '@/lib/caddy/contract';
import { SECTION_TITLES } from '@/lib/words/caddy-words';

/** A page with less room cannot show all four, so the two that settle the shot come first. */
const ALL_FIT_FROM = 540;
const ESSENTIALS_FIRST = ['club', 'mistake', 'setup', 'swing'] as const;

/** Advice as plain text. A section with nothing in it is left out. */
export function AdviceSections({ advice }: { advice: Advice }): ReactElement {
  const order = useBodyHeight() < ALL_FIT_FROM ? ESSENTIALS_FIRST : SECTIONS;
  return (
    <>
      {order.map((name) => {
        const text = advice[name];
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
            <AppText variant={isMistake ? 'control' : 'body'} selectable>
              {text}
            </AppText>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  mistake: {
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: CORNER,
    backgroundColor: colors.wash,
  },
});
