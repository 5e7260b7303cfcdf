import { NOTE_LENGTH } from '@alcorte/domain/entities/fields';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { abs, isPositive, negate } from '@alcorte/domain/money';
import { z } from 'zod';
import { typed } from '../../components/fields/typed';

export const DIRECTIONS = ['out', 'in'] as const;

/** The category of a row that the user has not placed. */
export const DEFAULT_CATEGORY = { out: 'other', in: 'received' };

export const transactionForm = z
  .object({
    direction: z.enum(DIRECTIONS),
    amount: typed.positiveMoney,
    description: typed.description,
    categoryId: z.string(),
    date: typed.chosen,
    /** Null while the user has no account. */
    accountId: z.string().nullable(),
    note: typed.optionalText(NOTE_LENGTH),
    deductible: z.boolean(),
  })
  .transform(({ direction, amount, ...fields }) => ({
    ...fields,
    amount: direction === 'out' ? negate(amount) : amount,
  }));

export type TypedTransaction = z.input<typeof transactionForm>;
export type TransactionValues = z.output<typeof transactionForm>;

export function typedTransaction(row: Partial<Transaction>): TypedTransaction {
  return {
    direction: row.amount && isPositive(row.amount) ? 'in' : 'out',
    amount: row.amount ? abs(row.amount) : '',
    description: row.description ?? '',
    categoryId: row.categoryId ?? DEFAULT_CATEGORY.out,
    date: row.date ?? null,
    accountId: row.accountId ?? null,
    note: row.note ?? '',
    deductible: row.deductible ?? false,
  };
}
