import type { BudgetAlert } from '@alcorte/domain/budgets/alertNotification';
import { alertTransition } from '@alcorte/domain/budgets/alerts';
import { patch, type Change } from '@alcorte/domain/changes';
import { monthOf } from '@alcorte/domain/day';
import { useEffect, useEffectEvent } from 'react';
import { useLedgerComplete } from '../hooks/useLedger';
import { useSave } from '../hooks/useSave';
import { selectPlan } from '../screens/budgets/usePlan';
import { useShowBudgetAlerts } from '../screens/budgets/useShowBudgetAlerts';
import { useAppStore } from '../store';
import { selectToday } from '../store/selectors';
import { useLocalStore } from '../store/StoreProvider';

/**
 * Checks the current month's budgets at launch and after each edit made on this device. A pulled
 * change triggers no check: another device's row can arrive before that device's alert flag.
 */
export function useBudgetAlerts(): void {
  const store = useAppStore();
  const localStore = useLocalStore();
  const save = useSave();
  const showAlerts = useShowBudgetAlerts();
  const isLedgerComplete = useLedgerComplete();

  const checkBudgets = useEffectEvent(async () => {
    const state = store.getState();
    const today = selectToday(state);
    const flagChanges: Change[] = [];
    const alerts: BudgetAlert[] = [];
    for (const { budget, spent } of selectPlan(state, monthOf(today))) {
      const transition = alertTransition(budget, spent, today);
      if (transition) flagChanges.push(patch('budgets', budget.id, transition.flags));
      if (transition?.alert) {
        alerts.push({ ...budget, familyId: null, spent, threshold: transition.alert });
      }
    }
    if (flagChanges.length > 0 && (await save(flagChanges))) void showAlerts(alerts);
  });

  useEffect(() => {
    if (!isLedgerComplete) return;
    // Checks are serialized, so each one reads the flags that the previous one saved.
    let queue = checkBudgets();
    return localStore.onEdit(() => {
      queue = queue.then(() => checkBudgets());
    });
  }, [isLedgerComplete, localStore]);
}
