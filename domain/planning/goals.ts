import Decimal from 'decimal.js';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { toDate, type Day } from '../day';
import type { Goal } from '../entities/goal';
import { isPositive, subtract, toMoney, type Money } from '../money';

export type GoalOutlook =
  | { state: 'reached' }
  | { state: 'open' | 'overdue'; missing: Money }
  | { state: 'dated'; missing: Money; monthly: Money; deadline: Day };

export function outlookOf({ target, saved, deadline }: Goal, today: Day): GoalOutlook {
  const missing = subtract(target, saved);
  if (!isPositive(missing)) return { state: 'reached' };
  if (deadline === null) return { state: 'open', missing };
  if (deadline < today) return { state: 'overdue', missing };
  const months = Math.max(1, differenceInMonths(toDate(deadline), toDate(today)));
  // Rounded up, or the last month would fall a few centavos short.
  return {
    state: 'dated',
    missing,
    deadline,
    monthly: toMoney(Decimal.div(missing, months).toDecimalPlaces(2, Decimal.ROUND_UP)),
  };
}
