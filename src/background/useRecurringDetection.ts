import { createIncrementalDetector } from '@alcorte/domain/recurring/incrementalDetector';
import { RECURRING_MONTHS } from '@alcorte/domain/recurring/series';
import { useEffect, useMemo } from 'react';
import { useBooks, useLedgerComplete } from '../hooks/useLedger';
import { useAppDispatch, useAppSelector } from '../store';
import { selectRowGroups } from '../store/selectors';
import { seriesDetected } from '../store/slices/recurringSlice';
import { runInTimeSlices } from './runInTimeSlices';

/** Keeps `state.recurring` up to date with the ledger. */
export function useRecurringDetection(): void {
  const dispatch = useAppDispatch();
  const books = useBooks();
  const rowsByMonth = useAppSelector(selectRowGroups);
  const isLedgerComplete = useLedgerComplete();
  const detectIncrementally = useMemo(() => createIncrementalDetector(books), [books]);

  useEffect(() => {
    if (!isLedgerComplete) return;
    const task = detectIncrementally(rowsByMonth.slice(0, RECURRING_MONTHS));
    return runInTimeSlices(task, (series) => dispatch(seriesDetected(series)));
  }, [isLedgerComplete, detectIncrementally, rowsByMonth, dispatch]);
}
