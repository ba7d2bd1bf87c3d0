import type { Context } from 'hono';
import * as v from 'valibot';

import { questionFields, questionSchema, type Question } from '@/lib/caddy/contract';

import { CaddyError } from './caddy-error';

const FIELDS = Object.keys(questionFields);
const bodySchema = v.pipe(v.string(), v.parseJson(), questionSchema);

/** The question in a request, or a CaddyError that names the fields at fault. */
export async function readQuestion(c: Context): Promise<Question> {
  if (!/^application\/json\s*(;|$)/i.test(c.req.header('Content-Type') ?? '')) {
    throw new CaddyError('not_json');
  }
  const { success, output, issues } = v.safeParse(bodySchema, await c.req.text());
  if (success) return output;

  // An unknown field's name is the caller's own text, so it is never sent back.
  const faulty = FIELDS.filter((field) => issues.some((issue) => v.getDotPath(issue) === field));
  const advice =
    faulty.length > 0
      ? `Check ${faulty.join(', ')}.`
      : `Send one JSON object with only ${FIELDS.join(', ')}.`;
  throw new CaddyError('invalid', '', advice);
}
