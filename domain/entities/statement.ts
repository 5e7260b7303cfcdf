import { z } from 'zod';
import { instalmentPlanSchema, instalmentSchema, MAX_INSTALMENT_PLANS } from './anchor';
import * as field from './fields';

export const MAX_STATEMENT_BYTES = 10 * 1024 * 1024;
export const MAX_STATEMENT_PAGES = 200;
export const MAX_OCR_PAGES = 30;
export const MAX_STATEMENT_ROWS = 2500;

export const READ_FAILURES = [
  'password',
  'wrong-password',
  'not-pdf',
  'damaged',
  'too-large',
  'too-many-pages',
  'no-transactions',
] as const;
export type ReadFailure = (typeof READ_FAILURES)[number];

const statementRowSchema = z.object({
  date: field.day,
  /** The bank's text, with account and card numbers masked. */
  description: field.description,
  amount: field.money,
  suggestedCategoryId: field.id,
  confidence: z.number().min(0).max(1),
  /** False for a row that is printed but must not be counted. */
  included: z.boolean(),
  instalment: instalmentSchema.nullable(),
  /** The bank prints it only in a summary or a plan table, not among the movements. */
  fromSummary: z.boolean(),
  /** Why the reading itself, apart from the category, needs a look. */
  doubt: z.enum(['date', 'amount']).nullable(),
});
export type StatementRow = z.infer<typeof statementRowSchema>;

const accountReadingSchema = z.object({
  bank: field.name.nullable(),
  /** The bank's name as people write it. */
  bankName: field.name.nullable(),
  /** The account's printed title, which tells the accounts of one file apart. */
  title: field.name.nullable(),
  accountType: z.enum(['debit', 'credit']),
  currency: field.currency,
  last4: field.last4.nullable(),
  periodStart: field.day.nullable(),
  periodEnd: field.day.nullable(),
  openingBalance: field.money.nullable(),
  closingBalance: field.money.nullable(),
  creditLimit: field.money.nullable(),
  dueDate: field.day.nullable(),
  noInterestPayment: field.money.nullable(),
  minimumPayment: field.money.nullable(),
  plans: z.array(instalmentPlanSchema).max(MAX_INSTALMENT_PLANS),
  check: z.enum(['matches', 'differs', 'unchecked']),
  /** When it differs: the signed amount that the rows lack, and the index of the nearest row. */
  gap: z.object({ amount: field.money, nearRow: z.int().nullable() }).nullable(),
  rows: z.array(statementRowSchema).max(MAX_STATEMENT_ROWS),
});
export type AccountReading = z.infer<typeof accountReadingSchema>;

export const statementSchema = accountReadingSchema.extend({
  otherAccounts: z.array(accountReadingSchema),
});
export type Statement = z.infer<typeof statementSchema>;

export type StatementResult =
  ({ status: 'ready' } & Statement) | { status: 'failed'; reason: ReadFailure };
