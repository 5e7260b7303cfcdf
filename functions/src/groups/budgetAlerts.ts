import { randomUUID } from 'node:crypto';
import {
  buildAlertNotification,
  type BudgetAlert,
} from '@alcorte/domain/budgets/alertNotification';
import { dayAt, monthOf } from '@alcorte/domain/day';
import { budgetId } from '@alcorte/domain/entities/budget';
import type { Firestore } from 'firebase-admin/firestore';
import type { Member } from '../callable';
import type { Dependencies } from '../dependencies';
import { readPushTargets, sendToDevices } from '../push/pushTokens';
import { envelope, recordRef, toRecord } from '../records';
import { getUserRef } from './users';

/** Clears the member's pending alerts, and returns those whose month has not ended. */
export async function claimBudgetAlerts(
  { db, now }: Dependencies,
  { uid, user }: Pick<Member, 'uid' | 'user'>,
): Promise<BudgetAlert[]> {
  const pendingQuery = db
    .collection('sharedBudgets')
    .where('userId', '==', uid)
    .where('hasPendingAlert', '==', true);
  const budgets = await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(pendingQuery);
    for (const { ref } of docs) {
      transaction.update(ref, { hasPendingAlert: false, ...envelope(uid) });
    }
    return docs.flatMap((snapshot) => toRecord('sharedBudgets', uid, snapshot) ?? []);
  });

  const currentMonth = monthOf(dayAt(now(), user.timeZone));
  return budgets
    .filter(({ month }) => month >= currentMonth)
    .map(({ month, categoryId, spent, limit, familyId, alerted100 }) => ({
      month,
      categoryId,
      spent,
      limit,
      familyId,
      threshold: alerted100 ? 100 : 80,
    }));
}

/** Marks claimed `alerts` as pending again, so that the member's app shows them. */
function releaseAlerts(db: Firestore, uid: string, alerts: readonly BudgetAlert[]): Promise<void> {
  const refs = alerts.map(({ month, categoryId }) =>
    recordRef(db, 'sharedBudgets', uid, budgetId(month, categoryId)),
  );
  return db.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...refs)) {
      if (!snapshot.get('alerted80')) continue;
      transaction.update(snapshot.ref, { hasPendingAlert: true, ...envelope(uid) });
    }
  });
}

/** Sends the member's pending alerts by push. They stay pending if no device accepts it. */
export async function pushBudgetAlerts(dependencies: Dependencies, uid: string): Promise<void> {
  const { db } = dependencies;
  const [snapshot, targets] = await Promise.all([
    getUserRef(db, uid).get(),
    readPushTargets(db, uid),
  ]);
  const user = toRecord('users', uid, snapshot);
  if (!user?.notifyBudgets || targets.length === 0) return;

  const alerts = await claimBudgetAlerts(dependencies, { uid, user });
  const notification = buildAlertNotification(alerts, user);
  if (!notification) return;
  const isSent = await sendToDevices(dependencies, targets, {
    ...notification,
    collapseId: randomUUID(),
  });
  if (!isSent) await releaseAlerts(db, uid, alerts);
}
