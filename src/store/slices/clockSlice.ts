import type { Instant } from '@alcorte/domain/day';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => ({ now: Date.now() }),
  reducers: { ticked: (_state, { payload }: PayloadAction<Instant>) => ({ now: payload }) },
});

export const { ticked } = clockSlice.actions;
