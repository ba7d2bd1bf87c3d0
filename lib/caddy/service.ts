import { homeAddress } from './home-address';
import { httpCaddy } from './http-service';

export const caddyService = httpCaddy({
  address: process.env.EXPO_PUBLIC_CADDY_URL || homeAddress(),
  allowPlainHttp: __DEV__,
});
