import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

const CLI = require.resolve('expo/bin/cli');
const CLI_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', ...process.env };
const SIGN_IN_TIMEOUT_MS = 10_000;

/** Runs the Expo CLI with telemetry off, and resolves with its exit code. */
export async function expo(
  args: string[],
  environment: Record<string, string> = {},
): Promise<number> {
  const child = spawn(process.execPath, [CLI, ...args], {
    stdio: 'inherit',
    env: { ...CLI_ENVIRONMENT, ...environment },
  });
  process.once('SIGTERM', () => child.kill());
  const [code] = await once(child, 'exit');
  return code ?? 1;
}

/** Whether the CLI has an account and can reach it. With no account, it asks nothing of Expo. */
export function isSignedIn(): boolean {
  const { status } = spawnSync(process.execPath, [CLI, 'whoami'], {
    stdio: 'ignore',
    env: CLI_ENVIRONMENT,
    timeout: SIGN_IN_TIMEOUT_MS,
    // The CLI answers SIGTERM by exiting with 0, which would read as signed in.
    killSignal: 'SIGKILL',
  });
  return status === 0;
}

/** Exports production bundles, or ends the process if that fails. */
export async function exportApp(platforms: string[], folder: string): Promise<void> {
  const flags = platforms.flatMap((platform) => ['--platform', platform]);
  const code = await expo(['export', ...flags, '--output-dir', folder], { EXPO_OFFLINE: '1' });
  if (code !== 0) process.exit(code);
}
