import Decimal from 'decimal.js';
import type { Totals } from '../ledger/totals';
import { compare, divide, isPositive, subtract, sum, type Money } from '../money';

export const AFFORDABILITY_MONTH_COUNT = 3;

interface SpendingCapacity {
  averageIncome: Money;
  averageSpending: Money;
  surplus: Money;
  remainingBudgets: Money;
  /** `surplus` less `remainingBudgets`. */
  available: Money;
}

export interface Affordability {
  verdict: 'yes' | 'tight' | 'no';
  /** Null when there is no surplus to save from. */
  monthsNeeded: number | null;
}

/** `completeMonths` must not be empty. An overspent budget does not offset the others. */
export function computeCapacity(
  completeMonths: readonly Pick<Totals, 'income' | 'spending'>[],
  budgetRemainders: readonly Money[],
): SpendingCapacity {
  const averageIncome = divide(
    sum(completeMonths.map(({ income }) => income)),
    completeMonths.length,
  );
  const averageSpending = divide(
    sum(completeMonths.map(({ spending }) => spending)),
    completeMonths.length,
  );
  const surplus = subtract(averageIncome, averageSpending);
  const remainingBudgets = sum(budgetRemainders.filter(isPositive));
  return {
    averageIncome,
    averageSpending,
    surplus,
    remainingBudgets,
    available: subtract(surplus, remainingBudgets),
  };
}

export function checkAffordability(
  price: Money,
  { surplus, available }: SpendingCapacity,
): Affordability {
  const monthsNeeded = isPositive(surplus) ? Decimal.div(price, surplus).ceil().toNumber() : null;
  if (compare(price, available) <= 0) return { verdict: 'yes', monthsNeeded };
  return { verdict: compare(price, surplus) <= 0 ? 'tight' : 'no', monthsNeeded };
}
