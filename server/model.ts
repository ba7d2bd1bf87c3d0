import * as v from 'valibot';

import {
  adviceSchema,
  asOneBlock,
  isUsable,
  SECTIONS,
  type Advice,
  type Answer,
  type Question,
} from '@/lib/caddy/contract';
import { parseJsonAs } from '@/lib/json';

import { CaddyError } from './caddy-error';
import { promptFor } from './prompt';
import type { ModelSettings } from './settings';

/** Two seconds inside the app's own deadline, so the golfer hears why. */
const DEADLINE_MS = 18_000;
const MAX_RESPONSE_BYTES = 512 * 1024;
const BUSY_STATUSES = [429, 503, 529];
const CODE_FENCE = /```(?:json)?([^]*?)```/i;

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

const optionalText = v.nullish(v.string());
const completionSchema = v.object({
  choices: v.tuple([
    v.object({
      finish_reason: optionalText,
      message: v.nullish(v.object({ content: optionalText, refusal: optionalText })),
    }),
  ]),
});

/** One Chat Completions call, with no retry. Every failure is a CaddyError. */
export async function askModel(
  model: ModelSettings,
  question: Question,
  hungUp: AbortSignal,
): Promise<Answer> {
  const call = new AbortController();
  const deadline = setTimeout(() => call.abort(new CaddyError('timeout')), DEADLINE_MS);
  const hangUp = (): void => call.abort(new CaddyError('model', '(the caller hung up)'));
  hungUp.addEventListener('abort', hangUp);

  try {
    const body = await readBody(await post(model, question, call.signal));
    return { ...adviceIn(body), model: model.name };
  } catch (error) {
    const cause: unknown = call.signal.reason ?? error;
    throw cause instanceof CaddyError ? cause : new CaddyError('model', '(model unreachable)');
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
      response_format: RESPONSE_FORMAT,
      [model.tokenField]: model.maxTokens,
    }),
  });
}

async function readBody({ ok, status, body }: Response): Promise<string> {
  if (!ok || !body) {
    throw new CaddyError(
      BUSY_STATUSES.includes(status) ? 'busy' : 'model',
      `(model said ${status})`,
    );
  }
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > MAX_RESPONSE_BYTES) throw new CaddyError('model', '(response too large)');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

function adviceIn(body: string): Advice {
  const [choice] = parseJsonAs(completionSchema, body)?.choices ?? [];
  if (!choice) throw new CaddyError('model', '(not a chat completion)');
  if (choice.message?.refusal || /^(refusal$|content_filter)/.test(choice.finish_reason ?? '')) {
    throw new CaddyError('refused');
  }

  const text = choice.message?.content ?? '';
  const advice =
    parseJsonAs(adviceSchema, text) ??
    parseJsonAs(adviceSchema, CODE_FENCE.exec(text)?.[1] ?? '') ??
    asOneBlock(text);
  if (!isUsable(advice)) throw new CaddyError('model', '(answer empty or too long)');
  return advice;
}
