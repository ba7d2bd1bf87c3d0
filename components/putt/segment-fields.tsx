import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { Segmented } from '@/components/ui/buttons/segmented';
import { NumberStrip } from '@/components/ui/fields/number-strip';
import { AppText } from '@/components/ui/text/app-text';
import { useUnits } from '@/lib/data/profile';
import { SLOPE_DIRECTIONS } from '@/lib/format/amounts';
import { isValid } from '@/lib/forms/entry';
import { addSegment, editSelected } from '@/lib/forms/putt-edits';
import { PUTT_LABELS, type PuttValues, type SegmentValues } from '@/lib/forms/putt-form';
import type { Change } from '@/lib/forms/tool-form';
import { oppositeSide, SIDES } from '@/lib/golf/putt';
import { LIMITS, RANGES } from '@/lib/golf/ranges';
import type { Units } from '@/lib/golf/units';
import { scaledBreakWords } from '@/lib/words/putt-words';
import { measuredWords, segmentFieldName, slopeFeel } from '@/lib/words/segment-words';

import { ChoiceRow } from './choice-row';

const AIM_CHOICES = SIDES.map((side) => ({
  value: side,
  label: `Aim ${side}`,
  detail: `ball curves ${oppositeSide(side)}`,
}));

interface SegmentFieldsProps {
  segment: SegmentValues;
  index: number;
  /** How many segments the putt has. */
  count: number;
  isBySlope: boolean;
  stimp: number;
  change: Change<PuttValues>;
}

/** The selected segment's inputs, for the read in use. */
export function SegmentFields(props: SegmentFieldsProps): ReactElement {
  const { segment, index, count, isBySlope, stimp, change } = props;
  const units = useUnits();
  const across = isBySlope ? 'sideSlopePct' : 'breakIn';
  const named = (field: string): string => segmentFieldName(field, index, count === 1);
  const edit = (patch: Partial<SegmentValues>): void => change((now) => editSelected(now, patch));

  return (
    <>
      {isBySlope && (
        <NumberStrip
          label={PUTT_LABELS.slopePct}
          spokenLabel={named(PUTT_LABELS.slopePct)}
          range={RANGES.slopePct}
          directions={SLOPE_DIRECTIONS}
          value={segment.slopePct}
          onChange={(slopePct) => edit({ slopePct })}
        />
      )}
      <ChoiceRow
        action={
          <Button
            look="compact"
            icon="plus"
            label="Segment"
            spokenLabel="Add segment"
            disabled={count === LIMITS.segments}
            onPress={() => change(addSegment)}
          />
        }
      >
        <Segmented
          label={named('Side to aim')}
          choices={AIM_CHOICES}
          value={segment.direction}
          onChange={(direction) => edit({ direction })}
        />
      </ChoiceRow>
      <NumberStrip
        key={across}
        label={PUTT_LABELS[across]}
        spokenLabel={named(PUTT_LABELS[across])}
        range={RANGES[across]}
        value={segment[across]}
        onChange={(entry) => edit({ [across]: entry })}
      />
      <AppText variant="fine" testID="segment-note">
        {isBySlope ? slopeNote(segment) : breakNote(segment, stimp, units)}
      </AppText>
    </>
  );
}

function slopeNote({ sideSlopePct, measured, felt }: SegmentValues): string | null {
  if (measured) return measuredWords(measured, felt);
  return isValid(sideSlopePct) ? slopeFeel(sideSlopePct) : null;
}

function breakNote({ breakIn }: SegmentValues, stimp: number, units: Units): string | null {
  return isValid(breakIn) ? scaledBreakWords(breakIn, stimp, units) : null;
}
