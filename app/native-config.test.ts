import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

/** What Gradle merges in from the manifests of the packages that ship in the app. */
function libraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

test('with its libraries merged in, Android is asked for three permissions', () => {
  const own = manifest['uses-permission'].map(({ $ }) => $);
  const removed = own
    .filter((each) => each['tools:node'] === 'remove')
    .map((each) => each['android:name']);
  const merged = new Set([...own.map((each) => each['android:name']), ...libraryPermissions()]);

  expect([...merged].filter((name) => !removed.includes(name)).sort()).toEqual(
    ['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE'].map((name) => `android.permission.${name}`),
  );
});

test('iOS is asked for none', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('Android neither uploads the store nor mirrors the screens', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:supportsRtl': 'false',
  });
});
