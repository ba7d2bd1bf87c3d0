import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import {
  CADDY_SLOW_MESSAGE,
  questionOf,
  type CaddyService,
  type Failure,
  type Question,
  type Reply,
} from '@/lib/caddy/contract';

import { changeRecord, saveRecord, stamp } from './history';
import type { AiConsult } from './records';
import { storage } from './storage';
import { TABLES } from './tables';

const TIMEOUT_MS = 20_000;
const SLOW: Failure = { error: 'timeout', message: CADDY_SLOW_MESSAGE };
const CANCELED: Failure = { error: 'canceled', message: 'You canceled this question.' };
const INTERRUPTED: Failure = {
  error: 'interrupted',
  message: 'The app closed before the caddy answered.',
};

const NO_REPLY = {
  attemptId: null,
  setup: null,
  swing: null,
  club: null,
  mistake: null,
  model: null,
  errorCode: null,
  errorMessage: null,
};

/** The consults saved or asked since launch, as they now stand, by id. */
export const useConsults = create<Partial<Record<string, AiConsult>>>(() => ({}));

/** How to end each request in flight early, by consult id. Null drops its reply unrecorded. */
const inFlight = new Map<string, (outcome: Failure | null) => void>();

/** A consult for this question, with no answer. It takes the place of `previous`, if given. */
export function draftConsult(
  id: string,
  question: Question,
  bagClub: AiConsult['bagClub'],
  previous: AiConsult | null,
): AiConsult {
  return {
    ...stamp(id, previous),
    ...question,
    ...NO_REPLY,
    kind: 'caddy',
    bagClub,
    status: 'draft',
  };
}

export async function saveConsult(consult: AiConsult): Promise<void> {
  await saveRecord(consult);
  inFlight.get(consult.id)?.(null);
  useConsults.setState({ [consult.id]: consult });
}

/**
 * Stores the consult as pending, asks, and stores the outcome. Nothing is sent if the first write
 * fails. If the second fails, the answer still shows, and the promise rejects.
 */
export async function askCaddy(draft: AiConsult, service: CaddyService): Promise<void> {
  const pending: AiConsult = { ...draft, ...NO_REPLY, status: 'pending', attemptId: randomUUID() };
  await saveConsult(pending);

  const reply = await requestReply(pending, service);
  if (!reply) return;
  useConsults.setState({ [pending.id]: withReply(pending, reply) });
  await changeRecord('caddy', pending.id, (stored) =>
    stored?.attemptId === pending.attemptId ? withReply(stored, reply) : stored,
  );
}

export function cancelAsk(id: string): void {
  inFlight.get(id)?.(CANCELED);
}

/** Drops a deleted consult, and any reply on its way to it. */
export function forgetConsult(id: string): void {
  inFlight.get(id)?.(null);
  useConsults.setState({ [id]: undefined });
}

export function forgetAllConsults(): void {
  Object.keys(useConsults.getState()).forEach(forgetConsult);
}

/** Fails the consults that a killed app left pending. */
export async function failInterruptedConsults(): Promise<void> {
  const { rows } = await storage.load(TABLES.caddy, '"pending"');
  const abandoned = rows.filter(({ status, id }) => status === 'pending' && !inFlight.has(id));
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

function withReply(consult: AiConsult, reply: Reply): AiConsult {
  const base = { ...consult, ...stamp(consult.id, consult) };
  return 'error' in reply
    ? { ...base, status: 'failed', errorCode: reply.error, errorMessage: reply.message }
    : { ...base, ...reply, status: 'answered', errorCode: null, errorMessage: null };
}
