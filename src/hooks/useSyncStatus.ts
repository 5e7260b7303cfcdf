import { useAppSelector } from '../store';

export const useSyncStatus = () => useAppSelector((state) => state.sync);

/** False while a new device holds only part of the account. Always true for a guest. */
export const useInitialSyncComplete = () =>
  useAppSelector((state) => state.sync.initialSyncComplete);
