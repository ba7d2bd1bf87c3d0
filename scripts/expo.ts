import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the Expo CLI with telemetry off, and resolves with its exit code. */
export async function expo(
  args: string[],
  environment: Record<string, string> = {},
): Promise<number> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { EXPO_NO_TELEMETRY: '1', ...process.env, ...environment },
  });
  process.once('SIGTERM', () => child.kill());
  const [code] = await once(child, 'exit');
  return code ?? 1;
}

/** Exports production bundles, or ends the process if that fails. */
export async function exportApp(platforms: string[], folder: string): Promise<void> {
  const flags = platforms.flatMap((platform) => ['--platform', platform]);
  const code = await expo(['export', ...flags, '--output-dir', folder], { EXPO_OFFLINE: '1' });
  if (code !== 0) process.exit(code);
}
