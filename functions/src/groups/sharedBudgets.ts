import { newBudget } from '@alcorte/domain/budgets/planning';
import type { Threshold } from '@alcorte/domain/budgets/progress';
import { Refusal } from '@alcorte/domain/calls/refusal';
import { dayAt, monthOf, type Month } from '@alcorte/domain/day';
import { budgetId, type Budget } from '@alcorte/domain/entities/budget';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Member } from '../callable';
import type { Dependencies } from '../dependencies';
import { envelope, recordRef, toDocument, toRecord } from '../records';
import { requireActiveFamilyId, requireMembership } from './familyAccess';
import { readFamily } from './familyStore';
import { getMemberBalances, getMemberTotals } from './memberSummaries';
import { readFamilyBudgets, refreshSharedBudgets } from './sharedBudgetCopies';

type BudgetKey = Pick<Budget, 'month' | 'categoryId'>;

async function findBudgetOwnerId(
  db: Firestore,
  transaction: Transaction,
  familyId: string,
  { month, categoryId }: BudgetKey,
): Promise<string | undefined> {
  const budgets = await readFamilyBudgets(db, transaction, 'budgets', familyId, month);
  return budgets.find(({ record }) => record.categoryId === categoryId)?.userId;
}

export async function shareBudget(
  { db, now }: Dependencies,
  { uid, user }: Member,
  { month, categoryId, limit }: BudgetKey & Pick<Budget, 'limit'>,
): Promise<void> {
  const familyId = requireActiveFamilyId(user, now());
  const budgetRef = recordRef(db, 'budgets', uid, budgetId(month, categoryId));
  await db.runTransaction(async (transaction) => {
    requireMembership(await readFamily(db, transaction, familyId), uid);
    const ownerId = await findBudgetOwnerId(db, transaction, familyId, { month, categoryId });
    if (ownerId && ownerId !== uid) throw new Refusal('budget-already-shared');
    const budget =
      toRecord('budgets', uid, await transaction.get(budgetRef)) ??
      newBudget(month, categoryId, limit);
    transaction.set(budgetRef, toDocument(uid, { ...budget, limit, familyId }));
  });
  await refreshSharedBudgets(db, familyId, month, dayAt(now(), user.timeZone));
}

export async function unshareBudget(
  { db, now }: Dependencies,
  { uid, user }: Member,
  { month, categoryId }: BudgetKey,
): Promise<void> {
  const familyId = requireActiveFamilyId(user, now());
  await db.runTransaction(async (transaction) => {
    const family = requireMembership(await readFamily(db, transaction, familyId), uid);
    const ownerId = await findBudgetOwnerId(db, transaction, familyId, { month, categoryId });
    if (!ownerId) return;
    if (uid !== ownerId && uid !== family.ownerId) throw new Refusal('not-allowed');
    const budgetRef = recordRef(db, 'budgets', ownerId, budgetId(month, categoryId));
    transaction.update(budgetRef, { familyId: null, ...envelope(ownerId) });
  });
  await refreshSharedBudgets(db, familyId, month, dayAt(now(), user.timeZone));
}

export async function refreshFamilyTotals(
  { db, now }: Dependencies,
  { uid, user }: Member,
  months: readonly Month[],
): Promise<void> {
  const familyId = requireActiveFamilyId(user, now());
  // The caller's summaries are cached here, so that the household view reads no transactions.
  for (const month of months) {
    await getMemberTotals(db, uid, month);
    await refreshSharedBudgets(db, familyId, month, dayAt(now(), user.timeZone));
  }
  await getMemberBalances(db, uid);
}

/** Clears the caller's pending alerts, and returns those whose month has not ended. */
export async function claimBudgetAlerts({ db, now }: Dependencies, { uid, user }: Member) {
  const pendingQuery = db
    .collection('sharedBudgets')
    .where('userId', '==', uid)
    .where('hasPendingAlert', '==', true);
  const budgets = await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(pendingQuery);
    for (const { ref } of docs)
      transaction.update(ref, { hasPendingAlert: false, ...envelope(uid) });
    return docs.flatMap((snapshot) => toRecord('sharedBudgets', uid, snapshot) ?? []);
  });

  const currentMonth = monthOf(dayAt(now(), user.timeZone));
  return budgets
    .filter(({ month }) => month >= currentMonth)
    .map(({ month, categoryId, spent, limit, alerted100 }) => {
      const threshold: Threshold = alerted100 ? 100 : 80;
      return { month, categoryId, spent, limit, threshold };
    });
}
