import { once } from 'node:events';
import { join, relative } from 'node:path';
import { parseArgs } from 'node:util';
import { dayAt, DEFAULT_TIME_ZONE } from '@alcorte/domain/day';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK, portsFrom, PROJECT_ID } from '../ports';
import { TEST_PASSWORD } from '../samples/members';
import { seedTestLogins, TEST_LOGINS } from '../samples/testLogins';
import { emulatorSettings, startEmulators } from './emulators';
import { requireFreePorts } from './prerequisites';
import { ROOT, script, SetupError, start } from './processes';
import { writeSampleStatements } from './sampleFiles';

function printInstructions(appUrl: string, samplePaths: string[]): void {
  const lines = [
    '',
    'Sample statements to upload (synthetic):',
    ...samplePaths.map((path) => `  ${relative(ROOT, path)}`),
    '',
    `Test logins, with the password ${TEST_PASSWORD}:`,
    ...TEST_LOGINS.map(({ label, user }) => `  ${user.email.padEnd(32)}${label}`),
    '',
    `Open ${appUrl} at phone size. The first load takes about a minute.`,
    'Ctrl-C stops everything.',
    '',
  ];
  console.log(lines.join('\n'));
}

script(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'string' } } }).values;
  const ports = portsFrom(Number(process.env.ALCORTE_PORT ?? 8081));
  const today = dayAt(Date.now(), DEFAULT_TIME_ZONE);
  await requireFreePorts(ports, 'ALCORTE_PORT');

  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators(ports, {
    host: lan ? '0.0.0.0' : LOOPBACK,
    dataDirectory: join(ROOT, '.dev-data'),
  });
  const expo = start(
    'expo',
    ['start', 'dev', lan ? '--lan' : '--localhost', '--port', String(ports.app)],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { REACT_NATIVE_PACKAGER_HOSTNAME: lan ?? LOOPBACK },
    },
  );
  const firstExit = Promise.race([once(emulators, 'exit'), once(expo, 'exit')]);

  Object.assign(process.env, emulatorSettings(ports));
  const adminApp = initializeApp({ projectId: PROJECT_ID });
  await seedTestLogins({ db: getFirestore(adminApp), auth: getAuth(adminApp) }, today);
  printInstructions(`http://${lan ?? LOOPBACK}:${ports.app}`, await writeSampleStatements(today));

  await firstExit;
  throw new SetupError('Expo or the emulators stopped.');
});
