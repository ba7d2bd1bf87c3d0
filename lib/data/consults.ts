import { randomUUID } from 'expo-crypto';

import {
  CADDY_SLOW_MESSAGE,
  questionOf,
  type CaddyService,
  type Failure,
  type Reply,
} from '@/lib/caddy/contract';

import { cacheRecord, changeRecord, findRecord, updateRecord, useRecords } from './record-store';
import type { AiConsult } from './records';
import { replyOf } from './schemas/ai-consult';

const TIMEOUT_MS = 20_000;
const ANSWERED = { status: 'answered', errorCode: null, errorMessage: null } as const;
const SLOW: Failure = { error: 'timeout', message: CADDY_SLOW_MESSAGE };
const CANCELED: Failure = { error: 'canceled', message: 'You canceled this question.' };
const INTERRUPTED: Failure = {
  error: 'interrupted',
  message: 'The app closed before the caddy answered.',
};

/** How to end each request in flight early, by consult id. Null drops its reply unrecorded. */
const inFlight = new Map<string, (outcome: Failure | null) => void>();

// A request ends with its record, or as soon as that record stops waiting for it.
useRecords.subscribe(() =>
  inFlight.forEach((finish, id) => findRecord('caddy', id)?.status !== 'pending' && finish(null)),
);

/**
 * Marks a saved consult as pending, asks, and stores the outcome. Nothing is sent if the first
 * write fails. If the second fails, the answer still shows, and the promise rejects.
 */
export async function askCaddy(
  id: string,
  service: CaddyService,
  onPending?: () => void,
): Promise<void> {
  await updateRecord('caddy', id, { status: 'pending', attemptId: randomUUID() });
  inFlight.get(id)?.(null);
  onPending?.();

  const asked = findRecord('caddy', id);
  const reply = asked && (await requestReply(asked, service));
  if (!reply) return;
  const outcome = withReply(asked, reply);
  cacheRecord(id, outcome);
  await saveReply(outcome);
}

/** Stores a consult's reply, if its stored row is still waiting for that very attempt. */
export function saveReply(consult: AiConsult): Promise<void> {
  return changeRecord('caddy', consult.id, (stored) =>
    stored?.attemptId === consult.attemptId
      ? { ...stored, ...replyOf(consult), updatedAt: new Date().toISOString() }
      : stored,
  );
}

export function cancelAsk(id: string): void {
  inFlight.get(id)?.(CANCELED);
}

/** Fails the loaded consults that a killed app left pending. */
export async function failInterruptedConsults(): Promise<void> {
  const abandoned = [...useRecords.getState().byId.values()]
    .filter((record) => record.kind === 'caddy')
    .filter(({ status, id }) => status === 'pending' && !inFlight.has(id));
  await Promise.allSettled(
    abandoned.map(({ id, attemptId }) =>
      changeRecord('caddy', id, (stored) =>
        stored?.status === 'pending' && stored.attemptId === attemptId
          ? withReply(stored, INTERRUPTED)
          : stored,
      ),
    ),
  );
}

/** Whichever comes first: the reply, the deadline or a cancellation. */
function requestReply(consult: AiConsult, service: CaddyService): Promise<Reply | null> {
  return new Promise((resolve) => {
    const request = new AbortController();
    const deadline = setTimeout(() => finish(SLOW), TIMEOUT_MS);

    function finish(outcome: Reply | null): void {
      if (request.signal.aborted) return;
      request.abort();
      clearTimeout(deadline);
      inFlight.delete(consult.id);
      resolve(outcome);
    }

    inFlight.set(consult.id, finish);
    void service.ask(questionOf(consult), request.signal).then(finish);
  });
}

/** A question that fails when it is asked again keeps the answer that it had. */
function withReply(consult: AiConsult, reply: Reply): AiConsult {
  if (!('error' in reply)) return { ...consult, ...reply, ...ANSWERED };
  const status = consult.setup === null ? 'failed' : 'answered';
  if (status === 'answered' && reply === CANCELED) return { ...consult, ...ANSWERED };
  return { ...consult, status, errorCode: reply.error, errorMessage: reply.message };
}
