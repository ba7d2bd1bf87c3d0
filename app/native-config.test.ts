import { execSync } from 'node:child_process';

test('the Android manifest that Expo generates has no backup and no needless permission', () => {
  const config = JSON.parse(
    execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
  );
  const { manifest } = config._internal.modResults.android.manifest;
  const granted = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(granted.sort()).toEqual(['INTERNET', 'VIBRATE']);
});
