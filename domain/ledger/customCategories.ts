import { SYSTEM_CATEGORIES, type SystemCategoryId } from '../categories';
import { patchChanged, remove, type Change } from '../changes';
import type { Budget } from '../entities/budget';
import type { Category, CategoryKind, CategoryRule } from '../entities/category';
import type { Transaction } from '../entities/transaction';
import { fold, type Language } from '../text';

/** Receives a deleted category's rows. It has the same kind, so no monthly total changes. */
export const FALLBACK_CATEGORY_IDS: Record<CategoryKind, SystemCategoryId> = {
  expense: 'other',
  income: 'received',
  transfer: 'own-transfer',
};

/** Compares `name` with system and custom category names, ignoring case and accents. */
export function isCategoryNameTaken(
  name: string,
  customCategories: readonly Category[],
  language: Language,
): boolean {
  const existingNames = [
    ...Object.values(SYSTEM_CATEGORIES).map((category) => category[language]),
    ...customCategories.map((category) => category.name),
  ];
  return existingNames.some((existingName) => fold(existingName) === fold(name));
}

interface CategoryReferences {
  rows: readonly Transaction[];
  categoryRules: readonly CategoryRule[];
  budgets: readonly Budget[];
}

/** Deletes `category` with its rules and budgets, and reassigns its rows to the fallback. */
export function buildCategoryDeletionChanges(
  category: Category,
  { rows, categoryRules, budgets }: CategoryReferences,
): Change[] {
  const fallbackId = FALLBACK_CATEGORY_IDS[category.kind];
  const usesCategory = ({ categoryId }: { categoryId: string }) => categoryId === category.id;
  const restoresCategory = (row: Transaction) => row.unpairedCategoryId === category.id;
  const rowChanges = rows
    .filter((row) => usesCategory(row) || restoresCategory(row))
    .flatMap((row) =>
      patchChanged('transactions', row, {
        categoryId: usesCategory(row) ? fallbackId : row.categoryId,
        unpairedCategoryId: restoresCategory(row) ? fallbackId : row.unpairedCategoryId,
      }),
    );
  return [
    ...rowChanges,
    ...categoryRules.filter(usesCategory).map(({ id }) => remove('categoryRules', id)),
    ...budgets.filter(usesCategory).map(({ id }) => remove('budgets', id)),
    remove('categories', category.id),
  ];
}
