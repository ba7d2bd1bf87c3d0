import type { ApproachPlan } from '@/lib/data/records';
import {
  amount,
  amountParts,
  dotted,
  elevationWords,
  slopeWords,
  yardsIn,
} from '@/lib/format/amounts';
import { PART_SWING_WORDS } from '@/lib/format/swings';
import { actualFlight, type ApproachAdvice, type ApproachShot } from '@/lib/golf/approach';
import type { PartSwing } from '@/lib/golf/bag';
import type { Units } from '@/lib/golf/units';

const FAST_FROM_STIMP = 11;

type Plan = ApproachShot & ApproachAdvice;

/** "PW" and "94%", or the carry where there is no club to name. */
export function approachHeadline(plan: ApproachAdvice, units: Units): [string, string] {
  return plan.clubName === null
    ? ['Carry', amountParts(plan.carryYd, 'yards', units).value]
    : [plan.clubName, `${plan.powerPct}%`];
}

/** The shortfall, or else another way to hit the shot. */
export function approachAside(plan: ApproachAdvice, units: Units): string | null {
  if (plan.outOfRange) return outOfRangeWords(plan.shortByYd, units);
  if (plan.partSwing) return partSwingWords(plan.partSwing);
  return plan.nextClub && `or ${plan.nextClub.name} at ${plan.nextClub.powerPct}%`;
}

export function partSwingWords({ name, length }: PartSwing): string {
  return `or ${name}, ${PART_SWING_WORDS[length]}`;
}

export function outOfRangeWords(shortByYd: number, units: Units): string {
  return `Out of range · ${amount(shortByYd, 'yards', units)} short`;
}

/** Where the ball ends up, and why if that is not by the pin. */
export function finishWords(plan: Plan, units: Units): string {
  const { frontYd, pinYd, runPastYd, slopePct, stimp } = plan;
  const yards = yardsIn(units);
  const onByYd = actualFlight(plan).landAtYd - frontYd;
  if (onByYd < 0) return `Lands short of the green, which starts at ${yards(frontYd)}`;
  if (plan.outOfRange) return 'Still lands on the green, short of the ideal spot';
  if (runPastYd === 0) return `Lands ${yards(onByYd)} onto the green and stops by the pin`;

  const pace = stimp >= FAST_FROM_STIMP ? 'fast ' : '';
  const green = `${slopePct < 0 ? 'downhill ' : pace}green`;
  const room = pinYd === frontYd ? 'no green' : `only ${yards(pinYd - frontYd)} of ${green}`;
  return `May run ${yards(runPastYd)} past: ${room} before the pin`;
}

/** The picture of an approach, in words. */
export function describeArc(plan: Plan, units: Units): string {
  const yards = yardsIn(units);
  const { landAtYd, rollYd } = actualFlight(plan);
  return [
    `The ball lands at ${yards(landAtYd)}${rollYd > 0 ? ` and rolls ${yards(rollYd)}` : ''}.`,
    `The green starts at ${yards(plan.frontYd)} and the pin is at ${yards(plan.pinYd)}.`,
    `Shot: ${elevationWords(plan.elevationYd, units)}. Green: ${slopeWords(plan.slopePct)}.`,
  ].join(' ');
}

export function summarizeApproach(
  plan: ApproachPlan,
  units: Units,
): { result: string; shot: string } {
  const yards = yardsIn(units);
  return {
    result: dotted(
      approachHeadline(plan, units).join(' '),
      plan.partSwing && partSwingWords(plan.partSwing),
      plan.outOfRange && 'Out of range',
    ),
    shot: dotted(
      `pin ${yards(plan.pinYd)}`,
      plan.elevationYd !== 0 && elevationWords(plan.elevationYd, units),
      plan.slopePct !== 0 && `green ${slopeWords(plan.slopePct)}`,
      `land it at ${yards(actualFlight(plan).landAtYd)}`,
    ),
  };
}
