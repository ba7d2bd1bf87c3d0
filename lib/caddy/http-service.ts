import { CADDY_PATH, questionOf, type CaddyService, type Failure } from './contract';
import { readReply } from './read-reply';

const SECURE_OR_LOOPBACK =
  /^(https:\/\/[^/]|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i;

const NOT_CONFIGURED: Failure = {
  error: 'not_configured',
  message: 'This copy of the app has no caddy server set up. The calculators still work.',
};
const INSECURE: Failure = {
  error: 'not_configured',
  message: 'The caddy server’s address does not use HTTPS, so nothing was sent.',
};
const UNREACHABLE: Failure = {
  error: 'unreachable',
  message: 'Could not reach the caddy server. Check your signal and try again.',
};

interface HttpOptions {
  /** The server's base address, without /caddy. */
  address: string | undefined;
  /** For development, where a phone finds the server over the local network. */
  allowPlainHttp: boolean;
}

export function httpCaddy({ address, allowPlainHttp }: HttpOptions): CaddyService {
  return {
    async ask(input, signal) {
      if (!address) return NOT_CONFIGURED;
      if (!allowPlainHttp && !SECURE_OR_LOOPBACK.test(address)) return INSECURE;

      try {
        const response = await fetch(address.replace(/\/+$/, '') + CADDY_PATH, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(questionOf(input)),
          credentials: 'omit',
          redirect: 'error',
          signal,
        });
        return readReply(await response.text(), response.ok);
      } catch {
        return UNREACHABLE;
      }
    },
  };
}
