import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { build } from 'esbuild';

import { HASHED_NAME } from '@/server/web-files';

import { exportApp } from './expo';

const WEB = 'dist/web';
const COMPRESSIBLE = /\.(html|ico|js|ttf)$/;

/** Builds what the golf-caddy command serves, or with `native` the iOS and Android bundles. */
async function buildAll(target: string | undefined): Promise<void> {
  if (target === 'native') return exportApp(['ios', 'android'], 'dist/native');

  await exportApp(['web'], WEB);
  await buildServiceWorker();
  const names = readdirSync(WEB, { recursive: true, encoding: 'utf8' });
  await Promise.all(names.filter((name) => COMPRESSIBLE.test(name)).map(precompress));
  await build({
    entryPoints: ['server/cli.ts'],
    outfile: 'dist/golf-caddy.js',
    bundle: true,
    platform: 'node',
    target: 'node20',
  });
}

async function buildServiceWorker(): Promise<void> {
  const { getManifest } = await import('@serwist/build');
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: WEB,
    globPatterns: ['**/*.{html,ico,js,ttf}', 'manifest.json', 'icon-192.png'],
    // By default it would leave out the fonts, which lie under node_modules, and the large bundle.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // These then come from the browser's cache, and are not fetched a second time.
    dontCacheBustURLsMatching: HASHED_NAME,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  await build({
    entryPoints: ['app/service-worker.web.ts'],
    outfile: join(WEB, 'sw.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(manifestEntries) },
  });
}

async function precompress(name: string): Promise<void> {
  const path = join(WEB, name);
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

void buildAll(process.argv[2]);
