import { monthOf } from '@alcorte/domain/day';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { compareText, groupBy } from '@alcorte/domain/lists';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { RowsByMonth, Update } from '../../storage/records';
import { recordsUpdated } from './recordsSlice';

interface LedgerState {
  /** An edit replaces only its own month's list, so other months keep their totals. */
  months: RowsByMonth;
  /** False while older months are still being read from SQLite. */
  complete: boolean;
}

const initialState: LedgerState = { months: {}, complete: false };

/** Frozen here, so that Immer doesn't walk every row to do it. */
function newestFirst(rows: readonly Transaction[]): readonly Transaction[] {
  return Object.freeze(
    [...rows].sort(
      (a, b) => compareText(b.date, a.date) || b.createdAt - a.createdAt || compareText(b.id, a.id),
    ),
  );
}

export const ledgerSlice = createSlice({
  name: 'ledger',
  initialState,
  reducers: {
    monthsLoaded(draft, { payload }: PayloadAction<LedgerState>): LedgerState {
      const months: RowsByMonth = { ...original(draft)?.months };
      for (const [month, rows] of Object.entries(payload.months)) months[month] = newestFirst(rows);
      return { months, complete: payload.complete };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsUpdated, (draft, { payload }): LedgerState => {
      const updates = payload.filter(
        ({ collection }) => collection === 'transactions',
      ) as Update<Transaction>[];
      if (updates.length === 0) return draft;
      const byMonth = (side: 'before' | 'after') =>
        groupBy(
          updates.flatMap((update) => update[side] ?? []),
          ({ date }) => monthOf(date),
        );
      const arriving = byMonth('after');
      const touched = new Set(updates.map(({ id }) => id));
      const months: RowsByMonth = { ...original(draft)?.months };

      for (const month of new Set([...byMonth('before').keys(), ...arriving.keys()])) {
        const rows = (months[month] ?? [])
          .filter(({ id }) => !touched.has(id))
          .concat(arriving.get(month) ?? []);
        if (rows.length > 0) months[month] = newestFirst(rows);
        else delete months[month];
      }
      return { months, complete: draft.complete };
    }),
});

export const { monthsLoaded } = ledgerSlice.actions;
