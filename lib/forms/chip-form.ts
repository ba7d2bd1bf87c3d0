import { planChip, type ChipShot } from '@/lib/golf/chip';
import { RANGES } from '@/lib/golf/ranges';
import { toShown, unitOf, type Units } from '@/lib/golf/units';

import { fromShown, resolveEntries, type Entry } from './entry';
import type { ToolForm } from './tool-form';

export const CHIP_LABELS = { carryYd: 'Carry', rollYd: 'Roll', slopePct: 'Slope' };

export type ChipValues = Record<keyof typeof CHIP_LABELS, Entry>;

export const CHIP_FORM: ToolForm<'chip', ChipValues> = {
  tool: 'chip',
  blank: ({ settings: { units } }) => ({
    carryYd: fromShown(5, RANGES.chipCarryYd, units),
    rollYd: fromShown(10, RANGES.chipRollYd, units),
    slopePct: 0,
  }),
  valuesOf: ({ carryYd, rollYd, slopePct }) => ({ carryYd, rollYd, slopePct }),
  evaluate(values, { clubs }) {
    const { value: shot, problem } = resolveEntries(CHIP_LABELS, values);
    return shot ? { value: { kind: 'chip', ...shot, ...planChip(shot, clubs) } } : { problem };
  },
};

/** Another tool's shot in whole yards or meters, which still add up to its length. */
export function roundedChip({ carryYd, rollYd, slopePct }: ChipShot, units: Units): ChipValues {
  const whole = (yards: number): number => toShown(yards, unitOf('yards', units), 1);
  return {
    carryYd: fromShown(whole(carryYd), RANGES.chipCarryYd, units),
    rollYd: fromShown(whole(carryYd + rollYd) - whole(carryYd), RANGES.chipRollYd, units),
    slopePct,
  };
}
