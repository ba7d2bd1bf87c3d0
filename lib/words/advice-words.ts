import { SECTIONS, type Advice, type Answer } from '@/lib/caddy/contract';
import { readAdvice } from '@/lib/caddy/read-advice';
import { askRulebook } from '@/lib/caddy/rulebook';
import type { AiConsult, Unsaved } from '@/lib/data/records';
import type { Units } from '@/lib/golf/units';

import { withMetricBeside } from './metric-beside';

/** What a consult has to say: its answer in the golfer's units, or else the phone's own rulebook. */
export function adviceFor(consult: Unsaved<AiConsult>, units: Units): Answer {
  const stored = storedAdvice(consult);
  const fromServer = askRulebook(consult);
  // The server's rulebook is the phone's own, which can say it with the golfer's club and units.
  if (!stored || SECTIONS.every((name) => stored[name] === fromServer[name])) {
    return askRulebook(consult, { units, bagClub: consult.bagClub });
  }

  const answer = { ...stored, model: consult.model };
  if (units === 'metric')
    for (const name of SECTIONS) answer[name] = withMetricBeside(answer[name]);
  return answer;
}

function storedAdvice({ setup, swing, club, mistake }: Unsaved<AiConsult>): Advice | undefined {
  if (setup === null) return undefined;
  // Format 1 kept any reply that it could not read as one block, JSON and all.
  if (!swing && !club && !mistake) return readAdvice(setup);
  return { setup, swing: swing ?? '', club: club ?? '', mistake: mistake ?? '' };
}
