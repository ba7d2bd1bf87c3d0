import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/button';
import { Stepper } from '@/components/ui/fields/stepper';
import { Pair } from '@/components/ui/layout/pair';
import { AppText } from '@/components/ui/text/app-text';
import { space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import { amount } from '@/lib/format/amounts';
import { isValid, type Entry } from '@/lib/forms/entry';
import { editSegment, type PuttValues } from '@/lib/forms/putt-form';
import type { Change } from '@/lib/forms/tool-form';
import { RANGES } from '@/lib/golf/ranges';
import { roundTo } from '@/lib/golf/rounding';
import { scaledBreakWords, segmentFieldName } from '@/lib/words/putt-words';

const NONE_FOUND: Entry = { text: '', problem: '' };

interface FoundBreakProps {
  index: number;
  isOnly: boolean;
  foundIn: number | null;
  overrideIn: Entry | null;
  stimp: Entry;
  change: Change<PuttValues>;
}

/** The break that the side slope gives. One tap overrides it, and one more brings it back. */
export function FoundBreak(props: FoundBreakProps): ReactElement {
  const { index, isOnly, overrideIn, stimp, change } = props;
  // One step changes every segment's break. The aim is drawn first, and these follow it.
  const foundIn = useDeferredValue(props.foundIn);
  const units = useUnits();
  const scaled = foundIn !== null && isValid(stimp) && scaledBreakWords(foundIn, stimp, units);
  const status = foundIn === null ? 'No break found' : 'Found from the slope';

  function override(entry: Entry | null): void {
    change(({ segments }) => ({ segments: editSegment(segments, index, { overrideIn: entry }) }));
  }

  return (
    <View style={styles.found}>
      <Pair>
        <Stepper
          label={overrideIn === null ? 'Break' : 'Your break'}
          spokenLabel={segmentFieldName('Break', index, isOnly)}
          range={RANGES.breakIn}
          value={overrideIn ?? (foundIn === null ? NONE_FOUND : roundTo(foundIn, 0.1))}
          onChange={override}
        />
        <View style={styles.status}>
          {overrideIn === null ? (
            <AppText variant="small">{scaled || status}</AppText>
          ) : (
            <Button
              look="link"
              icon="rotate-ccw"
              label={
                foundIn === null ? 'Use the slope' : `Back to ${amount(foundIn, 'inches', units)}`
              }
              onPress={() => override(null)}
            />
          )}
        </View>
      </Pair>
    </View>
  );
}

const styles = StyleSheet.create({
  found: { marginTop: space.sm },
  status: { flexGrow: 1, justifyContent: 'center', paddingTop: 19 },
});
