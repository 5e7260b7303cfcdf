import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createCategorizer } from '../../functions/src/categories/categorizer';
import { languageModelFrom } from '../../functions/src/languageModel';
import { readStatement } from '../../functions/src/statements/readStatement';
import { script } from '../scripts/processes';

script(async () => {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { smart: { type: 'boolean', default: false }, password: { type: 'string' } },
  });
  if (files.length === 0) {
    throw new Error('Usage: npm run -s read:statement -- [--smart] [--password TEXT] FILE...');
  }
  const options = {
    categorize: await createCategorizer({ smart: values.smart }),
    password: values.password,
    languageModel: languageModelFrom(process.env),
    // A variable, not a flag, so that it reaches this command through a scoring script.
    layouts: process.env.ALCORTE_LAYOUTS === 'off' ? [] : undefined,
  };
  for (const file of files) {
    const bytes = await readFile(file);
    const start = performance.now();
    const result = await readStatement(bytes, options);
    console.log(JSON.stringify({ file, ms: Math.round(performance.now() - start), ...result }));
  }
});
