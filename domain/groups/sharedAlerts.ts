import { alertTransition } from '../budgets/alerts';
import type { Day } from '../day';
import type { SharedBudget } from '../entities/family';

export type AlertState = Pick<SharedBudget, 'alerted80' | 'alerted100' | 'hasPendingAlert'>;

export const INITIAL_ALERT_STATE: AlertState = {
  alerted80: false,
  alerted100: false,
  hasPendingAlert: false,
};

/** An alert stays pending until it is claimed, or until `budget.spent` falls below 80%. */
export function computeAlertState(
  { alerted80, alerted100, hasPendingAlert }: AlertState,
  budget: Pick<SharedBudget, 'month' | 'limit' | 'spent'>,
  today: Day,
): AlertState {
  const transition = alertTransition({ ...budget, alerted80, alerted100 }, budget.spent, today);
  if (!transition) return { alerted80, alerted100, hasPendingAlert };
  const { flags, alert } = transition;
  return { ...flags, hasPendingAlert: flags.alerted80 && (hasPendingAlert || alert !== null) };
}
