import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useReducer } from 'react';

import { useWrite } from '@/components/ui/hooks/use-write';
import { changeSettings, useProfile } from '@/lib/data/profile';
import {
  advanceLevel,
  startLevel,
  type LevelEvent,
  type LevelSession,
} from '@/lib/golf/level-session';
import type { Slope } from '@/lib/golf/plane-roll';
import { tilt } from '@/lib/sensors/tilt';
import { useStableCallback } from '@/lib/use-stable-callback';

interface Level {
  session: LevelSession;
  send: (event: LevelEvent) => void;
  /** Why the zero could not be stored. It still serves for this reading. */
  writeProblem: string | undefined;
}

/** Feeds the sensor to a level session, and acts on each stage that it reaches. */
export function useLevel(onReading: (slope: Slope) => void): Level {
  const storedZero = useProfile(({ settings }) => settings.levelZero);
  const [session, send] = useReducer(advanceLevel, storedZero, startLevel);
  const { attempt, problem } = useWrite();
  const { stage, waitsAt } = session;

  useEffect(
    () =>
      tilt.watch((gravity) => send({ type: 'sample', sample: { ...gravity, atMs: Date.now() } })),
    [],
  );

  const actOnStage = useStableCallback(() => {
    if (stage.name === 'done') return onReading(stage.slope);
    if (!waitsAt) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    if (stage.name === 'measuring') void attempt(() => changeSettings({ levelZero: stage.zero }));
  });
  useEffect(() => actOnStage(), [stage.name, actOnStage]);

  return { session, send, writeProblem: problem };
}
