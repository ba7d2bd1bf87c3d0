import type { PutterReference } from './putt';
import { roundTo } from './rounding';

/** A green's stimp, from the reference stroke hit out and back along one line. */
export function stimpFromRolls(
  { outFt, backFt }: { outFt: number; backFt: number },
  reference: Pick<PutterReference, 'rollFt' | 'stimp'>,
): number {
  // Slope adds to the slowing one way and takes as much from it the other, so this mean cancels it.
  const levelFt = (2 * outFt * backFt) / (outFt + backFt);
  return roundTo((reference.stimp * levelFt) / reference.rollFt, 0.5);
}
