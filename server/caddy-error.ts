import { CADDY_SLOW_MESSAGE } from '@/lib/caddy/contract';

/** Each way a question can fail: its status, its code on the wire, and what the golfer reads. */
const FAILURES = {
  invalid: [400, 'invalid_request', 'The caddy could not read that shot.'],
  not_json: [415, 'invalid_request', 'The caddy takes questions as JSON only.'],
  too_large: [413, 'too_large', 'That question is too long. Shorten your notes and try again.'],
  hung_up: [400, 'invalid_request', 'The question was interrupted. Try again.'],
  other_machine: [
    403,
    'forbidden_machine',
    'This caddy answers only its own computer. To ask from here, start it with CADDY_ALLOW_NETWORK=on.',
  ],
  origin: [403, 'forbidden_origin', 'The caddy server does not take questions from this site.'],
  not_found: [404, 'not_found', 'There is no caddy at this address.'],
  too_often: [429, 'rate_limited', 'That is a lot of questions. Wait a minute and try again.'],
  daily_cap: [429, 'rate_limited', 'The caddy has answered all it can today. Try again tomorrow.'],
  refused: [422, 'refused', 'The caddy declined this one. Reword your notes and try again.'],
  busy: [503, 'busy', 'The caddy is busy. Try again in a moment.'],
  outage: [502, 'model_error', 'The caddy could not answer. Try again.'],
  cut_off: [502, 'model_error', 'The caddy’s answer was cut off. Try again.'],
  unusable: [502, 'model_error', 'The caddy’s answer could not be read. Try again.'],
  timeout: [504, 'timeout', CADDY_SLOW_MESSAGE],
  unexpected: [500, 'server_error', 'The caddy server ran into a problem. Try again.'],
} as const;

export type FailureKind = keyof typeof FAILURES;
type Failure = (typeof FAILURES)[FailureKind];

export class CaddyError extends Error {
  readonly status: Failure[0];
  readonly code: Failure[1];

  /**
   * `hint` is for the operator's log, and `advice` ends the caller's message. Neither holds
   * anything that a caller or a model wrote.
   */
  constructor(
    readonly kind: FailureKind,
    readonly hint = '',
    advice = '',
  ) {
    const [status, code, message] = FAILURES[kind];
    super(`${message} ${advice}`.trim());
    this.status = status;
    this.code = code;
  }
}

export function callerHungUp(): CaddyError {
  return new CaddyError('hung_up', 'the caller hung up');
}
