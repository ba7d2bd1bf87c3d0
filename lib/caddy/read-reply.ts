import * as v from 'valibot';

import { parseJsonAs } from '@/lib/json';

import { MAX_MODEL_NAME_LENGTH, type Failure, type Reply } from './contract';
import { isWebPage, toPlainText } from './plain-text';
import { readAdvice } from './read-advice';

const MAX_MESSAGE_LENGTH = 300;
const UNREADABLE: Failure = {
  error: 'bad_reply',
  message: 'The caddy server sent something that the app cannot show. Try again.',
};
const CAPTIVE_PORTAL: Failure = {
  error: 'bad_reply',
  message:
    'A web page answered instead of the caddy. Sign in to this Wi-Fi or turn it off, then try again.',
};

const shortText = v.pipe(
  v.string(),
  v.maxLength(MAX_MESSAGE_LENGTH),
  v.transform(toPlainText),
  v.nonEmpty(),
);
const failureSchema = v.object({
  error: shortText,
  message: v.fallback(shortText, 'The caddy could not answer. Try again.'),
});
const modelSchema = v.object({ model: v.pipe(v.string(), v.maxLength(MAX_MODEL_NAME_LENGTH)) });

/** Makes a Reply of whatever came back from POST /caddy. */
export function readReply(body: string, isOk: boolean): Reply {
  const failure = parseJsonAs(failureSchema, body);
  if (failure) return failure;
  if (!isOk) return UNREADABLE;

  const advice = readAdvice(body);
  if (!advice) return isWebPage(body) ? CAPTIVE_PORTAL : UNREADABLE;
  return { ...advice, model: parseJsonAs(modelSchema, body)?.model ?? null };
}
