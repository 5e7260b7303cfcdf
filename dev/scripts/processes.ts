import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';

export const ROOT = join(__dirname, '../..');
export const BUILD = join(ROOT, '.build');

/** Keeps Expo and Google's libraries from calling home. */
const QUIET = {
  BROWSER: 'none',
  DO_NOT_TRACK: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

/** A problem that one line explains. */
export class SetupError extends Error {}

type Options = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

const running = new Set<ChildProcess>();

export function start(command: string, args: string[], options: Options = {}): ChildProcess {
  const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...QUIET, PATH, ...options.env },
  });
  running.add(child);
  child.once('close', () => running.delete(child));
  return child;
}

export async function run(command: string, args: string[], options?: Options): Promise<void> {
  const child = start(command, args, options);
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new SetupError(`Failed: ${[command, ...args].join(' ')}`);
}

export async function stop(child: ChildProcess): Promise<void> {
  if (child.kill('SIGTERM')) await once(child, 'exit');
}

/** Runs a script, and stops whatever it started when it ends, fails or is interrupted. */
export function script(main: () => Promise<unknown>): void {
  Object.assign(process.env, QUIET);
  let ending = false;
  async function end(code: number, error?: unknown) {
    if (ending) return;
    ending = true;
    if (error) console.error(error instanceof SetupError ? error.message : error);
    await Promise.all([...running].map(stop));
    // `process.exit` drops the output that is still queued for a full pipe.
    process.stdout.write('', () => process.exit(code));
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void end(130));
  process.on('uncaughtException', (error) => void end(1, error));
  main().then(
    () => end(0),
    (error: unknown) => end(1, error),
  );
}
