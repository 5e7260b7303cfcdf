import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncState } from '../../storage/sync/syncEngine';
import type { SyncProgress } from '../../storage/syncProgress';

interface SyncStatus extends SyncProgress {
  /** `stopped` for a guest, and while offline. */
  state: SyncState;
}

const initialState: SyncStatus = {
  state: 'stopped',
  pendingCount: 0,
  refusedCount: 0,
  initialSyncComplete: true,
  hasUnreadable: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncProgressChanged(status, { payload }: PayloadAction<SyncProgress>) {
      Object.assign(status, payload);
    },
    syncStateChanged(status, { payload }: PayloadAction<SyncState>) {
      status.state = payload;
    },
  },
});

export const { syncProgressChanged, syncStateChanged } = syncSlice.actions;
