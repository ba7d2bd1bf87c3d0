import { networkInterfaces } from 'node:os';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

/** `[2001:db8::1]:443` or `192.0.2.1:443`, as some proxies write a caller. */
const WITH_PORT = /^\[(.+)\](?::\d+)?$|^([^:]+):\d+$/;

/**
 * Who a question counts against. Each trusted proxy appends one address, and anything to the left
 * of those is the caller's own claim. An IPv6 subscriber has a whole /64 to pick addresses from.
 */
export function callerKey(c: Context, trustedProxies: number): string {
  const hops = hopsOf(c);
  const address = hops.at(-1 - trustedProxies) ?? hops.at(-1);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : String(address);
}

/** A tunnel connects from this machine too, but its callers use its name or come forwarded. */
export function isFromThisMachine(c: Context): boolean {
  const { hostname } = new URL(c.req.url);
  const isDirect = hostname === 'localhost' || parseAddress(hostname) !== undefined;
  return isDirect && hopsOf(c).every((hop) => hop !== undefined && isOwnAddress(hop));
}

/** The addresses that a request says it came through, ending with the one that connected. */
function hopsOf(c: Context): (Address | undefined)[] {
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  return [...forwarded, getConnInfo(c).remote.address ?? ''].map(parseAddress);
}

function parseAddress(text: string): Address | undefined {
  const address = text.trim().replace(WITH_PORT, '$1$2');
  return ipaddr.isValid(address) ? ipaddr.process(address) : undefined;
}

/** A simulator reaches the computer that it runs on by that computer's network address. */
function isOwnAddress(address: Address): boolean {
  return (
    address.range() === 'loopback' ||
    Object.values(networkInterfaces())
      .flat()
      .some((own) => own?.address === address.toString())
  );
}
