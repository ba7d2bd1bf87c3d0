const { request } = require('node:http');
const { pipeline } = require('node:stream');

const { getDefaultConfig } = require('expo/metro-config');

// Metro's progress bar calls this in a terminal, and Node 20 does not have it.
Promise.withResolvers ??= () => {
  const settlers = {};
  const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return { promise, ...settlers };
};

const config = getDefaultConfig(__dirname);
const caddyServer = process.env.CADDY_DEV_SERVER;

// Under `npm start`, the development server passes /caddy on. A phone or a browser then asks the
// address that it loaded the app from, and needs no setting of its own.
config.server.enhanceMiddleware = (metro) => (incoming, outgoing, next) => {
  if (!caddyServer || incoming.url !== '/caddy') return metro(incoming, outgoing, next);

  // The caddy server sees only this proxy, so it has to be told who is asking.
  const { method, socket } = incoming;
  const hops = [incoming.headers['x-forwarded-for'], socket.remoteAddress ?? 'unknown'];
  const headers = { ...incoming.headers, 'x-forwarded-for': hops.filter(Boolean).join(', ') };
  const forwarded = request(`${caddyServer}/caddy`, { method, headers }, (reply) => {
    outgoing.writeHead(reply.statusCode, reply.headers);
    pipeline(reply, outgoing, () => {});
  });
  forwarded.on('error', () => outgoing.destroy());
  outgoing.on('close', () => forwarded.destroy());
  incoming.pipe(forwarded);
};

module.exports = config;
