import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { EMPTY_RECEIPT } from '@alcorte/domain/calls/receipts';
import { fromDate } from '@alcorte/domain/day';
import { createCategorizer } from '../../functions/src/categories/categorizer';
import { readReceipt } from '../../functions/src/receipts/readReceipt';
import { script, SetupError } from '../scripts/processes';

script(async () => {
  const { positionals: files } = parseArgs({ allowPositionals: true });
  if (files.length === 0) throw new SetupError('Usage: npm run -s read:receipt -- FILE...');
  const options = {
    today: fromDate(new Date()),
    categorize: await createCategorizer({ smart: false }),
  };
  for (const file of files) {
    const bytes = await readFile(file);
    const startTime = performance.now();
    const { status, ...fields } = await readReceipt(bytes, options);
    const ms = Math.round(performance.now() - startTime);
    console.log(JSON.stringify({ file, status, ...EMPTY_RECEIPT, ...fields, ms }));
  }
});
