import type { Technique } from '@/lib/golf/chip';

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
