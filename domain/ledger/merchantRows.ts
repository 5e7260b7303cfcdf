import { kindOfCategory } from '../categories';
import type { Category, CategoryRule } from '../entities/category';
import type { Transaction } from '../entities/transaction';
import { isNegative } from '../money';

/** False when moving `row` to `categoryId` would turn a charge into income, or income into a refund. */
export function canRecategorize(
  row: Pick<Transaction, 'amount' | 'categoryId'>,
  categoryId: string,
  customCategories: readonly Category[],
): boolean {
  const targetKind = kindOfCategory(categoryId, customCategories);
  if (isNegative(row.amount)) return targetKind !== 'income';
  return targetKind !== 'expense' || kindOfCategory(row.categoryId, customCategories) === 'expense';
}

/** Returns the rows that the rule recategorizes. Transfers to a known account are excluded. */
export function findRowsToRecategorize(
  { merchantKey, categoryId }: Pick<CategoryRule, 'merchantKey' | 'categoryId'>,
  rows: readonly Transaction[],
  customCategories: readonly Category[],
): Transaction[] {
  return rows.filter(
    (row) =>
      row.merchantKey === merchantKey &&
      row.categoryId !== categoryId &&
      !row.pairId &&
      !row.counterAccountId &&
      canRecategorize(row, categoryId, customCategories),
  );
}
