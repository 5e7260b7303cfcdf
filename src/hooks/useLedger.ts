import type { Month } from '@alcorte/domain/day';
import { HOME_CURRENCY } from '@alcorte/domain/money';
import type { SmallCollection } from '../storage/records';
import { useAppSelector } from '../store';
import {
  selectAllRows,
  selectBalances,
  selectBooks,
  selectLedgerComplete,
  selectMonthRows,
  selectTotals,
} from '../store/selectors';

export const useRecords = <Name extends SmallCollection>(name: Name) =>
  useAppSelector((state) => state.records[name]);

export const useBooks = () => useAppSelector(selectBooks);
export const useBalances = () => useAppSelector(selectBalances);

/** Newest first. */
export const useMonthRows = (month: Month) =>
  useAppSelector((state) => selectMonthRows(state, month));

/** Newest first. Older months join a moment after launch: see `useLedgerComplete`. */
export const useAllRows = () => useAppSelector(selectAllRows);
export const useLedgerComplete = () => useAppSelector(selectLedgerComplete);

export const useTotals = (month: Month, currency = HOME_CURRENCY) =>
  useAppSelector((state) => selectTotals(state, month, currency));
