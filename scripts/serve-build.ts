import { spawn } from 'node:child_process';
import { once } from 'node:events';

export interface RunningBuild {
  url: string;
  pid: number | undefined;
  stop: () => void;
}

/** Runs the built golf-caddy command on a free port, with no setting but those given. */
export async function serveBuild(
  settings: Record<string, string> = {},
  folder = 'dist',
): Promise<RunningBuild> {
  const child = spawn(process.execPath, [`${folder}/golf-caddy.js`], {
    env: { NODE_ENV: 'production', PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [greeting] = await once(child.stdout, 'data');
  child.stdout.resume();
  const url = /http:\S+\d/.exec(String(greeting))?.[0];
  if (!url) throw new Error(`The server did not start: ${greeting}`);
  return { url, pid: child.pid, stop: () => child.kill('SIGKILL') };
}
