import { extractReceipt } from '@alcorte/domain/calls/receipts';
import { includesPro } from '@alcorte/domain/plans';
import type { CallableOptions } from 'firebase-functions/https';
import { defineCallable } from '../callable';
import { createCategorizer } from '../categories/categorizer';
import type { Dependencies } from '../dependencies';
import { digestOf, withAllowance } from '../membership/allowance';
import { readReceipt } from './readReceipt';

/** OCR saturates both cores, so an instance serves one request at a time. */
const RUNTIME_OPTIONS: CallableOptions = { memory: '2GiB', cpu: 2, concurrency: 1 };

export function createReceiptFunctions(dependencies: Dependencies) {
  return defineCallable(
    dependencies,
    extractReceipt,
    ({ photo, today }, caller) => {
      const bytes = Buffer.from(photo, 'base64');
      const reading = { kind: 'receipts', digest: digestOf(bytes) } as const;
      return withAllowance(dependencies, caller, reading, async () => {
        const categorize = await createCategorizer({ smart: includesPro(caller.tier) });
        return readReceipt(bytes, { today, categorize });
      });
    },
    RUNTIME_OPTIONS,
  );
}
