import type { Budget } from '../entities/budget';
import type { Totals } from '../ledger/totals';
import { multiply, ratio, subtract, sum, ZERO, type Money } from '../money';

export type Threshold = 80 | 100;

export interface Progress {
  limit: Money;
  spent: Money;
  /** Negative once the limit is passed. */
  remaining: Money;
  /** Rounded down, so that 79.9% never reads as a threshold that it has not reached. */
  percent: number;
  reached: Threshold | null;
}

export function progressOf(limit: Money, spent: Money): Progress {
  const percent = Math.floor(ratio(multiply(spent, 100), limit));
  const reached = percent >= 100 ? 100 : percent >= 80 ? 80 : null;
  return { limit, spent, remaining: subtract(limit, spent), percent, reached };
}

export interface BudgetProgress<Planned = Budget> extends Progress {
  budget: Planned;
  refunded: Money;
}

/** One month's budgets against that month's totals, the most used first. */
export function budgetsProgress<Planned extends Pick<Budget, 'categoryId' | 'limit'>>(
  budgets: readonly Planned[],
  { categories }: Pick<Totals, 'categories'>,
): BudgetProgress<Planned>[] {
  return budgets
    .map((budget) => {
      const total = categories.find(({ categoryId }) => categoryId === budget.categoryId);
      const progress = progressOf(budget.limit, total?.spent ?? ZERO);
      return { ...progress, budget, refunded: total?.refunded ?? ZERO };
    })
    .sort((a, b) => b.percent - a.percent);
}

/** The whole plan as one budget. */
export const planProgress = (lines: readonly Progress[]): Progress =>
  progressOf(sum(lines.map(({ limit }) => limit)), sum(lines.map(({ spent }) => spent)));
