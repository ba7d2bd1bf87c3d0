import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/buttons/button';
import { LiveRegion } from '@/components/ui/feedback/live-region';
import { Sheet } from '@/components/ui/layout/sheet';
import { useViewport } from '@/components/ui/layout/use-viewport';
import { AppText } from '@/components/ui/text/app-text';
import { colors } from '@/constants/theme';
import { liveSlope, progressOf } from '@/lib/golf/level-session';
import type { Slope } from '@/lib/golf/plane-roll';
import { LEVEL_PROBLEMS, levelInstruction } from '@/lib/words/level-words';

import { LevelDial } from './level-dial';
import { LevelFigures } from './level-figures';
import { useLevel } from './use-level';

const TITLES = {
  zeroing: 'Zeroing, 1 of 2',
  turning: 'Zeroing, 2 of 2',
  measuring: 'Measure',
  done: 'Measure',
};

interface LevelSheetProps {
  onReading: (slope: Slope) => void;
  onClose: () => void;
}

/** The phone as a level. The sensor runs only while this is showing. */
export function LevelSheet({ onReading, onClose }: LevelSheetProps): ReactElement {
  const { session, send, writeProblem } = useLevel(onReading);
  const { stage, waitsAt, problem } = session;
  const { isLargeType } = useViewport();
  const isZeroed = 'zero' in stage;
  const slope = liveSlope(session);
  const line = problem ? LEVEL_PROBLEMS[problem] : levelInstruction(session);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Sheet
      title={TITLES[stage.name]}
      problem={writeProblem}
      // Fingers land on the screen as the phone is laid down.
      holdsOpen
      onClose={onClose}
      actions={
        <>
          <Button look="secondary" label="Cancel" onPress={onClose} />
          {waitsAt && (
            <Button
              label={isZeroed ? 'It’s on my line' : 'I’ve turned it'}
              onPress={() => send({ type: 'placed' })}
            />
          )}
          {isZeroed && !waitsAt && (
            <Button look="secondary" label="Zero again" onPress={() => send({ type: 'rezero' })} />
          )}
        </>
      }
    >
      <LiveRegion spoken={line}>
        <AppText
          variant={isLargeType ? 'small' : 'heading'}
          color={problem ? colors.error : colors.text}
        >
          {line}
        </AppText>
      </LiveRegion>
      <LevelDial stage={stage.name} slope={slope} progress={progressOf(session)} />
      {isZeroed ? (
        <LevelFigures slope={slope} />
      ) : (
        <AppText variant="small">
          Needed once, because a camera bump or a case tilts the phone. The spot need not be level.
        </AppText>
      )}
    </Sheet>
  );
}
