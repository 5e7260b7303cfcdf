import type { Ledger } from '@alcorte/domain/imports/ledger';
import { useCallback } from 'react';
import { useAppStore } from '../../store';
import { selectAllRows } from '../../store/selectors';

/** Reads what is saved at the moment of an action, without drawing again on every change. */
export function useReadLedger(): () => Ledger {
  const store = useAppStore();
  return useCallback(() => {
    const state = store.getState();
    return { ...state.records, rows: selectAllRows(state) };
  }, [store]);
}
