import * as v from 'valibot';

import { MAX_MODEL_NAME_LENGTH } from '@/lib/caddy/contract';

export type Environment = Record<string, string | undefined>;

export interface ModelSettings {
  url: string;
  name: string;
  key: string | undefined;
  tokenField: string;
  maxTokens: number;
  sendsSchema: boolean;
}

export interface ServerSettings {
  host: string;
  port: number;
  /** Null answers from the rulebook. */
  model: ModelSettings | null;
  ratePerMinute: number;
  dailyCap: number;
  allowedOrigins: string[];
  trustedProxies: number;
  /** Keeps the model's key from being spent by other machines. */
  isLocalOnly: boolean;
}

const environmentSchema = v.object({
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: wholeNumber(0, 65_535, 8787),
  CADDY_MODEL_URL: v.optional(
    v.pipe(v.string(), v.check(isWebAddress, 'must be an http(s) address with no password in it')),
  ),
  CADDY_MODEL: v.optional(v.pipe(v.string(), v.maxLength(MAX_MODEL_NAME_LENGTH, 'is too long'))),
  CADDY_MODEL_KEY: v.optional(
    v.pipe(v.string(), v.regex(/^[!-~]+$/, 'must be plain ASCII with no spaces')),
  ),
  CADDY_TOKEN_FIELD: v.optional(
    v.picklist(
      ['max_tokens', 'max_completion_tokens'],
      'must be max_tokens or max_completion_tokens',
    ),
    // OpenAI's current models reject the older name. Ollama takes this one, and ignores it.
    'max_completion_tokens',
  ),
  CADDY_JSON_SCHEMA: onUnlessOff(),
  CADDY_MAX_TOKENS: wholeNumber(1, 100_000, 2000),
  CADDY_RATE_PER_MINUTE: wholeNumber(1, 1_000_000, 20),
  CADDY_DAILY_CAP: wholeNumber(1, 100_000_000, 2000),
  CADDY_TRUSTED_PROXIES: wholeNumber(0, 10, 0),
  CADDY_ALLOW_NETWORK: onUnlessOff(),
  CADDY_ALLOWED_ORIGINS: v.pipe(
    v.optional(v.string(), ''),
    v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
    v.check(
      (origins) => origins.every(isWebAddress),
      'must list origins, like https://golf.example',
    ),
    v.transform((origins) => origins.map((origin) => new URL(origin).origin)),
  ),
});

/**
 * The environment under `npm start`. On its own, the server is out of the network's reach until the
 * operator sets HOST or adds a proxy. Expo is a proxy that listens to the whole network unasked.
 */
export function behindExpo(environment: Environment): Environment {
  return {
    ...environment,
    HOST: '127.0.0.1',
    PORT: '0',
    CADDY_TRUSTED_PROXIES: '1',
    CADDY_ALLOW_NETWORK: environment.CADDY_ALLOW_NETWORK?.trim() || 'off',
  };
}

/** Throws with a message that names the setting at fault, and never its value. */
export function parseEnvironment(environment: Environment): ServerSettings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = v.safeParse(environmentSchema, Object.fromEntries(given), {
    abortPipeEarly: true,
  });
  if (!result.success) {
    throw new Error(
      result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join('\n'),
    );
  }

  const set = result.output;
  const { CADDY_MODEL_URL: url, CADDY_MODEL: name, CADDY_MODEL_KEY: key } = set;
  const model =
    url && name
      ? {
          url,
          name,
          key,
          tokenField: set.CADDY_TOKEN_FIELD,
          maxTokens: set.CADDY_MAX_TOKENS,
          sendsSchema: set.CADDY_JSON_SCHEMA,
        }
      : null;
  if (!model && (url || name || key)) {
    throw new Error(
      'The model is half set. Set both CADDY_MODEL_URL and CADDY_MODEL, or none of the model settings to use the rulebook.',
    );
  }

  return {
    host: set.HOST,
    port: set.PORT,
    model,
    ratePerMinute: set.CADDY_RATE_PER_MINUTE,
    dailyCap: set.CADDY_DAILY_CAP,
    allowedOrigins: set.CADDY_ALLOWED_ORIGINS,
    trustedProxies: set.CADDY_TRUSTED_PROXIES,
    isLocalOnly: key !== undefined && !set.CADDY_ALLOW_NETWORK,
  };
}

function onUnlessOff(): v.GenericSchema<string | undefined, boolean> {
  return v.pipe(v.optional(v.string(), 'on'), v.parseBoolean(undefined, 'must be on or off'));
}

function wholeNumber(
  min: number,
  max: number,
  fallback: number,
): v.GenericSchema<string | undefined, number> {
  return v.pipe(
    v.optional(v.string(), String(fallback)),
    v.check(
      (text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      `must be a whole number from ${min} to ${max}`,
    ),
    v.transform(Number),
  );
}

function isWebAddress(text: string): boolean {
  return /^https?:\/\/[^/@]+(\/|$)/i.test(text) && URL.canParse(text);
}
