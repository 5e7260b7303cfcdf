import { extractStatement } from '@alcorte/domain/calls/imports';
import type { CallableOptions } from 'firebase-functions/https';
import { defineCallable } from '../callable';
import type { Dependencies } from '../dependencies';
import { handleExtraction } from './extraction';

/** OCR of one file can use 1.5 GB, so an instance serves at most two requests at a time. */
const EXTRACTION_OPTIONS: CallableOptions = {
  memory: '4GiB',
  cpu: 2,
  concurrency: 2,
  maxInstances: 50,
};

export function createImportFunctions(dependencies: Dependencies) {
  return defineCallable(
    dependencies,
    extractStatement,
    (input, caller) => handleExtraction(dependencies, caller, input),
    EXTRACTION_OPTIONS,
  );
}
