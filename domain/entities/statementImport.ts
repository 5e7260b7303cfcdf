import { z } from 'zod';
import * as field from './fields';

export const IMPORT_STATUSES = [
  'uploaded',
  'extracting',
  'ready',
  'confirmed',
  'failed',
  'discarded',
] as const;

export const statementImportSchema = z.object({
  id: field.id,
  /** Null until Confirm makes the new account. */
  accountId: field.id.nullable(),
  filePath: field.mediaPath.nullable(),
  status: z.enum(IMPORT_STATUSES),
  periodStart: field.day.nullable(),
  periodEnd: field.day.nullable(),
  createdAt: field.instant,
});
export type StatementImport = z.infer<typeof statementImportSchema>;

/** The extraction's result, which only the server writes. */
export const IMPORT_SERVER_FIELDS: readonly (keyof StatementImport)[] = [];

/** An unfinished review. It stays on the phone. */
export const reviewSchema = z.object({ id: field.id });
export type Review = z.infer<typeof reviewSchema>;
