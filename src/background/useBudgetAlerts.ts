import type { BudgetAlert } from '@alcorte/domain/budgets/alertNotification';
import { alertTransition } from '@alcorte/domain/budgets/alerts';
import { patch, type Change } from '@alcorte/domain/changes';
import { monthOf } from '@alcorte/domain/day';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useLedgerComplete } from '../hooks/useLedger';
import { useSave } from '../hooks/useSave';
import { selectPlan } from '../screens/budgets/usePlan';
import { useShowBudgetAlerts } from '../screens/budgets/useShowBudgetAlerts';
import { useAppSelector, useAppStore } from '../store';
import { selectToday } from '../store/selectors';
import { useLocalStore } from '../store/StoreProvider';

/**
 * Checks the current month's budgets at launch, after each edit made on this device, and again once
 * those edits have synced, when the total includes other devices' rows. A pulled change alone
 * triggers no check: another device's row can arrive before that device's alert flag.
 */
export function useBudgetAlerts(): void {
  const store = useAppStore();
  const localStore = useLocalStore();
  const save = useSave();
  const showAlerts = useShowBudgetAlerts();
  const isLedgerComplete = useLedgerComplete();
  const hasUnsentEdits = useAppSelector((state) => state.sync.pendingCount > 0);
  const queue = useRef(Promise.resolve());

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
    function enqueueCheck() {
      queue.current = queue.current.then(() => checkBudgets());
    }
    enqueueCheck();
    return localStore.onEdit(enqueueCheck);
  }, [isLedgerComplete, hasUnsentEdits, localStore]);
}
