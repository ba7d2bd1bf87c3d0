import * as v from 'valibot';

import { parseJsonAs } from '@/lib/json';

import {
  adviceSchema,
  asOneBlock,
  isUsable,
  MAX_MODEL_NAME_LENGTH,
  type Answer,
  type Failure,
  type Reply,
} from './contract';

const MAX_MESSAGE_LENGTH = 300;
const UNREADABLE: Failure = {
  error: 'bad_reply',
  message: 'The caddy server sent something that the app cannot show. Try again.',
};

const shortText = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_MESSAGE_LENGTH));
const failureSchema = v.object({
  error: shortText,
  message: v.fallback(shortText, 'The caddy could not answer. Try again.'),
});
const answerSchema = v.object({
  ...adviceSchema.entries,
  model: v.fallback(v.nullable(v.pipe(v.string(), v.maxLength(MAX_MODEL_NAME_LENGTH))), null),
});

/** Makes a Reply of whatever came back from POST /caddy. */
export function readReply(body: string, isOk: boolean): Reply {
  const failure = parseJsonAs(failureSchema, body);
  if (failure) return failure;
  if (!isOk) return UNREADABLE;

  const answer: Answer = parseJsonAs(answerSchema, body) ?? { ...asOneBlock(body), model: null };
  return isUsable(answer) ? answer : UNREADABLE;
}
