import { kindOfCategory } from '../categories';
import type { Category, CategoryRule } from '../entities/category';
import type { Transaction } from '../entities/transaction';
import { normalizeMerchant } from '../merchant';
import { isNegative } from '../money';

interface SuggestionSources {
  /** Sorted newest first. */
  rows: readonly Transaction[];
  categories: readonly Category[];
  categoryRules: readonly CategoryRule[];
}

/**
 * Suggests a category for a manual entry: the merchant's rule, or else the category of the
 * merchant's newest unpaired row with the same sign.
 */
export function suggestCategoryId(
  description: string,
  isCharge: boolean,
  { rows, categories, categoryRules }: SuggestionSources,
): string | undefined {
  const { key } = normalizeMerchant(description);
  if (!key) return undefined;
  const rule = categoryRules.find(({ merchantKey }) => merchantKey === key);
  const oppositeKind = isCharge ? 'income' : 'expense';
  if (rule && kindOfCategory(rule.categoryId, categories) !== oppositeKind) return rule.categoryId;
  return rows.find(
    (row) => row.merchantKey === key && isNegative(row.amount) === isCharge && !row.pairId,
  )?.categoryId;
}
