import Decimal from 'decimal.js';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { toDate, type Day } from '../day';
import type { Goal } from '../entities/goal';
import { isPositive, subtract, toMoney, type Money } from '../money';

type GoalStatus =
  | { state: 'reached' }
  | { state: 'undated' | 'overdue'; remaining: Money }
  | { state: 'dated'; remaining: Money; monthlyAmount: Money };

export function getGoalStatus({ target, saved, deadline }: Goal, today: Day): GoalStatus {
  const remaining = subtract(target, saved);
  if (!isPositive(remaining)) return { state: 'reached' };
  if (deadline === null) return { state: 'undated', remaining };
  if (deadline < today) return { state: 'overdue', remaining };
  const monthCount = Math.max(1, differenceInMonths(toDate(deadline), toDate(today)));
  // Rounded up, so that the contributions add up to at least `remaining`.
  const monthlyAmount = toMoney(
    Decimal.div(remaining, monthCount).toDecimalPlaces(2, Decimal.ROUND_UP),
  );
  return { state: 'dated', remaining, monthlyAmount };
}
