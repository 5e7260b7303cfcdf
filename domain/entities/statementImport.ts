import { z } from 'zod';
import * as field from './fields';
import { MAX_STATEMENT_ROWS, READ_FAILURES, statementSchema } from './statement';

/** A discarded import is deleted, so it has no status. */
const IMPORT_STATUSES = ['extracting', 'ready', 'failed', 'confirmed'] as const;

/** `interrupted` is a reading that lost its connection, crashed or passed its deadline. */
export const IMPORT_FAILURES = [...READ_FAILURES, 'interrupted'] as const;
export type ImportFailure = (typeof IMPORT_FAILURES)[number];

/**
 * A file on its way to Review or, once confirmed, one account's statement. Confirm deletes the
 * first record and makes the second, so the server and the phone never write to the same one.
 */
export const statementImportSchema = z.object({
  id: field.id,
  status: z.enum(IMPORT_STATUSES),
  /** Before Confirm, null leaves the choice to the statement's bank and last digits. */
  accountId: field.id.nullable(),
  fileName: field.name,
  filePath: field.mediaPath.nullable(),
  /** The file's SHA-256, which recognises it when it comes again. */
  digest: field.name.nullable(),
  periodStart: field.day.nullable(),
  periodEnd: field.day.nullable(),
  /** How many transactions Confirm saved. */
  rowCount: z.int().min(0),
  /** The signed amount by which the rows still differed from the bank's balance at Confirm. */
  gapAmount: field.money.nullable().default(null),
  /** Rows that an earlier import had already saved. Undoing that import leaves them to this one. */
  sharedRowIds: z.array(field.id).max(MAX_STATEMENT_ROWS),
  /** Receipts that took the statement's amount, with their own amount for Undo. */
  mergedReceipts: z.array(z.object({ id: field.id, amount: field.money })).max(MAX_STATEMENT_ROWS),
  createdAt: field.instant,
  statement: statementSchema.nullable().default(null),
  error: z.enum(IMPORT_FAILURES).nullable().default(null),
  /** A killed function can't write "failed", so a reading counts as failed after this. */
  deadline: field.instant.nullable().default(null),
});
export type StatementImport = z.infer<typeof statementImportSchema>;

/** The extraction's result, which only the server writes. */
export const IMPORT_SERVER_FIELDS: readonly (keyof StatementImport)[] = [
  'statement',
  'error',
  'deadline',
];

export function newImport(
  fields: Pick<StatementImport, 'id' | 'status' | 'fileName' | 'createdAt'> &
    Partial<StatementImport>,
): StatementImport {
  return {
    accountId: null,
    filePath: null,
    digest: null,
    periodStart: null,
    periodEnd: null,
    rowCount: 0,
    gapAmount: null,
    sharedRowIds: [],
    mergedReceipts: [],
    statement: null,
    error: null,
    deadline: null,
    ...fields,
  };
}

const rowFieldsSchema = z.object({
  date: field.day,
  description: field.description,
  amount: field.money,
  categoryId: field.id,
  note: z.string().max(field.NOTE_LENGTH),
  deductible: z.boolean(),
});
/** What the user can type for a row. */
export type RowFields = z.infer<typeof rowFieldsSchema>;

const rowEditSchema = rowFieldsSchema
  .extend({
    included: z.boolean(),
    deleted: z.boolean(),
    checked: z.boolean(),
    merged: z.boolean(),
  })
  .partial();
export type RowEdit = z.infer<typeof rowEditSchema>;

/**
 * What the user has changed in an unfinished review of one account's statement. It stays on the
 * phone, apart from the rows, so that saving an edit doesn't write them all again.
 */
export const reviewSchema = z.object({
  id: field.id,
  /** Null until the user picks an account or names a new one here. */
  target: z.union([z.object({ accountId: field.id }), z.object({ name: field.name })]).nullable(),
  /** The statement's last digits are the account's new ones, as when a card is replaced. */
  joinDigits: z.boolean(),
  /** By the row's position: the statement's rows, then the added ones. */
  edits: z.record(z.string(), rowEditSchema),
  added: z.array(rowFieldsSchema),
});
export type Review = z.infer<typeof reviewSchema>;
