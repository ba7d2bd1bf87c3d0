import type { ApproachPlan } from '@/lib/data/records';
import { amount, amountParts, dotted, elevationWords, slopeWords } from '@/lib/format/amounts';
import type { ApproachAdvice, ApproachShot } from '@/lib/golf/approach';
import type { Units } from '@/lib/golf/units';

/** "PW 94%", or the carry where there is no club to name. */
export function approachHeadline(plan: ApproachAdvice, units: Units): string {
  return plan.clubName === null
    ? `Carry ${amountParts(plan.carryYd, 'yards', units).value}`
    : `${plan.clubName} ${plan.powerPct}%`;
}

/** The shortfall, or else the next club up. */
export function approachAside(plan: ApproachAdvice, units: Units): string | null {
  if (plan.outOfRange) return outOfRangeWords(plan.shortByYd, units);
  return plan.nextClub && `or ${plan.nextClub.name} at ${plan.nextClub.powerPct}%`;
}

export function outOfRangeWords(shortByYd: number, units: Units): string {
  return `Out of range · ${amount(shortByYd, 'yards', units)} short`;
}

/** The picture of an approach, in words. */
export function describeArc(plan: ApproachShot & ApproachAdvice, units: Units): string {
  const yards = (value: number): string => amount(value, 'yards', units);
  return [
    `The ball peaks at ${yards(plan.apexYd)}, lands at ${yards(plan.landAtYd)}`,
    `and rolls ${yards(plan.rollYd)}. The green starts at ${yards(plan.frontYd)}`,
    `and the pin is at ${yards(plan.pinYd)}. ${elevationWords(plan.elevationYd, units)}.`,
  ].join(' ');
}

export function summarizeApproach(
  plan: ApproachPlan,
  units: Units,
): { result: string; shot: string } {
  const yards = (value: number): string => amount(value, 'yards', units);
  return {
    result: dotted(approachHeadline(plan, units), plan.outOfRange && 'Out of range'),
    shot: dotted(
      `pin ${yards(plan.pinYd)}`,
      plan.elevationYd !== 0 && elevationWords(plan.elevationYd, units),
      plan.slopePct !== 0 && `green ${slopeWords(plan.slopePct)}`,
      `land it at ${yards(plan.landAtYd)}`,
    ),
  };
}
