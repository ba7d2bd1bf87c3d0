import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stepper } from '@/components/ui/fields/stepper';
import { Pair } from '@/components/ui/layout/pair';
import { useUnits } from '@/lib/data/profile';
import { ELEVATION_DIRECTIONS, SLOPE_DIRECTIONS } from '@/lib/format/amounts';
import { APPROACH_LABELS, withDistance, type ApproachValues } from '@/lib/forms/approach-form';
import type { Entry } from '@/lib/forms/entry';
import type { Change } from '@/lib/forms/tool-form';
import type { GreenDistances } from '@/lib/golf/approach';
import { RANGES } from '@/lib/golf/ranges';

import { DistanceRuler } from './distance-ruler';

interface ApproachFieldsProps {
  values: ApproachValues;
  change: Change<ApproachValues>;
  /** Close under the fields. */
  children: ReactNode;
}

export function ApproachFields({ values, change, children }: ApproachFieldsProps): ReactElement {
  const { pinYd, frontYd, isSet } = values;
  return (
    <View>
      <View style={styles.fields}>
        <Distance name="pinYd" value={pinYd} isSet={isSet.pinYd} change={change} />
        <Distance name="frontYd" value={frontYd} isSet={isSet.frontYd} change={change} />
        <Pair>
          <Stepper
            label={APPROACH_LABELS.elevationYd}
            range={RANGES.elevationYd}
            directions={ELEVATION_DIRECTIONS}
            value={values.elevationYd}
            onChange={(elevationYd) => change({ elevationYd })}
          />
          <Stepper
            label={APPROACH_LABELS.slopePct}
            range={RANGES.slopePct}
            directions={SLOPE_DIRECTIONS}
            value={values.slopePct}
            onChange={(slopePct) => change({ slopePct })}
          />
        </Pair>
      </View>
      {children}
    </View>
  );
}

interface DistanceProps {
  name: keyof GreenDistances;
  value: Entry;
  isSet: boolean;
  change: Change<ApproachValues>;
}

function Distance({ name, value, isSet, change }: DistanceProps): ReactElement {
  const units = useUnits();
  const set = (entry: Entry): void => change((values) => withDistance(values, name, entry, units));
  return (
    <DistanceRuler
      label={APPROACH_LABELS[name]}
      range={RANGES[name]}
      value={value}
      onChange={set}
      // A golfer who goes to type it and finds it right has set it too.
      onFocus={() => !isSet && set(value)}
    />
  );
}

const styles = StyleSheet.create({ fields: { gap: 6 } });
