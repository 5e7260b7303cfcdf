import { planOf } from '@alcorte/domain/budgets/planning';
import { budgetsProgress, type BudgetProgress } from '@alcorte/domain/budgets/progress';
import type { Month } from '@alcorte/domain/day';
import { HOME_CURRENCY } from '@alcorte/domain/money';
import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector, type AppState } from '../../store';
import { selectTotals } from '../../store/selectors';

/** Excludes shared budgets: they count the family's spending, which only the server has. */
export const selectPlan = createSelector(
  [
    (state: AppState) => state.records.budgets,
    (state: AppState) => state.records.categories,
    (state: AppState, month: Month) => selectTotals(state, month, HOME_CURRENCY),
    (_state: AppState, month: Month) => month,
  ],
  (budgets, categories, totals, month): BudgetProgress[] => {
    const personalBudgets = planOf(budgets, month, categories).filter(
      ({ familyId }) => familyId === null,
    );
    return budgetsProgress(personalBudgets, totals);
  },
);

export const usePlan = (month: Month) => useAppSelector((state) => selectPlan(state, month));
