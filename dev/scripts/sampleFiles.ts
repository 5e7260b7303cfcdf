import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addMonths, monthOf, type Day } from '@alcorte/domain/day';
import { statementPdf } from '../samples/statementPdf';
import { sampleStatement } from '../samples/statements/spec';
import { ROOT } from './processes';

const SAMPLES = [
  { fileName: 'bbva-debito.pdf', accountType: 'debit', count: 40, seed: 1 },
  { fileName: 'bbva-credito.pdf', accountType: 'credit', count: 18, seed: 2 },
] as const;

/** Writes synthetic statements for the month before `today`, and returns their paths. */
export async function writeSampleStatements(today: Day): Promise<string[]> {
  // Not under .build, because file pickers hide dot directories.
  const outputDirectory = join(ROOT, 'sample-statements');
  await mkdir(outputDirectory, { recursive: true });
  const month = addMonths(monthOf(today), -1);
  return Promise.all(
    SAMPLES.map(async ({ fileName, ...options }) => {
      const path = join(outputDirectory, fileName);
      await writeFile(path, await statementPdf(sampleStatement({ month, ...options })));
      return path;
    }),
  );
}
