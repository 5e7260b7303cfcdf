import { monthOf, type Day } from '../day';
import type { Budget } from '../entities/budget';
import type { Money } from '../money';
import { progressOf, type Threshold } from './progress';

type AlertFlags = Pick<Budget, 'alerted80' | 'alerted100'>;

interface AlertTransition {
  flags: AlertFlags;
  /** Null when flags only reset, or the month is over. */
  alert: Threshold | null;
}

/**
 * What to store and announce for a budget, own or shared, or null when its flags are right.
 * It looks only at the present total, so the cause of the change does not matter.
 */
export function alertTransition(
  budget: AlertFlags & Pick<Budget, 'month' | 'limit'>,
  spent: Money,
  today: Day,
): AlertTransition | null {
  const { reached } = progressOf(budget.limit, spent);
  const flags = { alerted80: reached !== null, alerted100: reached === 100 };
  if (flags.alerted80 === budget.alerted80 && flags.alerted100 === budget.alerted100) return null;
  const announced = reached === 100 ? budget.alerted100 : budget.alerted80;
  return { flags, alert: announced || budget.month < monthOf(today) ? null : reached };
}
