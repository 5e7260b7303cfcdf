import {
  claimBudgetAlerts,
  publishDisplayName,
  refreshFamilyTotals,
} from '@alcorte/domain/calls/groups';
import { monthOf } from '@alcorte/domain/day';
import { useEffect, useState } from 'react';
import { callServer } from '../api/callServer';
import { useRecords } from '../hooks/useLedger';
import { useToday } from '../hooks/useToday';
import { useUser } from '../hooks/useUser';
import { useShowBudgetAlerts } from '../screens/budgets/useShowBudgetAlerts';
import { useActiveFamily, useFamily } from '../screens/family/useFamily';
import { useServices } from '../services/ServicesProvider';
import { useSession } from '../session/useSession';
import { useAppSelector } from '../store';
import { selectShownMonth } from '../store/selectors';
import { useLocalStore } from '../store/StoreProvider';
import { useCallAfterSync } from './useCallAfterSync';

/** Sends no request for a user who has no family and no challenge. */
export function useFamilyUpdates(): void {
  useTotalsRefresh();
  useSharedBudgetAlerts();
  useDisplayNamePublishing();
}

/** Refreshes the current and the displayed month at launch, after edits and when the members change. */
function useTotalsRefresh(): void {
  const { firebase } = useServices();
  const localStore = useLocalStore();
  const family = useActiveFamily();
  const currentMonth = monthOf(useToday());
  const shownMonth = useAppSelector((state) => (family ? selectShownMonth(state) : currentMonth));
  const [editCount, setEditCount] = useState(0);

  useEffect(() => {
    if (family) return localStore.onEdit(() => setEditCount((count) => count + 1));
  }, [family, localStore]);

  const months = [...new Set([currentMonth, shownMonth])];
  useCallAfterSync(family ? JSON.stringify([family.members, months, editCount]) : null, () =>
    callServer(firebase, refreshFamilyTotals, { months }),
  );
}

function useSharedBudgetAlerts(): void {
  const { firebase } = useServices();
  const showAlerts = useShowBudgetAlerts();
  const pendingBudgets = useRecords('sharedBudgets').filter(
    ({ hasPendingAlert }) => hasPendingAlert,
  );

  useCallAfterSync(pendingBudgets.length > 0 ? JSON.stringify(pendingBudgets) : null, async () => {
    const { alerts } = await callServer(firebase, claimBudgetAlerts, {});
    await showAlerts(alerts);
  });
}

function useDisplayNamePublishing(): void {
  const { firebase } = useServices();
  const { uid } = useSession();
  const { displayName } = useUser();
  const members = useFamily()?.members ?? [];
  const participants = useRecords('challengeMemberships').flatMap(
    (challenge) => challenge.participants,
  );
  const isNameStale = [...members, ...participants].some(
    (member) => member.userId === uid && member.displayName !== displayName,
  );

  useCallAfterSync(isNameStale ? displayName : null, () =>
    callServer(firebase, publishDisplayName, {}),
  );
}
