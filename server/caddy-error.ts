import { CADDY_SLOW_MESSAGE } from '@/lib/caddy/contract';

/** Each way a question can fail: its status, its code on the wire, and what the golfer reads. */
const FAILURES = {
  invalid: [400, 'invalid_request', 'The caddy could not read that shot.'],
  not_json: [415, 'invalid_request', 'The caddy takes questions as JSON only.'],
  too_large: [413, 'too_large', 'That question is too long. Shorten your notes and try again.'],
  origin: [403, 'forbidden_origin', 'The caddy server does not take questions from this site.'],
  not_found: [404, 'not_found', 'There is no caddy at this address.'],
  too_often: [429, 'rate_limited', 'That is a lot of questions. Wait a minute and try again.'],
  daily_cap: [429, 'rate_limited', 'The caddy has answered all it can today. Try again tomorrow.'],
  refused: [422, 'refused', 'The caddy declined this one. Reword your notes and try again.'],
  busy: [503, 'busy', 'The caddy is busy. Try again in a moment.'],
  model: [502, 'model_error', 'The caddy could not answer. Try again.'],
  timeout: [504, 'timeout', CADDY_SLOW_MESSAGE],
} as const;

type Failure = (typeof FAILURES)[keyof typeof FAILURES];

export class CaddyError extends Error {
  readonly status: Failure[0];
  readonly code: Failure[1];

  /**
   * `hint` is for the operator's log, and `advice` ends the caller's message. Neither holds
   * anything that a caller or a model wrote.
   */
  constructor(
    kind: keyof typeof FAILURES,
    readonly hint = '',
    advice = '',
  ) {
    const [status, code, message] = FAILURES[kind];
    super(`${message} ${advice}`.trim());
    this.status = status;
    this.code = code;
  }
}
