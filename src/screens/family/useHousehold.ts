import { getHousehold, type Household } from '@alcorte/domain/calls/groups';
import type { Refusal } from '@alcorte/domain/calls/refusal';
import type { Month } from '@alcorte/domain/day';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { callServer } from '../../api/callServer';
import { useOnline } from '../../hooks/useOnline';
import { useServices } from '../../services/ServicesProvider';
import { useAppSelector } from '../../store';
import { useActiveFamily } from './useFamily';

const REFETCH_INTERVAL_MS = 60_000;

/** Returns the server's cached figures first and, if they are stale, the recomputed ones next. */
export function useHousehold(month: Month) {
  const { firebase } = useServices();
  const family = useActiveFamily();
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  const hasUnsentEdits = useAppSelector((state) => state.sync.pendingCount > 0);
  return useQuery<Household, Refusal>({
    queryKey: ['household', month, family?.members, hasUnsentEdits, isOnline],
    async queryFn({ client, queryKey }) {
      const household = await callServer(firebase, getHousehold, { month, allowStale: true });
      if (!household.isStale) return household;
      client.setQueryData(queryKey, household);
      return callServer(firebase, getHousehold, { month });
    },
    enabled: family !== undefined && isFocused,
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
    networkMode: 'always',
    retry: false,
    // Nothing stays in the cache for an ex-member to see.
    gcTime: 0,
  });
}
