import { PATH_STEPS, RUN_PAST_FT, type PuttLine } from './green-roll';
import { frictionAt } from './plane-roll';
import { signedBreak } from './putt';
import { clamp, sum } from './rounding';
import { withSpans } from './segments';
import { solveRead, type Read } from './slope-read';

/** The path that goes with a read's aim. Records hold no path: it follows from their inputs. */
export function lineOf(read: Read): PuttLine {
  return (read.paceFt !== null && solveRead(read)) || lineByBreak(read);
}

/** Each segment bends the ball steadily, by just enough to have taken its break at the cup. */
function lineByBreak({ segments, stimp, measuredFt }: Read): PuttLine {
  const spans = withSpans(segments);
  const aimIn = sum(segments.map((segment) => signedBreak(segment, stimp)));
  const secondsToStop = (share: number): number =>
    Math.sqrt((2 * (measuredFt * (1 - share) + RUN_PAST_FT)) / frictionAt(stimp));

  const path = Array.from({ length: PATH_STEPS + 1 }, (_, step) => {
    const share = step / PATH_STEPS;
    const takenIn = spans.map(
      (span) => (signedBreak(span, stimp) * bend(span, share)) / bend(span, 1),
    );
    return {
      forwardFt: measuredFt * share,
      rightFt: (aimIn * share - sum(takenIn)) / 12,
      seconds: secondsToStop(0) - secondsToStop(share),
    };
  });
  return { aimIn, path };
}

/** How far a unit of curve over one span has moved the ball, `share` of the way to the cup. */
function bend({ from, to }: { from: number; to: number }, share: number): number {
  const within = clamp(share, from, to) - from;
  return within * (within / 2 + Math.max(0, share - to));
}
