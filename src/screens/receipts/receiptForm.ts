import type { Receipt } from '@alcorte/domain/calls/receipts';
import { kindOfCategory } from '@alcorte/domain/categories';
import type { Category, CategoryRule } from '@alcorte/domain/entities/category';
import { normalizeMerchant } from '@alcorte/domain/merchant';
import { z } from 'zod';
import { typed } from '../../components/fields/typed';
import { DEFAULT_CATEGORY } from '../transactions/transactionForm';

export const receiptFormSchema = z.object({
  merchant: typed.description,
  total: typed.positiveMoney,
  date: typed.chosen,
  categoryId: z.string(),
  /** Null while the user has no account. */
  accountId: z.string().nullable(),
});

export type ReceiptFormValues = z.output<typeof receiptFormSchema>;

/** Prefers the user's rule for the merchant to the server's suggestion. Always an expense. */
export function selectInitialCategory(
  { merchant, suggestedCategoryId }: Receipt,
  rules: readonly CategoryRule[],
  categories: readonly Category[],
): string {
  const merchantKey = merchant && normalizeMerchant(merchant).key;
  const rule = rules.find((candidate) => candidate.merchantKey === merchantKey);
  const categoryId = [rule?.categoryId, suggestedCategoryId].find(
    (id) => id && kindOfCategory(id, categories) === 'expense',
  );
  return categoryId ?? DEFAULT_CATEGORY.out;
}
