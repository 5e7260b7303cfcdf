import { newBudget } from '@alcorte/domain/budgets/planning';
import { Refusal } from '@alcorte/domain/calls/refusal';
import { dayAt, monthOf, type Month } from '@alcorte/domain/day';
import { budgetId, type Budget } from '@alcorte/domain/entities/budget';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Member } from '../callable';
import type { Dependencies } from '../dependencies';
import { envelope, recordRef, toDocument, toRecord } from '../records';
import { pushBudgetAlerts } from './budgetAlerts';
import { requireActiveFamilyId, requireMembership } from './familyAccess';
import { readFamily } from './familyStore';
import { getHousehold } from './household';
import { backfillMemberTotals } from './memberSummaries';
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

/** The caller gets no push: their app is open, and claims its own alerts. */
async function refreshAndNotify(
  dependencies: Dependencies,
  { uid, user }: Member,
  familyId: string,
  month: Month,
): Promise<void> {
  const today = dayAt(dependencies.now(), user.timeZone);
  const alertedIds = await refreshSharedBudgets(dependencies.db, familyId, month, today);
  const recipientIds = [...alertedIds].filter((userId) => userId !== uid);
  await Promise.all(recipientIds.map((userId) => pushBudgetAlerts(dependencies, userId)));
}

export async function shareBudget(
  dependencies: Dependencies,
  caller: Member,
  { month, categoryId, limit }: BudgetKey & Pick<Budget, 'limit'>,
): Promise<void> {
  const { db, now } = dependencies;
  const { uid, user } = caller;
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
  await refreshAndNotify(dependencies, caller, familyId, month);
}

export async function unshareBudget(
  dependencies: Dependencies,
  caller: Member,
  { month, categoryId }: BudgetKey,
): Promise<void> {
  const { db, now } = dependencies;
  const { uid, user } = caller;
  const familyId = requireActiveFamilyId(user, now());
  await db.runTransaction(async (transaction) => {
    const family = requireMembership(await readFamily(db, transaction, familyId), uid);
    const ownerId = await findBudgetOwnerId(db, transaction, familyId, { month, categoryId });
    if (!ownerId) return;
    if (uid !== ownerId && uid !== family.ownerId) throw new Refusal('not-allowed');
    const budgetRef = recordRef(db, 'budgets', ownerId, budgetId(month, categoryId));
    transaction.update(budgetRef, { familyId: null, ...envelope(ownerId) });
  });
  await refreshAndNotify(dependencies, caller, familyId, month);
}

export async function refreshFamilyTotals(
  dependencies: Dependencies,
  caller: Member,
  months: readonly Month[],
): Promise<void> {
  const { db, now } = dependencies;
  const { uid, user } = caller;
  const familyId = requireActiveFamilyId(user, now());
  for (const month of months) {
    // Caches every member's summaries, for the shared budgets and for the household view.
    await getHousehold(dependencies, caller, { month });
    await refreshAndNotify(dependencies, caller, familyId, month);
  }
  await backfillMemberTotals(db, uid, monthOf(dayAt(now(), user.timeZone)));
}
