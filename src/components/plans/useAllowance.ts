import { monthOf } from '@alcorte/domain/day';
import { ALLOWANCES, usageIn, type Allowance } from '@alcorte/domain/plans';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { useTier } from '../../hooks/useUser';
import { useAppSelector, type AppState } from '../../store';
import { selectRowGroups, selectToday, selectUser } from '../../store/selectors';

const receiptsIn = weakMapMemoize(
  (rows: readonly Transaction[]) => rows.filter(({ source }) => source === 'receipt').length,
);

/** A guest can't read the server's count, so theirs comes from what this phone holds. */
const selectGuestUsage = createSelector(
  [(state: AppState) => state.records.imports, selectRowGroups],
  (imports, groups) => ({
    statements: imports.filter(({ status }) => ['ready', 'confirmed', 'discarded'].includes(status))
      .length,
    receipts: groups.reduce((total, rows) => total + receiptsIn(rows), 0),
  }),
);

const selectMemberUsage = (state: AppState) =>
  usageIn(selectUser(state), monthOf(selectToday(state)));

/** What to show. The server keeps the count that decides. */
export function useAllowance(kind: Allowance) {
  const tier = useTier();
  const allowed = ALLOWANCES[tier][kind];
  const used = useAppSelector((state) =>
    tier === 'guest'
      ? Math.min(allowed, selectGuestUsage(state)[kind])
      : selectMemberUsage(state)[kind],
  );
  return { tier, used, allowed, left: Math.max(0, allowed - used) };
}
