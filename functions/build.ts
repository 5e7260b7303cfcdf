import { join } from 'node:path';
import { bundleFunctions } from './bundle';

void bundleFunctions(join(__dirname, 'src/index.ts'), join(__dirname, 'lib/index.js'));
