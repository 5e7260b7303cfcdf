import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { trainClassifier } from '../trainClassifier';
import { generateExamples } from './examples';

const MODEL_PATH = join(__dirname, '../../../functions/src/categories/categories.model.json');

const examples = generateExamples();
const json = JSON.stringify(trainClassifier(examples, { epochs: 8, minExamples: 5, decay: 0.05 }));
writeFileSync(MODEL_PATH, `${json}\n`);
console.log(`Trained on ${examples.length} examples; wrote ${Math.round(json.length / 1024)} KiB`);
