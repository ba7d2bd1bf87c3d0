import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/components/ui/buttons/tappable';
import { useNavigate } from '@/components/ui/hooks/use-navigate';
import { AppText } from '@/components/ui/text/app-text';
import { Figure } from '@/components/ui/text/figure';
import { useUnits } from '@/lib/data/profile';
import { amountParts } from '@/lib/format/amounts';

const CALIBRATE = 'Calibrate to get stroke length';

export function StrokeFigure({ strokeIn }: { strokeIn: number | null }): ReactElement {
  const units = useUnits();
  const navigate = useNavigate();

  if (strokeIn !== null)
    return <Figure label="Stroke" {...amountParts(strokeIn, 'inches', units)} />;
  return (
    <Tappable label={CALIBRATE} style={styles.link} onPress={() => navigate('Calibration')}>
      <AppText variant="link" style={styles.text}>
        {CALIBRATE}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  text: { fontSize: 14, lineHeight: 18, textDecorationLine: 'underline' },
});
