import { build } from 'esbuild';

import { exportApp } from './expo';

/** Builds what the golf-caddy command serves, or with `native` the iOS and Android bundles. */
async function buildAll(target: string | undefined): Promise<void> {
  if (target === 'native') return exportApp(['ios', 'android'], 'dist/native');

  await exportApp(['web'], 'dist/web');
  await build({
    entryPoints: ['server/cli.ts'],
    outfile: 'dist/golf-caddy.js',
    bundle: true,
    platform: 'node',
    target: 'node20',
  });
}

void buildAll(process.argv[2]);
