import { planOf } from '@alcorte/domain/budgets/planning';
import { budgetsProgress, type BudgetProgress } from '@alcorte/domain/budgets/progress';
import type { Month } from '@alcorte/domain/day';
import type { SharedBudget } from '@alcorte/domain/entities/family';
import { indexById } from '@alcorte/domain/lists';
import { HOME_CURRENCY } from '@alcorte/domain/money';
import { createSelector } from '@reduxjs/toolkit';
import { useRecords } from '../../hooks/useLedger';
import { useSession } from '../../session/useSession';
import { useAppSelector, type AppState } from '../../store';
import { selectTotals } from '../../store/selectors';
import { selectActiveFamily, useActiveFamily } from '../family/useFamily';

/** Excludes shared budgets, unless the family's plan has lapsed: then they count as personal. */
export const selectPlan = createSelector(
  [
    (state: AppState) => state.records.budgets,
    (state: AppState) => state.records.categories,
    (state: AppState) => selectActiveFamily(state)?.id,
    (state: AppState, month: Month) => selectTotals(state, month, HOME_CURRENCY),
    (_state: AppState, month: Month) => month,
  ],
  (budgets, categories, activeFamilyId, totals, month): BudgetProgress[] => {
    const personalBudgets = planOf(budgets, month, categories).filter(
      ({ familyId }) => familyId !== activeFamilyId,
    );
    return budgetsProgress(personalBudgets, totals);
  },
);

export const usePlan = (month: Month) => useAppSelector((state) => selectPlan(state, month));

/** The family's shared budgets for `month`, with the user's unsynced edits to their own applied. */
export function useSharedPlan(month: Month): BudgetProgress<SharedBudget>[] {
  const { uid } = useSession();
  const family = useActiveFamily();
  const ownBudgetsById = indexById(useRecords('budgets'));
  const sharedBudgets = useRecords('sharedBudgets')
    .filter((budget) => budget.familyId === family?.id && budget.month === month)
    .flatMap((budget) => {
      if (budget.ownerId !== uid) return budget;
      const ownBudget = ownBudgetsById.get(budget.id);
      return ownBudget?.familyId ? { ...budget, limit: ownBudget.limit } : [];
    });
  // Each copy carries its category's totals.
  return budgetsProgress(sharedBudgets, { categories: sharedBudgets });
}
