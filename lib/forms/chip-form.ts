import type { ChipPlan, Unsaved } from '@/lib/data/records';
import type { Club } from '@/lib/golf/bag';
import { planChip } from '@/lib/golf/chip';
import { RANGES } from '@/lib/golf/ranges';
import type { Units } from '@/lib/golf/units';

import { fromShown, resolveEntries, type Entry, type Outcome } from './entry';

export const CHIP_LABELS = { carryYd: 'Carry', rollYd: 'Roll', slopePct: 'Slope' };

export type ChipValues = Record<keyof typeof CHIP_LABELS, Entry>;

export function newChipValues(units: Units): ChipValues {
  return {
    carryYd: fromShown(5, RANGES.chipCarryYd, units),
    rollYd: fromShown(10, RANGES.chipRollYd, units),
    slopePct: 0,
  };
}

export function chipValuesOf({ carryYd, rollYd, slopePct }: ChipPlan): ChipValues {
  return { carryYd, rollYd, slopePct };
}

export function evaluateChip(
  values: ChipValues,
  clubs: readonly Club[],
): Outcome<Unsaved<ChipPlan>> {
  const { value: shot, problem } = resolveEntries(CHIP_LABELS, values);
  return shot ? { value: { kind: 'chip', ...shot, ...planChip(shot, clubs) } } : { problem };
}
