import type { SwingLength } from '@/lib/golf/bag';

export const PART_SWING_WORDS: Record<SwingLength, string> = {
  threeQuarter: '¾ swing',
  half: '½ swing',
};
