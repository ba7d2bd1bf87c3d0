#!/usr/bin/env node
import { join } from 'node:path';

import { runServer } from './run';
import { webFiles } from './web-files';

const USAGE = `Usage: golf-caddy

Serves the Golf Caddy web app and POST /caddy on HOST (127.0.0.1) and PORT (8787).
To answer with an AI model, set CADDY_MODEL_URL and CADDY_MODEL, and CADDY_MODEL_KEY if it needs one.
Every setting is in ${join(__dirname, '../docs/caddy-server.md')}.`;

const [argument] = process.argv.slice(2);

if (argument) {
  console.log(USAGE);
  process.exitCode = ['--help', '-h'].includes(argument) ? 0 : 2;
} else {
  // The build puts this file beside the exported web app.
  const root = join(__dirname, 'web');
  void runServer({ extend: (app) => app.route('/', webFiles(root)) });
}
