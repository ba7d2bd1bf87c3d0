import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/button';
import { IconButton } from '@/components/ui/buttons/icon-button';
import { Segmented } from '@/components/ui/buttons/segmented';
import { useHoldRepeat } from '@/components/ui/buttons/use-hold-repeat';
import { NumberRow } from '@/components/ui/fields/number-row';
import { colors, CORNER, space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import { amount } from '@/lib/format/amounts';
import { isValid, type Entry } from '@/lib/forms/entry';
import { editSelected, removeSelected, splitEvenly, stepSelected } from '@/lib/forms/putt-edits';
import {
  PUTT_LABELS,
  totalProblem,
  type PuttValues,
  type SegmentValues,
} from '@/lib/forms/putt-form';
import type { Change } from '@/lib/forms/tool-form';
import { RANGES } from '@/lib/golf/ranges';
import type { Units } from '@/lib/golf/units';
import { segmentFieldName } from '@/lib/words/segment-words';

interface SegmentPickerProps extends Pick<PuttValues, 'segments' | 'selected'> {
  isBySlope: boolean;
  change: Change<PuttValues>;
}

/** The putt's segments from ball to cup, and the length of the one that is picked. */
export function SegmentPicker(props: SegmentPickerProps): ReactElement {
  const { segments, selected, isBySlope, change } = props;
  const units = useUnits();
  const choices = segments.map((segment, index) => ({
    value: index,
    label: `Segment ${index + 1}`,
    detail: summarize(segment, isBySlope, units),
  }));

  return (
    <>
      <Segmented
        label="Segment"
        choices={choices}
        value={selected}
        onChange={(index) => change({ selected: index })}
      />
      <LengthRow
        index={selected}
        lengthPct={segments[selected]?.lengthPct ?? 0}
        isUnbalanced={totalProblem(segments) !== undefined}
        change={change}
      />
    </>
  );
}

interface LengthRowProps {
  index: number;
  lengthPct: Entry;
  isUnbalanced: boolean;
  change: Change<PuttValues>;
}

function LengthRow({ index, lengthPct, isUnbalanced, change }: LengthRowProps): ReactElement {
  const name = segmentFieldName(PUTT_LABELS.lengthPct, index, false);
  const shorter = useHoldRepeat(() => change((now) => stepSelected(now, -1)));
  const longer = useHoldRepeat(() => change((now) => stepSelected(now, 1)));

  return (
    <NumberRow
      label={PUTT_LABELS.lengthPct}
      spokenLabel={name}
      range={RANGES.lengthPct}
      value={lengthPct}
      // Typing sets only this length, so that three can be typed in turn.
      onChange={(entry) => change((now) => editSelected(now, { lengthPct: entry }))}
    >
      <View style={styles.buttons}>
        <IconButton
          label={`Decrease ${name}`}
          icon="minus"
          repeats
          style={styles.step}
          {...shorter}
        />
        <IconButton
          label={`Increase ${name}`}
          icon="plus"
          repeats
          style={styles.step}
          {...longer}
        />
        <View style={styles.last}>
          {isUnbalanced ? (
            <Button look="link" label="Split evenly" onPress={() => change(splitEvenly)} />
          ) : (
            <Button
              look="link"
              icon="x"
              label="Remove"
              spokenLabel={`Remove segment ${index + 1}`}
              onPress={() => change(removeSelected)}
            />
          )}
        </View>
      </View>
    </NumberRow>
  );
}

/** "2% right", or "6 in left". */
function summarize(segment: SegmentValues, isBySlope: boolean, units: Units): string {
  const size = isBySlope ? segment.sideSlopePct : segment.breakIn;
  if (!isValid(size)) return 'check this';
  if (size === 0) return 'straight';
  return `${amount(size, isBySlope ? 'percent' : 'inches', units)} ${segment.direction}`;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  step: {
    flexGrow: 1,
    borderWidth: 1,
    borderRadius: CORNER,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  last: { flexGrow: 1, alignItems: 'center' },
});
