import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { Tappable } from '@/components/ui/tappable';
import { Type } from '@/components/ui/type';
import { useGoTo } from '@/components/ui/use-go-to';
import { useProfile, useUnits } from '@/lib/data/profile';
import { amountParts } from '@/lib/words/amounts';

const CALIBRATE = 'Calibrate to get stroke length';

export function StrokeFigure({ strokeIn }: { strokeIn: number | null }): ReactElement {
  const units = useUnits();
  const isCalibrated = useProfile((profile) => profile.putter !== null);
  const goTo = useGoTo();

  if (strokeIn !== null)
    return <Figure label="Stroke" {...amountParts(strokeIn, 'inches', units)} />;
  // A putt saved before the putter was calibrated reopens as it was saved.
  if (isCalibrated) return <Figure label="Stroke" value="None saved" />;
  return (
    <Tappable label={CALIBRATE} style={styles.link} onPress={() => goTo('Calibration')}>
      <Type variant="link" style={styles.text}>
        {CALIBRATE}
      </Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  text: { fontSize: 14, lineHeight: 18, textDecorationLine: 'underline' },
});
