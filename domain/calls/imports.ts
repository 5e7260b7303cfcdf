import { z } from 'zod';
import * as field from '../entities/fields';
import { statementSchema } from '../entities/statement';
import { IMPORT_FAILURES } from '../entities/statementImport';
import { defineCall } from './call';

/** Thirty pages of OCR take a little over three minutes. */
const TIMEOUT_SECONDS = 300;

/** How long after its start a reading with no result counts as failed. */
export const READING_DEADLINE_MS = (TIMEOUT_SECONDS + 15) * 1000;

export const MAX_PASSWORD_LENGTH = 128;

export const extractStatement = defineCall({
  name: 'extractStatement',
  access: 'anyone',
  timeoutSeconds: TIMEOUT_SECONDS,
  input: z.object({
    importId: z.string().regex(/^[\w-]{1,64}$/),
    fileName: field.name,
    /** The file in base64. */
    pdf: z.string(),
    password: z.string().max(MAX_PASSWORD_LENGTH).nullable().default(null),
  }),
  output: z.discriminatedUnion('status', [
    z.object({ status: z.literal('ready'), statement: statementSchema, digest: z.string() }),
    z.object({ status: z.literal('failed'), error: z.enum(IMPORT_FAILURES) }),
  ]),
});

/** The fields that a finished reading sets on its import. */
export type Extraction = z.infer<typeof extractStatement.output>;
