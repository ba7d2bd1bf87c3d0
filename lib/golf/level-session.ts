import {
  extendStillRun,
  groundSlope,
  hasMoved,
  isTooSteep,
  meanSlope,
  spanMs,
  STILL_MS,
  zeroFrom,
  type Sample,
} from './level';
import type { Slope } from './plane-roll';

const UNSETTLED_AFTER_MS = 10_000;

type Stage =
  | { name: 'zeroing' }
  | { name: 'turning'; first: Slope }
  | { name: 'measuring'; zero: Slope }
  | { name: 'done'; zero: Slope; slope: Slope };

/** One use of the level, from zeroing to a reading. */
export interface LevelSession {
  stage: Stage;
  /** The samples over which the phone has lain still. */
  run: Sample[];
  /** The last stage's reading, until the phone is known to have been turned from there. */
  waitsAt: Slope | null;
  /** When the wait for a still phone began. */
  sinceMs: number | null;
  problem: 'unsettled' | 'tooSteep' | null;
}

/** On level ground a turn changes no reading, so the golfer says when it is `placed`. */
export type LevelEvent = { type: 'sample'; sample: Sample } | { type: 'placed' | 'rezero' };

export function startLevel(zero: Slope | null): LevelSession {
  return enter(zero ? { name: 'measuring', zero } : { name: 'zeroing' });
}

export function advanceLevel(session: LevelSession, event: LevelEvent): LevelSession {
  const { stage, waitsAt } = session;
  if (stage.name === 'done') return session;
  if (event.type !== 'sample') return event.type === 'placed' ? enter(stage) : startLevel(null);

  const { atMs } = event.sample;
  const run = extendStillRun(session.run, event.sample);
  if (spanMs(run) < STILL_MS) {
    const sinceMs = session.sinceMs ?? atMs;
    const problem = atMs - sinceMs >= UNSETTLED_AFTER_MS ? 'unsettled' : session.problem;
    return { ...session, run, sinceMs, problem };
  }

  const reading = meanSlope(run);
  if (waitsAt && !hasMoved(reading, waitsAt)) return { ...enter(stage, waitsAt), run };
  if (stage.name === 'zeroing') return enter({ name: 'turning', first: reading }, reading);
  if (stage.name === 'turning') {
    return enter({ name: 'measuring', zero: zeroFrom(stage.first, reading) }, reading);
  }

  const slope = groundSlope(reading, stage.zero);
  if (isTooSteep(slope)) return { ...enter(stage), run, problem: 'tooSteep' };
  return { ...enter({ ...stage, name: 'done', slope }), run };
}

/** The ground's slope as far as it is known now. Null until the phone is zeroed and lying flat. */
export function liveSlope({ stage, run }: LevelSession): Slope | null {
  return 'zero' in stage && run.length > 0 ? groundSlope(meanSlope(run), stage.zero) : null;
}

/** How near the next reading is, from 0 to 1. */
export function progressOf({ run, waitsAt }: LevelSession): number {
  const isWaiting = waitsAt !== null && !hasMoved(meanSlope(run), waitsAt);
  return isWaiting ? 0 : Math.min(1, spanMs(run) / STILL_MS);
}

function enter(stage: Stage, waitsAt: Slope | null = null): LevelSession {
  return { stage, run: [], waitsAt, sinceMs: null, problem: null };
}
