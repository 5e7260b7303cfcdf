import { compareText, groupBy } from '@alcorte/domain/lists';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { SMALL_COLLECTIONS, type SmallRecords, type Update } from '../../storage/records';

type Listed = { id: string; createdAt?: number };

function oldestFirst(records: readonly Listed[]) {
  return [...records].sort(
    (a, b) => (a.createdAt ?? 0) - (b.createdAt ?? 0) || compareText(a.id, b.id),
  );
}

function eachCollection(listOf: (name: keyof SmallRecords) => readonly Listed[]) {
  return Object.fromEntries(SMALL_COLLECTIONS.map((name) => [name, listOf(name)])) as SmallRecords;
}

/** Mirrors SQLite for every collection but transactions. */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: () => eachCollection(() => []),
  reducers: {
    recordsLoaded: (_state, { payload }: PayloadAction<SmallRecords>) =>
      eachCollection((name) => oldestFirst(payload[name])),
    recordsUpdated(draft, { payload }: PayloadAction<Update[]>) {
      const state = original(draft) ?? draft;
      const byCollection = groupBy(payload, ({ collection }) => collection);
      return eachCollection((name) => {
        const updates = byCollection.get(name);
        if (!updates) return state[name];
        const touched = new Set(updates.map(({ id }) => id));
        return oldestFirst([
          ...state[name].filter(({ id }) => !touched.has(id)),
          ...updates.flatMap(({ after }) => after ?? []),
        ]);
      });
    },
  },
});

export const { recordsLoaded, recordsUpdated } = recordsSlice.actions;
