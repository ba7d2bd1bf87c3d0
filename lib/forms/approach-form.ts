import {
  findApproachFault,
  movePin,
  planApproach,
  type ApproachFault,
  type ApproachShot,
  type GreenDistances,
} from '@/lib/golf/approach';
import { RANGES } from '@/lib/golf/ranges';
import { clamp, settle } from '@/lib/golf/rounding';
import { toShown, unitOf, type Units } from '@/lib/golf/units';

import { fromShown, isValid, resolveEntries, type Entry } from './entry';
import type { ToolForm } from './tool-form';

export const APPROACH_LABELS = {
  pinYd: 'To pin',
  frontYd: 'To front',
  elevationYd: 'Elevation',
  slopePct: 'Green slope',
  stimp: 'Stimp',
};

const IN_A_SENTENCE = {
  ...APPROACH_LABELS,
  frontYd: 'distance to the front',
  pinYd: 'distance to the pin',
};

const FAULTS: Record<ApproachFault, string> = {
  pin_before_front: 'The pin cannot be nearer than the front of the green.',
  too_short: 'That drop is as big as the distance, so there is no shot to plan.',
};

/** A new shot's distances, in the golfer's units. */
const USUAL = { pin: 120, gap: 20 };

export interface ApproachValues {
  frontYd: Entry;
  pinYd: Entry;
  elevationYd: Entry;
  slopePct: Entry;
  /** Null follows today's stimp. */
  stimp: number | null;
  /** A distance that the golfer has not set follows the other. */
  isSet: Record<keyof GreenDistances, boolean>;
}

export const APPROACH_FORM: ToolForm<'approach', ApproachValues> = {
  tool: 'approach',
  blank: ({ settings: { units } }) => ({
    frontYd: fromShown(USUAL.pin - USUAL.gap, RANGES.frontYd, units),
    pinYd: fromShown(USUAL.pin, RANGES.pinYd, units),
    elevationYd: 0,
    slopePct: 0,
    stimp: null,
    isSet: { frontYd: false, pinYd: false },
  }),
  valuesOf: ({ frontYd, pinYd, elevationYd, slopePct, stimp }) => ({
    frontYd,
    pinYd,
    elevationYd,
    slopePct,
    stimp,
    isSet: { frontYd: true, pinYd: true },
  }),
  evaluate(values, { clubs, todayStimp }) {
    const stimp = values.stimp ?? todayStimp;
    const { value: shot, problem } = resolveEntries(IN_A_SENTENCE, { ...values, stimp });
    if (!shot) return { problem };
    const fault = findApproachFault(shot);
    if (fault) return { problem: FAULTS[fault] };
    return { value: { kind: 'approach', ...shot, ...planApproach(shot, clubs) } };
  },
  fillGaps: (plan, { clubs }) =>
    plan.clubName === null && clubs.length > 0 ? planApproach(plan, clubs) : {},
};

/** Sets one distance, and brings the other along if the golfer has not set that yet. */
export function withDistance(
  { isSet }: ApproachValues,
  name: keyof GreenDistances,
  entry: Entry,
  units: Units,
): Partial<ApproachValues> {
  const patch = { [name]: entry, isSet: { ...isSet, [name]: true } };
  const other = name === 'pinYd' ? 'frontYd' : 'pinYd';
  if (isSet[other] || !isValid(entry)) return patch;

  const gapYd = fromShown(USUAL.gap, RANGES.frontYd, units);
  const followsAt = settle(other === 'pinYd' ? entry + gapYd : entry - gapYd);
  return { ...patch, [other]: clamp(followsAt, RANGES[other].min, RANGES[other].max) };
}

/** The distances after the flag is dragged `byYd`, with the pin on a whole yard or meter. */
export function dragPin(from: ApproachShot, byYd: number, units: Units): GreenDistances {
  const shown = toShown(from.pinYd + byYd, unitOf('yards', units), 1);
  return movePin(from, fromShown(shown, RANGES.pinYd, units));
}
