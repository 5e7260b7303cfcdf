import { configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { clockSlice } from './slices/clockSlice';
import { ledgerSlice } from './slices/ledgerSlice';
import { recordsSlice } from './slices/recordsSlice';
import { recurringSlice } from './slices/recurringSlice';
import { syncSlice } from './slices/syncSlice';
import { viewSlice } from './slices/viewSlice';

export function createAppStore() {
  return configureStore({
    reducer: {
      clock: clockSlice.reducer,
      ledger: ledgerSlice.reducer,
      records: recordsSlice.reducer,
      recurring: recurringSlice.reducer,
      sync: syncSlice.reducer,
      view: viewSlice.reducer,
    },
    // These checks would walk every transaction on every action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppState = ReturnType<AppStore['getState']>;

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppStore = useStore.withTypes<AppStore>();
