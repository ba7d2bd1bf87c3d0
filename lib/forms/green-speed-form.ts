import { stimpFromRolls } from '@/lib/golf/green-speed';
import { pacedFeet, type PutterReference } from '@/lib/golf/putt';
import { RANGES } from '@/lib/golf/ranges';
import { clamp, roundTo } from '@/lib/golf/rounding';

import { resolveEntries, type Entry, type Outcome } from './entry';

export const ROLL_LABELS = { outSteps: 'Steps out', backSteps: 'Steps back' };

export type RollValues = Record<keyof typeof ROLL_LABELS, Entry>;

/** Both rolls start at the reference's own, so that today's are a tap or two away. */
export function referenceRolls({ rollFt }: PutterReference, stepLengthFt: number): RollValues {
  const { min, max, multipleOf } = RANGES.steps;
  const steps = clamp(roundTo(rollFt / stepLengthFt, multipleOf), min, max);
  return { outSteps: steps, backSteps: steps };
}

export function evaluateRolls(
  values: RollValues,
  putter: PutterReference,
  stepLengthFt: number,
): Outcome<number> {
  const { value: rolls, problem } = resolveEntries(ROLL_LABELS, values);
  if (!rolls) return { problem };

  const outFt = pacedFeet(rolls.outSteps, stepLengthFt);
  const backFt = pacedFeet(rolls.backSteps, stepLengthFt);
  const stimp = stimpFromRolls({ outFt, backFt }, putter);
  const { min, max } = RANGES.stimp;
  if (stimp >= min && stimp <= max) return { value: stimp };
  return {
    problem: `That makes stimp ${stimp}, and greens run ${min} to ${max}. Check both rolls.`,
  };
}
