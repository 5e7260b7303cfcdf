import { mayBePayment, paymentMonths, type BillSources } from '@alcorte/domain/calendar/bills';
import type { DayRange } from '@alcorte/domain/day';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useRecords } from '../../hooks/useLedger';
import { useAppSelector } from '../../store';
import { selectMonthRows } from '../../store/selectors';

const selectPaymentRows = createSelector([selectMonthRows], (rows) => rows.filter(mayBePayment));

/** The records behind the bills due in `range`. Editing a purchase keeps the result's identity. */
export function useBillSources(range: DayRange): BillSources {
  const accounts = useRecords('accounts');
  const anchors = useRecords('anchors');
  const reminders = useRecords('reminders');
  const rows = useAppSelector(
    (state) => paymentMonths(range).flatMap((month) => selectPaymentRows(state, month)),
    shallowEqual,
  );
  return useMemo(
    () => ({ accounts, anchors, reminders, rows }),
    [accounts, anchors, reminders, rows],
  );
}
