import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { buildIndexes } from '../rules/buildIndexes';
import { buildRules } from '../rules/buildRules';
import { ROOT, script } from './processes';

script(async () => {
  writeFileSync(join(ROOT, 'firestore.rules'), buildRules());
  const filepath = join(ROOT, 'firestore.indexes.json');
  const options = { ...(await resolveConfig(filepath)), filepath };
  writeFileSync(filepath, await format(JSON.stringify(buildIndexes()), options));
});
