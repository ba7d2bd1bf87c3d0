import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { FieldProblem } from '@/components/ui/fields/field-problem';
import { Stepper } from '@/components/ui/fields/stepper';
import { useUnits } from '@/lib/data/profile';
import { PART_SWING_WORDS } from '@/lib/format/swings';
import { usualPartCarry } from '@/lib/forms/club-form';
import { isValid, type Entry } from '@/lib/forms/entry';
import type { SwingLength } from '@/lib/golf/bag';
import { RANGES } from '@/lib/golf/ranges';

interface PartSwingFieldProps {
  length: SwingLength;
  fullCarryYd: number;
  value: Entry | null;
  problem: string | undefined;
  onChange: (value: Entry | null) => void;
}

/** A wedge's carry for a shorter swing, which the golfer may leave out. */
export function PartSwingField(props: PartSwingFieldProps): ReactElement {
  const { length, fullCarryYd, value, problem, onChange } = props;
  const units = useUnits();
  const swing = PART_SWING_WORDS[length];

  if (value === null) {
    const add = (): void => onChange(usualPartCarry(length, fullCarryYd, units));
    return <Button look="link" icon="plus" label={`Add ${swing}`} onPress={add} />;
  }
  return (
    <>
      <Stepper
        label={`${swing} carry`}
        range={RANGES.fullCarryYd}
        value={value}
        onChange={onChange}
      />
      <FieldProblem text={isValid(value) ? problem : undefined} />
      <Button
        look="link"
        icon="x"
        label="Remove"
        spokenLabel={`Remove ${swing}`}
        onPress={() => onChange(null)}
      />
    </>
  );
}
