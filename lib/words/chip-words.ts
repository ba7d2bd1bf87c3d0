import type { ChipPlan } from '@/lib/data/records';
import { dotted, slopeWords, yardsIn } from '@/lib/format/amounts';
import type { Technique } from '@/lib/golf/chip';
import type { Units } from '@/lib/golf/units';

export const OUTSIDE_RULE_MESSAGE = 'Outside Rule of 12; nearest club';

export const TECHNIQUE_CARDS: Record<Technique, { name: string; idea: string; tips: string[] }> = {
  bump_and_run: {
    name: 'Bump and run',
    idea: 'Get it on the ground early and let it roll like a putt.',
    tips: [
      'Ball back, weight on your lead foot.',
      'Rock your shoulders and keep your wrists quiet.',
      'Read the roll as you would a putt.',
    ],
  },
  standard: {
    name: 'Standard chip',
    idea: 'A short flight to your spot, then a steady release.',
    tips: [
      'Narrow stance, ball in the middle, hands just ahead.',
      'Brush the grass and keep your chest turning.',
      'Aim at your landing spot, not the flag.',
    ],
  },
  high_flight: {
    name: 'High flight',
    idea: 'Fly it most of the way and land it softly.',
    tips: [
      'Ball forward. Open the face, then take your grip.',
      'Swing longer and let the sole slide under the ball.',
      'Keep your speed through to a full finish.',
    ],
  },
};

export function summarizeChip(chip: ChipPlan, units: Units): { result: string; shot: string } {
  const yards = yardsIn(units);
  return {
    result: dotted(chip.club, TECHNIQUE_CARDS[chip.technique].name),
    shot: dotted(
      `carry ${yards(chip.carryYd)}`,
      `roll ${yards(chip.rollYd)}`,
      chip.slopePct !== 0 && slopeWords(chip.slopePct),
    ),
  };
}
