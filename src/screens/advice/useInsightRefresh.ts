import { refreshInsights } from '@alcorte/domain/calls/advice';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCall } from '../../api/useCall';
import { useRecords } from '../../hooks/useLedger';
import { useOnline } from '../../hooks/useOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';

type RefreshStatus = 'offline' | 'failed' | 'refreshing' | 'current';

/** Asks the server to refresh the insights when the screen is focused and local edits have synced. */
export function useInsightRefresh() {
  const storedInsights = useRecords('insights');
  const today = useToday();
  const isOnline = useOnline();
  const isFocused = useIsFocused();
  const isSynced = useSyncStatus().pendingCount === 0;
  const { mutate, data, isError } = useCall(refreshInsights);

  useEffect(() => {
    if (isFocused && isOnline && isSynced) mutate({});
  }, [isFocused, isOnline, isSynced, today, mutate]);

  function getStatus(): RefreshStatus {
    if (!isOnline) return 'offline';
    if (isError) return 'failed';
    // The response can arrive before sync has pulled the records that it counts.
    const isAwaitingRecords = !data || (data.insightCount > 0 && storedInsights.length === 0);
    return isAwaitingRecords ? 'refreshing' : 'current';
  }

  return {
    status: getStatus(),
    refresh: () => mutate({}),
  };
}
