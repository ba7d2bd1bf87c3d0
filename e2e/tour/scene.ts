import type { Golfer } from '@/e2e/golfer';

/** Takes a golfer through some screens, sheets and states, and calls `look` at each. */
export type Tour = (golfer: Golfer, look: (scene: string) => Promise<void>) => Promise<void>;
