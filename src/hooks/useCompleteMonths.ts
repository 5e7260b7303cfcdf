import { findCompleteMonths } from '@alcorte/domain/ledger/completeMonths';
import { totalsOf } from '@alcorte/domain/ledger/totals';
import { useMemo } from 'react';
import { useAppSelector } from '../store';
import { useBooks, useRecords } from './useLedger';
import { useToday } from './useToday';

/** The rows and totals of the last `count` complete months, newest first. */
export function useCompleteMonthTotals(count: number) {
  const books = useBooks();
  const imports = useRecords('imports');
  const rowsByMonth = useAppSelector((state) => state.ledger.months);
  const today = useToday();
  return useMemo(
    () =>
      findCompleteMonths({ accounts: books.accounts, imports, rowsByMonth, today }, count).map(
        (month) => {
          const rows = rowsByMonth[month] ?? [];
          return { month, rows, ...totalsOf(rows, books) };
        },
      ),
    [books, imports, rowsByMonth, today, count],
  );
}
