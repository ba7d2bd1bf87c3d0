import type { Gravity } from '@/lib/golf/level';

export const SAMPLE_MS = 100;

export type TiltAccess = 'granted' | 'refused' | 'missing';

export interface TiltSensor {
  /** Call it inside a tap, as Safari demands. */
  request: () => Promise<TiltAccess>;
  /** Runs the sensor until the returned function is called. A phone that is face up reads z = +1. */
  watch: (onSample: (gravity: Gravity) => void) => () => void;
}
