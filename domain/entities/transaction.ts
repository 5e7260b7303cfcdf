import { z } from 'zod';
import { instalmentSchema } from './anchor';
import * as field from './fields';

export const transactionSchema = z.object({
  id: field.id,
  accountId: field.id,
  date: field.day,
  /** The clean name that lists show. The bank's own text is in `printed`. */
  description: field.description,
  merchantKey: field.merchantKey,
  amount: field.money,
  categoryId: field.id,
  source: z.enum(['statement', 'receipt', 'manual']),
  importId: field.id.nullable(),
  /** What the statement said. Edits leave it alone, so the row is recognised if read again. */
  printed: z.object({ date: field.day, amount: field.money, text: field.description }).nullable(),
  instalment: instalmentSchema.nullable(),
  /** The other half of a card payment or of a move between the user's accounts. */
  pairId: field.id.nullable(),
  /** The category that pairing replaced, which comes back when the pair is undone. */
  unpairedCategoryId: field.id.nullable(),
  /** Where a transfer went. Until it is paired, it moves that account's balance too. */
  counterAccountId: field.id.nullable(),
  /** The user undid its pairing, so it is not paired again. */
  keepUnpaired: z.boolean(),
  receiptPath: field.mediaPath.nullable(),
  deductible: z.boolean(),
  note: z.string().max(field.NOTE_LENGTH),
  recurringId: field.id.nullable(),
  createdAt: field.instant,
});
export type Transaction = z.infer<typeof transactionSchema>;

const DEFAULTS = {
  importId: null,
  printed: null,
  instalment: null,
  pairId: null,
  unpairedCategoryId: null,
  counterAccountId: null,
  keepUnpaired: false,
  receiptPath: null,
  deductible: false,
  note: '',
  recurringId: null,
} satisfies Partial<Transaction>;

export function newTransaction(
  fields: Omit<Transaction, keyof typeof DEFAULTS> & Partial<Transaction>,
): Transaction {
  return { ...DEFAULTS, ...fields };
}
