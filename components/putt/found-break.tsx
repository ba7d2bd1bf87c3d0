import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Pair } from '@/components/ui/pair';
import { Stepper } from '@/components/ui/stepper';
import { Type } from '@/components/ui/type';
import { useUnits } from '@/lib/data/profile';
import { isValid, type Entry } from '@/lib/forms/entry';
import { RANGES } from '@/lib/golf/ranges';
import { roundTo } from '@/lib/golf/rounding';
import { amount } from '@/lib/words/amounts';
import { scaledBreakWords } from '@/lib/words/putt-words';

const NONE_FOUND: Entry = { text: '', problem: '' };

interface FoundBreakProps {
  spokenLabel: string;
  foundIn: number | null;
  overrideIn: Entry | null;
  stimp: Entry;
  onOverride: (overrideIn: Entry | null) => void;
}

/** The break that the side slope gives. One tap overrides it, and one more brings it back. */
export function FoundBreak(props: FoundBreakProps): ReactElement {
  const { spokenLabel, overrideIn, stimp, onOverride } = props;
  // One step changes every segment's break. The aim is drawn first, and these follow it.
  const foundIn = useDeferredValue(props.foundIn);
  const units = useUnits();
  const scaled = foundIn !== null && isValid(stimp) && scaledBreakWords(foundIn, stimp, units);
  const status = foundIn === null ? 'No break found' : 'Found from the slope';

  return (
    <Pair>
      <Stepper
        label={overrideIn === null ? 'Break' : 'Your break'}
        spokenLabel={spokenLabel}
        range={RANGES.breakIn}
        value={overrideIn ?? (foundIn === null ? NONE_FOUND : roundTo(foundIn, 0.1))}
        onChange={onOverride}
      />
      <View style={styles.status}>
        {overrideIn === null ? (
          <Type variant="small">{scaled || status}</Type>
        ) : (
          <Button
            look="link"
            icon="rotate-ccw"
            label={
              foundIn === null ? 'Use the slope' : `Back to ${amount(foundIn, 'inches', units)}`
            }
            onPress={() => onOverride(null)}
          />
        )}
      </View>
    </Pair>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', paddingTop: 19 },
});
