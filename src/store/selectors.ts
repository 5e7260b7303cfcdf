import { dayAt, monthOf, type Month } from '@alcorte/domain/day';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { NEW_USER } from '@alcorte/domain/entities/user';
import { balanceReader } from '@alcorte/domain/ledger/balances';
import { dataThrough } from '@alcorte/domain/ledger/coverage';
import { totalsOf, type Books } from '@alcorte/domain/ledger/totals';
import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '.';

const NO_ROWS: readonly Transaction[] = [];

const selectRowsByMonth = (state: AppState) => state.ledger.months;
const selectAccounts = (state: AppState) => state.records.accounts;

export const selectUser = (state: AppState) => state.records.users[0] ?? NEW_USER;

/** False while older months are still loading from SQLite, or downloading to a new device. */
export const selectLedgerComplete = (state: AppState) =>
  state.ledger.complete && state.sync.initialSyncComplete;

export const selectToday = createSelector(
  [(state: AppState) => state.clock.now, (state: AppState) => selectUser(state).timeZone],
  dayAt,
);

export const selectBooks = createSelector(
  [selectAccounts, (state: AppState) => state.records.categories],
  (accounts, categories): Books => ({ accounts, categories }),
);

/** The months that hold rows, newest first. */
export const selectMonths = createSelector([selectRowsByMonth], (months) =>
  Object.keys(months).sort().reverse(),
);

export const selectMonthRows = (state: AppState, month: Month) =>
  state.ledger.months[month] ?? NO_ROWS;

/** Each month's rows, newest first. A list keeps its identity until its month is edited. */
export const selectRowGroups = createSelector([selectMonths, selectRowsByMonth], (months, rows) =>
  months.map((month) => rows[month] ?? NO_ROWS),
);

export const selectAllRows = createSelector([selectRowGroups], (groups): readonly Transaction[] =>
  NO_ROWS.concat(...groups),
);

export const selectTotals = createSelector(
  [selectMonthRows, selectBooks, (_state: AppState, _month: Month, currency: string) => currency],
  totalsOf,
);

const selectBalanceReader = createSelector(
  [selectAccounts, (state: AppState) => state.records.anchors],
  balanceReader,
);

export const selectBalances = createSelector(
  [selectBalanceReader, selectRowGroups],
  (read, groups) => read(groups),
);

/** The chosen month; otherwise this month or, while it is empty, the latest with rows. */
export const selectShownMonth = createSelector(
  [(state: AppState) => state.view.month, selectMonths, selectToday],
  (chosen, months, today) =>
    chosen ?? months.find((month) => month <= monthOf(today)) ?? monthOf(today),
);

/** Up to which day the data goes, or null while there is none. */
export const selectDataThrough = createSelector(
  [selectRowGroups, (state: AppState) => state.records.imports, selectToday],
  dataThrough,
);

/** The row as it is now, for a sheet that was opened with an earlier copy. */
export const selectCurrentRow = (state: AppState, row: Transaction): Transaction =>
  selectMonthRows(state, monthOf(row.date)).find(({ id }) => id === row.id) ?? row;

/** Where the user last logged a row by hand lately, or else their first open account. */
export const selectUsualAccountId = createSelector(
  [selectAccounts, selectRowGroups],
  (accounts, groups): string | undefined => {
    const open = accounts.filter(({ archived }) => !archived).map(({ id }) => id);
    const logged = NO_ROWS.concat(...groups.slice(0, 2)).find(
      ({ source, accountId }) => source !== 'statement' && open.includes(accountId),
    );
    return logged?.accountId ?? open[0];
  },
);
