import type { LevelSession } from '@/lib/golf/level-session';
import { RANGES } from '@/lib/golf/ranges';

export const LEVEL_PROBLEMS = {
  missing: 'No tilt sensor is available here. Set the slope by feel.',
  refused: 'Motion access was refused. Allow it in your browser, or set the slope by feel.',
  unsettled: 'The phone has not settled. Lay it face up on the ground and let go.',
  tooSteep: `This ground is steeper than ${RANGES.slopePct.max}%, too steep to read. Try another spot.`,
};

export function levelInstruction({ stage, waitsAt }: LevelSession): string {
  if (stage.name === 'zeroing') return 'Lay the phone face up on the green or a floor, and let go.';
  if (stage.name === 'turning') return 'Now spin it half a turn on the same spot, and let go.';
  const lay = 'Lay the phone on your line, top edge toward the cup.';
  return waitsAt ? `Zeroed. ${lay}` : lay;
}

export function highSideWords(sideSlopePct: number): string {
  if (sideSlopePct === 0) return 'No side slope';
  return sideSlopePct > 0 ? 'Right is high' : 'Left is high';
}
