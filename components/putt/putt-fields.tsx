import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/button';
import { NumberStrip } from '@/components/ui/fields/number-strip';
import { Row } from '@/components/ui/layout/row';
import { space } from '@/constants/theme';
import { useUnits } from '@/lib/data/profile';
import { amount, SLOPE_DIRECTIONS } from '@/lib/format/amounts';
import { isValid, type Entry } from '@/lib/forms/entry';
import {
  addSegment,
  PUTT_LABELS,
  splitEvenly,
  totalProblem,
  type PuttValues,
} from '@/lib/forms/putt-form';
import type { Change } from '@/lib/forms/tool-form';
import { pacedFeet } from '@/lib/golf/putt';
import { LIMITS, RANGES } from '@/lib/golf/ranges';

import { FoundBreak } from './found-break';
import { SegmentFields } from './segment-fields';

interface PuttFieldsProps {
  values: PuttValues;
  stimp: Entry;
  stepLengthFt: number;
  foundBreaks: readonly (number | null)[];
  change: Change<PuttValues>;
  onBreakEntry: (breakEntry: PuttValues['breakEntry']) => void;
}

export function PuttFields(props: PuttFieldsProps): ReactElement {
  const { values, stimp, stepLengthFt, foundBreaks, change, onBreakEntry } = props;
  const { steps, slopePct, breakEntry, segments } = values;
  const units = useUnits();
  const lengthWord = units === 'metric' ? 'cm' : 'inches';

  return (
    <View style={styles.fields}>
      <NumberStrip
        label={PUTT_LABELS.steps}
        hint={isValid(steps) ? amount(pacedFeet(steps, stepLengthFt), 'feet', units) : null}
        range={RANGES.steps}
        value={steps}
        onChange={(entry) => change({ steps: entry })}
      />
      <NumberStrip
        label={PUTT_LABELS.slopePct}
        range={RANGES.slopePct}
        directions={SLOPE_DIRECTIONS}
        value={slopePct}
        onChange={(entry) => change({ slopePct: entry })}
      />

      {segments.map((segment, index) => {
        const shared = { index, isOnly: segments.length === 1, stimp, change };
        return (
          <Fragment key={index}>
            <SegmentFields {...shared} segment={segment} breakEntry={breakEntry} />
            {breakEntry === 'slope' && (
              <FoundBreak
                {...shared}
                foundIn={foundBreaks[index] ?? null}
                overrideIn={segment.overrideIn}
              />
            )}
          </Fragment>
        );
      })}

      <Row style={styles.tools}>
        <Button
          look="link"
          icon="repeat"
          label={breakEntry === 'length' ? 'Read by slope' : `Read in ${lengthWord}`}
          onPress={() => onBreakEntry(breakEntry === 'length' ? 'slope' : 'length')}
        />
        {totalProblem(segments) !== undefined && (
          <Button
            look="link"
            label="Split evenly"
            onPress={() => change((now) => ({ segments: splitEvenly(now.segments) }))}
          />
        )}
        {segments.length < LIMITS.segments && (
          <Button
            look="link"
            icon="plus"
            label="Add segment"
            onPress={() => change((now) => ({ segments: addSegment(now.segments) }))}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { marginTop: -space.sm },
  tools: { marginTop: space.xs },
});
