import { emulatorSettings, startEmulators } from '../dev/scripts/emulators';
import { findChromium, requireFreePorts } from '../dev/scripts/prerequisites';
import { run, script, SetupError, stop } from '../dev/scripts/processes';
import { TEST_PORTS } from '../dev/scripts/testPorts';
import { serveWebApp } from '../dev/scripts/webApp';

const env = emulatorSettings(TEST_PORTS);

async function onEmulators(args: string[]) {
  const emulators = await startEmulators(TEST_PORTS, { functions: false });
  await run('vitest', ['run', '--project', 'emulator', ...args], { env });
  await stop(emulators);
}

async function inChromium(projects: string[], args: string[]) {
  findChromium();
  await Promise.all([startEmulators(TEST_PORTS), serveWebApp(TEST_PORTS.app)]);
  await run('playwright', ['test', ...args, ...projects.map((name) => `--project=${name}`)], {
    env,
  });
}

const SUITES: Record<string, (args: string[]) => Promise<void>> = {
  emulator: onEmulators,
  browser: (args) => inChromium(['acceptance', 'features'], args),
  acceptance: (args) => inChromium(['acceptance'], args),
  screenshots: (args) => inChromium(['screenshots'], args),
  async all() {
    await run('vitest', ['run', '--project', 'unit']);
    await run('jest', []);
    await onEmulators([]);
    await inChromium(['acceptance', 'features'], []);
  },
};

script(async () => {
  const [name = 'all', ...args] = process.argv.slice(2);
  const suite = SUITES[name];
  if (!suite) throw new SetupError(`Choose one of: ${Object.keys(SUITES).join(', ')}.`);
  await requireFreePorts(TEST_PORTS, 'ALCORTE_TEST_PORT');
  await suite(args);
});
