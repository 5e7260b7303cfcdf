import type { Series } from '@alcorte/domain/recurring/series';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

interface RecurringState {
  /** Null until the first detection finishes. */
  series: Series[] | null;
}

const initialState: RecurringState = { series: null };

export const recurringSlice = createSlice({
  name: 'recurring',
  initialState,
  reducers: {
    seriesDetected(draft, { payload }: PayloadAction<Series[]>) {
      if (!shallowEqual(original(draft)?.series, payload)) draft.series = payload;
    },
  },
});

export const { seriesDetected } = recurringSlice.actions;
