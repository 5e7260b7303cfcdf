import { listRecurringCharges, type RecurringCharge } from '@alcorte/domain/recurring/charges';
import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector, type AppState } from '../../store';
import { selectDataThrough, selectToday } from '../../store/selectors';

const selectRecurringCharges = createSelector(
  [
    (state: AppState) => state.recurring.series,
    (state: AppState) => state.records.accounts,
    (state: AppState) => state.records.recurring,
    (state: AppState) => state.records.imports,
    selectDataThrough,
    selectToday,
  ],
  (series, accounts, answers, imports, dataThrough, today) =>
    series && listRecurringCharges(series, { accounts, answers, imports, dataThrough, today }),
);

/** Includes dismissed and lapsed charges. Null until the first detection finishes. */
export const useRecurringCharges = (): RecurringCharge[] | null =>
  useAppSelector(selectRecurringCharges);
