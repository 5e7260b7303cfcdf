import { planOf } from '@alcorte/domain/budgets/planning';
import { budgetsProgress, type BudgetProgress } from '@alcorte/domain/budgets/progress';
import type { Month } from '@alcorte/domain/day';
import { useMemo } from 'react';
import { useRecords, useTotals } from '../../hooks/useLedger';

/** The month's own budgets. A shared one counts the family's spending, which only the server has. */
export function usePlan(month: Month): BudgetProgress[] {
  const budgets = useRecords('budgets');
  const categories = useRecords('categories');
  const totals = useTotals(month);
  return useMemo(() => {
    const own = planOf(budgets, month, categories).filter(({ familyId }) => familyId === null);
    return budgetsProgress(own, totals);
  }, [budgets, month, categories, totals]);
}
