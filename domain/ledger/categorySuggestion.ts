import { kindOfCategory } from '../categories';
import type { Category, CategoryRule } from '../entities/category';
import type { Transaction } from '../entities/transaction';
import { merchantOf } from '../merchant';
import { readDescriptor } from '../merchants/descriptor';
import { isNegative } from '../money';

interface SuggestionSources {
  /** Sorted newest first. */
  rows: readonly Transaction[];
  categories: readonly Category[];
  categoryRules: readonly CategoryRule[];
}

/**
 * Suggests a category for a manual entry: the merchant's rule, else the category of its newest
 * unpaired row with the same sign, else the category of a known brand.
 */
export function suggestCategoryId(
  description: string,
  isCharge: boolean,
  { rows, categories, categoryRules }: SuggestionSources,
): string | undefined {
  const descriptor = readDescriptor(description);
  const { key } = merchantOf(descriptor);
  if (!key) return undefined;
  const rule = categoryRules.find(({ merchantKey }) => merchantKey === key);
  const oppositeKind = isCharge ? 'income' : 'expense';
  if (rule && kindOfCategory(rule.categoryId, categories) !== oppositeKind) return rule.categoryId;
  const previousRow = rows.find(
    (row) => row.merchantKey === key && isNegative(row.amount) === isCharge && !row.pairId,
  );
  if (previousRow) return previousRow.categoryId;
  return isCharge ? descriptor.seller.brand?.categoryId : undefined;
}
