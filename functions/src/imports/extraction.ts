import {
  READING_DEADLINE_MS,
  type Extraction,
  type extractStatement,
} from '@alcorte/domain/calls/imports';
import { statementSchema } from '@alcorte/domain/entities/statement';
import { newImport } from '@alcorte/domain/entities/statementImport';
import { validatePdf } from '@alcorte/domain/imports/validatePdf';
import type { z } from 'zod';
import type { Caller } from '../callable';
import type { Dependencies } from '../dependencies';
import { logFailure } from '../logFailure';
import { digestOf, withAllowance } from '../membership/allowance';
import { readStatement } from '../statements/readStatement';
import { loadCategorizer } from './loadCategorizer';
import { saveImport } from './saveImport';

/** A Firestore document holds 1 MiB, and a statement's stored size is below that of its JSON. */
const MAX_STATEMENT_JSON_BYTES = 1_000_000;
const INTERRUPTED: Extraction = { status: 'failed', error: 'interrupted' };

interface StatementFile {
  bytes: Uint8Array;
  digest: string;
  password: string | null;
}

/** Stores a member's result in `imports`, so that it survives a closed app. Stores nothing of a guest's. */
export async function handleExtraction(
  dependencies: Dependencies,
  caller: Caller,
  { importId, fileName, pdf, password }: z.output<typeof extractStatement.input>,
): Promise<Extraction> {
  const bytes = Buffer.from(pdf, 'base64');
  const validationError = validatePdf(bytes);
  if (validationError) return { status: 'failed', error: validationError };
  const file = { bytes, digest: digestOf(bytes), password };

  return withAllowance(
    dependencies,
    caller,
    { kind: 'statements', digest: file.digest },
    async () => {
      if (caller.tier === 'guest') return extractRows(dependencies, caller, file);
      const { db, now } = dependencies;
      const record = newImport({ id: importId, status: 'extracting', fileName, createdAt: now() });
      const deadline = record.createdAt + READING_DEADLINE_MS;
      if (!(await saveImport(db, caller.uid, { ...record, deadline }))) return INTERRUPTED;
      const extraction = await extractRows(dependencies, caller, file);
      return (await saveImport(db, caller.uid, { ...record, ...extraction }))
        ? extraction
        : INTERRUPTED;
    },
  );
}

/** Never rejects, so an import is not left in `extracting`. */
async function extractRows(
  { db, languageModel }: Dependencies,
  caller: Caller,
  { bytes, digest, password }: StatementFile,
): Promise<Extraction> {
  try {
    const categorize = await loadCategorizer(db, caller);
    const result = await readStatement(bytes, { categorize, password, languageModel });
    if (result.status === 'failed') return { status: 'failed', error: result.reason };
    const statement = statementSchema.parse(result);
    return Buffer.byteLength(JSON.stringify(statement)) > MAX_STATEMENT_JSON_BYTES
      ? { status: 'failed', error: 'too-large' }
      : { status: 'ready', statement, digest };
  } catch (error) {
    logFailure('readStatement', error);
    return INTERRUPTED;
  }
}
