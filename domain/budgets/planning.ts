import Decimal from 'decimal.js';
import { isSystemCategory, kindOfCategory } from '../categories';
import type { Month } from '../day';
import { budgetId, type Budget } from '../entities/budget';
import type { Category } from '../entities/category';
import type { Totals } from '../ledger/totals';
import { groupBy } from '../lists';
import { compare, divide, isPositive, sum, toMoney, type Money } from '../money';

export const SUGGESTION_MONTHS = 3;
const LIMIT_STEP = 50;

export function newBudget(month: Month, categoryId: string, limit: Money): Budget {
  const id = budgetId(month, categoryId);
  return { id, month, categoryId, limit, alerted80: false, alerted100: false, familyId: null };
}

/** A month's budgets, less any whose category was deleted or is no longer an expense. */
export function planOf(
  budgets: readonly Budget[],
  month: Month,
  own: readonly Category[],
): Budget[] {
  const exists = (id: string) => isSystemCategory(id) || own.some((category) => category.id === id);
  return budgets.filter(
    (budget) =>
      budget.month === month &&
      exists(budget.categoryId) &&
      kindOfCategory(budget.categoryId, own) === 'expense',
  );
}

/** The limits of the latest earlier plan that this month lacks. A limit already set is kept. */
export function copiedPlan(
  budgets: readonly Budget[],
  month: Month,
  own: readonly Category[],
): { from: Month; budgets: Budget[] } | null {
  const earlier = budgets.map((budget) => budget.month).filter((planned) => planned < month);
  const from = earlier.sort().at(-1);
  if (!from) return null;
  const taken = new Set(planOf(budgets, month, own).map(({ categoryId }) => categoryId));
  const copies = planOf(budgets, from, own)
    .filter(({ categoryId }) => !taken.has(categoryId))
    .map(({ categoryId, limit }) => newBudget(month, categoryId, limit));
  return copies.length > 0 ? { from, budgets: copies } : null;
}

export interface SuggestedLimit {
  categoryId: string;
  average: Money;
  limit: Money;
}

/** Each category's average over these complete months, rounded up. Largest first. */
export function suggestedLimits(months: readonly Pick<Totals, 'categories'>[]): SuggestedLimit[] {
  const totals = months.flatMap(({ categories }) => categories);
  return [...groupBy(totals, ({ categoryId }) => categoryId)]
    .map(([categoryId, own]) => {
      const average = divide(sum(own.map(({ spent }) => spent)), months.length);
      const limit = toMoney(new Decimal(average).toNearest(LIMIT_STEP, Decimal.ROUND_UP));
      return { categoryId, average, limit };
    })
    .filter(({ limit }) => isPositive(limit))
    .sort((a, b) => compare(b.average, a.average));
}
