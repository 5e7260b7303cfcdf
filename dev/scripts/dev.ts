import { once } from 'node:events';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { LOOPBACK, portsFrom } from '../ports';
import { startEmulators } from './emulators';
import { requireFreePorts } from './prerequisites';
import { ROOT, script, SetupError, start } from './processes';

script(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'string' } } }).values;
  const ports = portsFrom(Number(process.env.ALCORTE_PORT ?? 8081));
  await requireFreePorts(ports, 'ALCORTE_PORT');

  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators(ports, {
    host: lan ? '0.0.0.0' : LOOPBACK,
    dataFolder: join(ROOT, '.dev-data'),
  });
  const expo = start(
    'expo',
    ['start', 'dev', lan ? '--lan' : '--localhost', '--port', String(ports.app)],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { REACT_NATIVE_PACKAGER_HOSTNAME: lan ?? LOOPBACK },
    },
  );
  console.log(`\nOpen http://${LOOPBACK}:${ports.app} at phone size. Ctrl-C stops everything.\n`);

  await Promise.race([once(emulators, 'exit'), once(expo, 'exit')]);
  throw new SetupError('Expo or the emulators stopped.');
});
