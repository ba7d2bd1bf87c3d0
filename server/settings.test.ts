import { parseEnvironment } from './settings';

test('the defaults are loopback, the rulebook and no other origin', () => {
  expect(parseEnvironment({ CADDY_MODEL: '', PORT: ' ' })).toEqual({
    host: '127.0.0.1',
    port: 8787,
    model: null,
    ratePerMinute: 20,
    dailyCap: 2000,
    allowedOrigins: [],
    trustedProxies: 0,
    isLocalOnly: false,
  });
});

test.each([
  [{ CADDY_MODEL: 'm' }, 'half set'],
  [{ CADDY_MODEL_URL: 'http://127.0.0.1/v1' }, 'half set'],
  [{ CADDY_MODEL_KEY: 'secret' }, 'half set'],
  [{ CADDY_MODEL_URL: 'https://me:secret@model.example' }, 'CADDY_MODEL_URL must be'],
  [{ CADDY_MODEL_KEY: 'secret key' }, 'CADDY_MODEL_KEY must be'],
  [{ CADDY_DAILY_CAP: '2,000' }, 'CADDY_DAILY_CAP must be a whole number'],
  [{ CADDY_JSON_SCHEMA: 'secret' }, 'CADDY_JSON_SCHEMA must be on or off'],
  [{ CADDY_ALLOW_NETWORK: 'maybe' }, 'CADDY_ALLOW_NETWORK must be on or off'],
  [{ CADDY_ALLOWED_ORIGINS: '*' }, 'CADDY_ALLOWED_ORIGINS must list origins'],
])('%j stops the start, without repeating a secret', (environment, message) => {
  expect(() => parseEnvironment(environment)).toThrow(message);
  expect(() => parseEnvironment(environment)).not.toThrow('secret');
});
