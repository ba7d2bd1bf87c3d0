import * as v from 'valibot';

import type { Advice } from '@/lib/caddy/contract';
import { readAdvice } from '@/lib/caddy/read-advice';
import { parseJsonAs } from '@/lib/json';

import { CaddyError } from './caddy-error';

const optionalText = v.nullish(v.string(), '');

/** Some reasoning models send their thinking and their text as a list of parts. */
const textParts = v.pipe(
  v.array(v.object({ type: v.string(), text: optionalText })),
  v.transform((parts) => parts.map(({ type, text }) => (type === 'text' ? text : '')).join('')),
);

const completionSchema = v.object({
  choices: v.tuple([
    v.object({
      finish_reason: optionalText,
      message: v.nullish(
        v.object({
          content: v.nullish(v.union([v.string(), textParts]), ''),
          refusal: optionalText,
        }),
        {},
      ),
    }),
  ]),
});

/** The advice in a Chat Completions response, or a CaddyError that says why there is none. */
export function readCompletion(body: string): Advice {
  const [choice] = parseJsonAs(completionSchema, body)?.choices ?? [];
  if (!choice) throw new CaddyError('outage', 'not a chat completion: check CADDY_MODEL_URL');

  const { finish_reason: finish, message } = choice;
  if (message.refusal || /^(refusal$|content_filter)/.test(finish)) throw new CaddyError('refused');
  if (finish === 'error') throw new CaddyError('outage', 'the model failed midway');
  if (finish === 'length') throw new CaddyError('cut_off', 'cut off: raise CADDY_MAX_TOKENS');

  const advice = readAdvice(message.content);
  if (!advice) throw new CaddyError('unusable', 'answer empty, unreadable or too long');
  return advice;
}
