import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { extractStatement } from '@alcorte/domain/calls/imports';
import { bundleFunctions } from '../../../functions/bundle';
import { statementPdf } from '../../samples/statementPdf';
import { sampleStatement } from '../../samples/statements/spec';
import { connectClient } from '../emulatorClient';
import { startEmulators } from '../emulators';
import { requireFreePorts } from '../prerequisites';
import { ROOT, run, SetupError, stop } from '../processes';
import { TEST_PORTS } from '../testPorts';
import { assertNoToolingSources } from './sourceMap';

const SAMPLE_ROW_COUNT = 40;

async function installFunctions(functionsDirectory: string): Promise<void> {
  const bundlePath = join(ROOT, 'functions/lib/index.js');
  await bundleFunctions(join(ROOT, 'functions/src/index.ts'), bundlePath);
  assertNoToolingSources('functions', `${bundlePath}.map`);
  for (const name of ['package.json', '.npmrc', 'lib']) {
    cpSync(join(ROOT, 'functions', name), join(functionsDirectory, name), { recursive: true });
  }
  await run('npm', ['install', '--prefix', functionsDirectory, '--no-audit', '--no-fund']);
}

async function uploadSampleAsGuest() {
  const pdf = await statementPdf(sampleStatement({ month: '2026-11', count: SAMPLE_ROW_COUNT }));
  const guest = await connectClient();
  return guest.callFunction(extractStatement, {
    importId: 'release-check',
    fileName: 'sample.pdf',
    pdf: Buffer.from(pdf).toString('base64'),
  });
}

/** Installs the functions outside the repository, as a deployment does, and reads a PDF there. */
export async function checkInstalledFunctions(): Promise<void> {
  await requireFreePorts(TEST_PORTS, 'ALCORTE_TEST_PORT');
  const deploymentDirectory = mkdtempSync(join(tmpdir(), 'alcorte-functions-'));
  try {
    await installFunctions(join(deploymentDirectory, 'functions'));
    const emulators = await startEmulators(TEST_PORTS, { deploymentDirectory });
    const result = await uploadSampleAsGuest();
    await stop(emulators);
    if (result.status === 'failed')
      throw new SetupError(`extractStatement failed with "${result.error}".`);
    const { check, rows } = result.statement;
    const summary = `The installed functions read ${rows.length} of ${SAMPLE_ROW_COUNT} rows, with check "${check}".`;
    if (check !== 'matches' || rows.length !== SAMPLE_ROW_COUNT) throw new SetupError(summary);
    console.log(summary);
  } finally {
    rmSync(deploymentDirectory, { recursive: true, force: true });
  }
}
