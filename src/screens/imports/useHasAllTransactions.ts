import { useLedgerComplete } from '../../hooks/useLedger';
import { useInitialSyncComplete } from '../../hooks/useSyncStatus';

/** False while older months load from SQLite, or while a new device downloads the account. */
export function useHasAllTransactions(): boolean {
  const isLoaded = useLedgerComplete();
  const isDownloaded = useInitialSyncComplete();
  return isLoaded && isDownloaded;
}
