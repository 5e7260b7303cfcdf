import type { Month } from '@alcorte/domain/day';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { month: Month | null } = { month: null };

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: { monthChosen: (_state, { payload }: PayloadAction<Month>) => ({ month: payload }) },
});

export const { monthChosen } = viewSlice.actions;
