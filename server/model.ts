import { SECTIONS, type Answer, type Question } from '@/lib/caddy/contract';

import { CaddyError, callerHungUp } from './caddy-error';
import { promptFor } from './prompt';
import { readCompletion } from './read-completion';
import type { ModelSettings } from './settings';

/** Two seconds inside the app's own deadline, so the golfer hears why. */
const DEADLINE_MS = 18_000;
/** Room for far more thinking than the highest token cap allows. */
const MAX_RESPONSE_BYTES = 4 * 1024 * 1024;
const BUSY_STATUSES = [429, 503, 529];

/** A model's own error text can quote the question or the key, so the log names these instead. */
const SETTINGS_TO_CHECK = [
  {
    statuses: [400, 422],
    names: 'CADDY_TOKEN_FIELD, CADDY_JSON_SCHEMA, CADDY_MAX_TOKENS and CADDY_MODEL',
  },
  { statuses: [401, 403], names: 'CADDY_MODEL_KEY' },
  { statuses: [404], names: 'CADDY_MODEL_URL and CADDY_MODEL' },
  { statuses: [301, 302, 307, 308, 405], names: 'CADDY_MODEL_URL' },
];

const RESPONSE_FORMAT = {
  type: 'json_schema',
  json_schema: {
    name: 'caddy_advice',
    strict: true,
    schema: {
      type: 'object',
      properties: Object.fromEntries(SECTIONS.map((name) => [name, { type: 'string' }])),
      required: SECTIONS,
      additionalProperties: false,
    },
  },
};

/** One Chat Completions call, with no retry. Every failure is a CaddyError. */
export async function askModel(
  model: ModelSettings,
  question: Question,
  hungUp: AbortSignal,
): Promise<Answer> {
  if (hungUp.aborted) throw callerHungUp();
  const call = new AbortController();
  const deadline = setTimeout(() => call.abort(new CaddyError('timeout')), DEADLINE_MS);
  const hangUp = (): void => call.abort(callerHungUp());
  hungUp.addEventListener('abort', hangUp);

  try {
    const body = await readBody(await post(model, question, call.signal));
    return { ...readCompletion(body), model: model.name };
  } catch (error) {
    const cause: unknown = call.signal.reason ?? error;
    if (cause instanceof CaddyError) throw cause;
    throw new CaddyError('outage', 'model unreachable: check CADDY_MODEL_URL');
  } finally {
    clearTimeout(deadline);
    // Lets go of a body that was not read to its end.
    call.abort();
  }
}

function post(model: ModelSettings, question: Question, signal: AbortSignal): Promise<Response> {
  const url = new URL(model.url);
  url.pathname = url.pathname.replace(/\/*$/, '/chat/completions');
  return fetch(url, {
    method: 'POST',
    redirect: 'manual',
    signal,
    headers: {
      'Content-Type': 'application/json',
      ...(model.key && { Authorization: `Bearer ${model.key}` }),
    },
    body: JSON.stringify({
      model: model.name,
      messages: promptFor(question),
      ...(model.sendsSchema && { response_format: RESPONSE_FORMAT }),
      [model.tokenField]: model.maxTokens,
    }),
  });
}

async function readBody({ ok, status, body }: Response): Promise<string> {
  if (!ok || !body) throw errorForStatus(status);
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > MAX_RESPONSE_BYTES) throw new CaddyError('unusable', 'response too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

function errorForStatus(status: number): CaddyError {
  const suspects = SETTINGS_TO_CHECK.find(({ statuses }) => statuses.includes(status));
  const hint = `model said ${status}${suspects ? `: check ${suspects.names}` : ''}`;
  return new CaddyError(BUSY_STATUSES.includes(status) ? 'busy' : 'outage', hint);
}
