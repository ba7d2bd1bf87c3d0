import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pair } from '@/components/ui/layout/pair';
import { AppText } from '@/components/ui/text/app-text';
import { colors } from '@/constants/theme';
import { directionWord, SLOPE_DIRECTIONS } from '@/lib/format/amounts';
import type { Slope } from '@/lib/golf/plane-roll';
import { highSideWords } from '@/lib/words/level-words';

/** Both slopes, large enough to read while standing over the phone. */
export function LevelFigures({ slope }: { slope: Slope | null }): ReactElement {
  return (
    <Pair>
      <Percent
        testID="level-slope"
        value={slope?.slopePct}
        label={slope ? directionWord(slope.slopePct, SLOPE_DIRECTIONS) : 'Slope'}
      />
      <Percent
        testID="level-side-slope"
        value={slope?.sideSlopePct}
        label={slope ? highSideWords(slope.sideSlopePct) : 'Side slope'}
      />
    </Pair>
  );
}

interface PercentProps {
  testID: string;
  value: number | undefined;
  label: string;
}

function Percent({ testID, value, label }: PercentProps): ReactElement {
  return (
    <View accessible testID={testID} style={styles.percent}>
      <AppText variant="hero" style={styles.numeral}>
        {value === undefined ? '–' : Math.abs(value).toFixed(1)}
        <AppText variant="figure" color={colors.pine}>
          %
        </AppText>
      </AppText>
      <AppText variant="heading">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  percent: { alignItems: 'center' },
  numeral: { fontSize: 60, lineHeight: 66 },
});
