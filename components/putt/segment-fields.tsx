import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/button';
import { Segmented } from '@/components/ui/buttons/segmented';
import { NumberStrip } from '@/components/ui/fields/number-strip';
import { Stepper } from '@/components/ui/fields/stepper';
import type { EntryMethod } from '@/components/ui/fields/use-number-field';
import { Pair } from '@/components/ui/layout/pair';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { colors, space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import { isValid, type Entry } from '@/lib/forms/entry';
import {
  editSegment,
  rebalance,
  removeSegment,
  type PuttValues,
  type SegmentValues,
} from '@/lib/forms/putt-form';
import type { Change } from '@/lib/forms/tool-form';
import { oppositeSide, SIDES } from '@/lib/golf/putt';
import { RANGES } from '@/lib/golf/ranges';
import { scaledBreakWords, segmentFieldName, slopeFeel } from '@/lib/words/putt-words';

const AIM_CHOICES = SIDES.map((side) => ({
  value: side,
  label: `Aim ${side}`,
  detail: `ball curves ${oppositeSide(side)}`,
}));

interface SegmentFieldsProps {
  segment: SegmentValues;
  index: number;
  isOnly: boolean;
  breakEntry: PuttValues['breakEntry'];
  stimp: Entry;
  change: Change<PuttValues>;
}

export function SegmentFields(props: SegmentFieldsProps): ReactElement {
  const { segment, index, isOnly, breakEntry, stimp, change } = props;
  const { lengthPct, direction, breakIn, sideSlopePct } = segment;
  const units = useUnits();
  const { isShort } = useViewport();
  const title = `Segment ${index + 1}`;
  const named = (field: string): string => segmentFieldName(field, index, isOnly);

  function edit(patch: Partial<SegmentValues>): void {
    change(({ segments }) => ({ segments: editSegment(segments, index, patch) }));
  }

  // A thumb keeps the total at 100. Typing sets only this one, so that three can be typed in turn.
  function editLength(length: Entry, method: EntryMethod): void {
    if (method === 'typed' || !isValid(length)) return edit({ lengthPct: length });
    change(({ segments }) => ({ segments: rebalance(segments, index, length) }));
  }

  return (
    <View style={isOnly ? { marginTop: isShort ? space.sm : space.lg } : styles.oneOfSeveral}>
      {!isOnly && (
        <View style={styles.length}>
          <Pair>
            <Stepper
              label={`${title} length`}
              range={RANGES.lengthPct}
              value={lengthPct}
              onChange={editLength}
            />
            <View style={styles.remove}>
              <Button
                look="link"
                icon="x"
                label="Remove"
                spokenLabel={`Remove ${title.toLowerCase()}`}
                onPress={() =>
                  change(({ segments }) => ({ segments: removeSegment(segments, index) }))
                }
              />
            </View>
          </Pair>
        </View>
      )}

      <Segmented
        label={named('Side to aim')}
        choices={AIM_CHOICES}
        value={direction}
        onChange={(side) => edit({ direction: side })}
      />

      {breakEntry === 'length' ? (
        <NumberStrip
          key="length"
          label="Break"
          spokenLabel={named('Break')}
          hint={isValid(breakIn) && isValid(stimp) ? scaledBreakWords(breakIn, stimp, units) : null}
          range={RANGES.breakIn}
          value={breakIn}
          onChange={(entry) => edit({ breakIn: entry })}
        />
      ) : (
        <NumberStrip
          label="Side slope"
          spokenLabel={named('Side slope')}
          hint={isValid(sideSlopePct) ? slopeFeel(sideSlopePct) : null}
          range={RANGES.sideSlopePct}
          value={sideSlopePct}
          onChange={(entry) => edit({ sideSlopePct: entry, overrideIn: null })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  oneOfSeveral: {
    marginTop: space.md,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  length: { marginBottom: space.sm },
  remove: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'flex-end' },
});
