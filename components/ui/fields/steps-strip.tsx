import type { ReactElement } from 'react';

import { useUnits } from '@/lib/data/profile';
import { amount } from '@/lib/format/amounts';
import { isValid } from '@/lib/forms/entry';
import { pacedFeet } from '@/lib/golf/putt';
import { RANGES } from '@/lib/golf/ranges';

import { NumberStrip } from './number-strip';
import type { NumberFieldProps } from './use-number-field';

type StepsStripProps = Omit<NumberFieldProps, 'range'> & { stepLengthFt: number };

/** A distance that was paced off, with its length beside it. */
export function StepsStrip({ stepLengthFt, value, ...field }: StepsStripProps): ReactElement {
  const units = useUnits();
  const hint = isValid(value) ? amount(pacedFeet(value, stepLengthFt), 'feet', units) : null;
  return <NumberStrip {...field} range={RANGES.steps} value={value} hint={hint} />;
}
