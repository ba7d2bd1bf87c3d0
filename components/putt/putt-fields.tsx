import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MeasureButton } from '@/components/level/measure-button';
import { Segmented } from '@/components/ui/buttons/segmented';
import { NumberStrip } from '@/components/ui/fields/number-strip';
import { StepsStrip } from '@/components/ui/fields/steps-strip';
import { SLOPE_DIRECTIONS } from '@/lib/format/amounts';
import { applyMeasured, selectedSegment } from '@/lib/forms/putt-edits';
import { PUTT_LABELS, type PuttValues } from '@/lib/forms/putt-form';
import type { Change } from '@/lib/forms/tool-form';
import { RANGES } from '@/lib/golf/ranges';

import { ChoiceRow } from './choice-row';
import { SegmentFields } from './segment-fields';
import { SegmentPicker } from './segment-picker';
import { usePuttLayout } from './use-putt-layout';

const READS = [
  { value: 'length', label: 'By break' },
  { value: 'slope', label: 'By slope' },
] as const;

interface PuttFieldsProps {
  values: PuttValues;
  stimp: number;
  stepLengthFt: number;
  change: Change<PuttValues>;
  onBreakEntry: (breakEntry: PuttValues['breakEntry']) => void;
}

export function PuttFields(props: PuttFieldsProps): ReactElement {
  const { values, stimp, stepLengthFt, change, onBreakEntry } = props;
  const { steps, slopePct, breakEntry, segments, selected } = values;
  const isBySlope = breakEntry === 'slope';
  const count = segments.length;
  const { gap } = usePuttLayout(count > 1);

  return (
    <View style={{ gap }}>
      <ChoiceRow
        action={<MeasureButton onReading={(slope) => change((now) => applyMeasured(now, slope))} />}
      >
        <Segmented label="Read" choices={READS} value={breakEntry} onChange={onBreakEntry} />
      </ChoiceRow>
      <StepsStrip
        label={PUTT_LABELS.steps}
        stepLengthFt={stepLengthFt}
        value={steps}
        onChange={(entry) => change({ steps: entry })}
      />
      {!isBySlope && (
        <NumberStrip
          label={PUTT_LABELS.slopePct}
          range={RANGES.slopePct}
          directions={SLOPE_DIRECTIONS}
          value={slopePct}
          onChange={(entry) => change({ slopePct: entry })}
        />
      )}
      {count > 1 && (
        <SegmentPicker
          segments={segments}
          selected={selected}
          isBySlope={isBySlope}
          change={change}
        />
      )}
      <SegmentFields
        segment={selectedSegment(values)}
        index={selected}
        count={count}
        isBySlope={isBySlope}
        stimp={stimp}
        change={change}
      />
    </View>
  );
}
