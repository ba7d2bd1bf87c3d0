import type { Hono } from 'hono';

import { RULEBOOK_NAME } from '@/lib/caddy/rulebook';

import { createApp } from './app';
import { listen } from './listen';
import { parseEnvironment, type Environment } from './settings';

interface RunOptions {
  environment?: Environment;
  /** Adds routes beside POST /caddy. */
  extend?: (app: Hono) => void;
}

/**
 * Starts the server as this process's job, and resolves with its address. A bad setting or a busy
 * port ends the process with a message. A signal ends it once the open questions are answered.
 */
export async function runServer({
  environment = process.env,
  extend,
}: RunOptions = {}): Promise<string> {
  // With no listener, a write to a log whose reader has gone would end the process.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});

  try {
    const settings = parseEnvironment(environment);
    const app = createApp(settings, console.log);
    extend?.(app);
    const { stop, url } = await listen(app, settings.host, settings.port);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
    console.log(
      `Golf Caddy is listening on ${url}. Answers: ${settings.model?.name ?? RULEBOOK_NAME}.`,
    );
    if (settings.isLocalOnly) {
      console.log(
        'A model key is set, so only this computer can ask. For a phone, set CADDY_ALLOW_NETWORK=on.',
      );
    }
    return url;
  } catch (error) {
    console.error(`Golf Caddy cannot start. ${error instanceof Error ? error.message : error}`);
    return process.exit(1);
  }
}
