import type { ChildProcess } from 'node:child_process';
import { cpSync, createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { bundleFunctions } from '../../functions/bundle';
import { LOOPBACK, PROJECT_ID, type Ports } from '../ports';
import { findProgram } from './prerequisites';
import { BUILD, ROOT, SetupError, start } from './processes';

interface EmulatorOptions {
  host?: string;
  /** False starts only Auth and Firestore. */
  functions?: boolean;
  /** Where data is kept between runs. */
  dataDirectory?: string;
  /** A directory whose `functions/` is served in place of the dev entry. */
  deploymentDirectory?: string;
}

/** What the Admin SDK reads to find the emulators. */
export function emulatorSettings(ports: Ports) {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  };
}

function writeJson(path: string, value: object) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, JSON.stringify(value));
}

/** Lays out a Firebase project of the real rules and the functions' dev entry. */
async function prepareProject(projectDirectory: string, ports: Ports, host: string) {
  const local = (port: number) => ({ host: LOOPBACK, port });
  writeJson(join(projectDirectory, 'firebase.json'), {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      hub: local(ports.hub),
      logging: local(ports.logging),
      eventarc: local(ports.eventarc),
      tasks: local(ports.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  // A message of the day that looks fresh keeps the CLI from fetching one.
  writeJson(join(projectDirectory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
    usage: false,
  });
  mkdirSync(join(projectDirectory, 'tmp'), { recursive: true });
  for (const file of ['firestore.rules', 'functions/package.json'])
    cpSync(join(ROOT, file), join(projectDirectory, file));
}

/** Resolves once the emulators answer. */
export async function startEmulators(
  ports: Ports,
  { host = LOOPBACK, functions = true, dataDirectory, deploymentDirectory }: EmulatorOptions = {},
): Promise<ChildProcess> {
  findProgram(['java'], 'Install Java 17 or later, which the Firestore emulator runs on.');
  const firebase = findProgram(
    ['firebase'],
    'Install the Firebase CLI: npm install -g firebase-tools@14',
  );
  const projectDirectory = deploymentDirectory ?? join(BUILD, `emulators-${ports.app}`);
  await prepareProject(projectDirectory, ports, host);
  if (functions && !deploymentDirectory)
    await bundleFunctions(
      join(ROOT, 'dev/functions/index.ts'),
      join(projectDirectory, 'functions/lib/index.js'),
    );

  const args = [
    'emulators:start',
    '--project',
    PROJECT_ID,
    '--only',
    functions ? 'auth,firestore,functions' : 'auth,firestore',
  ];
  if (dataDirectory) {
    mkdirSync(dataDirectory, { recursive: true });
    args.push('--import', dataDirectory, '--export-on-exit');
  }
  const child = start(firebase, args, {
    cwd: projectDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    // In its own group, so that Ctrl-C doesn't kill Firestore before its data is exported.
    detached: true,
    env: {
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      TMPDIR: join(projectDirectory, 'tmp'),
      XDG_CONFIG_HOME: projectDirectory,
      npm_config_offline: 'true',
    },
  });

  const logPath = join(projectDirectory, 'emulators.log');
  const log = createWriteStream(logPath);
  return new Promise((resolve, reject) => {
    const fail = () =>
      reject(new SetupError(`The emulators did not start. See ${relative(ROOT, logPath)}.`));
    child.once('exit', fail);
    child.stderr?.on('data', (text: Buffer) => log.write(text));
    child.stdout?.on('data', (text: Buffer) => {
      log.write(text);
      if (text.includes('Failed to load function definition')) fail();
      if (text.includes('All emulators ready')) resolve(child);
    });
  });
}
