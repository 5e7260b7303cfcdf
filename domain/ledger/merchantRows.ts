import { kindOfCategory } from '../categories';
import type { Category, CategoryRule } from '../entities/category';
import type { Transaction } from '../entities/transaction';
import { isNegative } from '../money';

/**
 * The merchant's rows that a rule would move. Transfers to a known account stay, a charge never
 * becomes income, and income never becomes a refund.
 */
export function rowsMovedBy(
  { merchantKey, categoryId }: Pick<CategoryRule, 'merchantKey' | 'categoryId'>,
  rows: readonly Transaction[],
  own: readonly Category[],
): Transaction[] {
  const kind = kindOfCategory(categoryId, own);
  return rows.filter((row) => {
    if (row.merchantKey !== merchantKey || row.categoryId === categoryId) return false;
    if (row.pairId || row.counterAccountId) return false;
    if (isNegative(row.amount)) return kind !== 'income';
    return kind !== 'expense' || kindOfCategory(row.categoryId, own) === 'expense';
  });
}
