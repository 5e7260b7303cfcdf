import { isDeepStrictEqual } from 'node:util';
import type { RecordOf } from '@alcorte/domain/collections';
import type { Day, Month } from '@alcorte/domain/day';
import type { SharedBudget } from '@alcorte/domain/entities/family';
import * as field from '@alcorte/domain/entities/fields';
import type { CurrencyTotals } from '@alcorte/domain/groups/household';
import {
  computeAlertState,
  INITIAL_ALERT_STATE,
  type AlertState,
} from '@alcorte/domain/groups/sharedAlerts';
import { HOME_CURRENCY, ZERO } from '@alcorte/domain/money';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { envelope, recordRef, toDocument, tombstone, toRecord } from '../records';
import { readFamily } from './familyStore';
import { getFamilyTotals } from './household';

type BudgetCollection = 'budgets' | 'sharedBudgets';

interface OwnedRecord<Name extends BudgetCollection> {
  userId: string;
  record: RecordOf<Name>;
}

/** Reads all members' records in `collection` for one family and month. */
export async function readFamilyBudgets<Name extends BudgetCollection>(
  db: Firestore,
  transaction: Transaction,
  collection: Name,
  familyId: string,
  month: Month,
): Promise<OwnedRecord<Name>[]> {
  const { docs } = await transaction.get(
    db.collection(collection).where('familyId', '==', familyId).where('month', '==', month),
  );
  return docs.flatMap((snapshot) => {
    const userId = field.id.parse(snapshot.get('userId'));
    const record = toRecord(collection, userId, snapshot);
    return record ? [{ userId, record }] : [];
  });
}

function buildCommonFields(
  familyId: string,
  { userId: ownerId, record: { id, month, categoryId, limit } }: OwnedRecord<'budgets'>,
  totals: readonly CurrencyTotals[],
): Omit<SharedBudget, keyof AlertState> {
  const categories = totals.find(({ currency }) => currency === HOME_CURRENCY)?.categories ?? [];
  const { spent = ZERO, refunded = ZERO } =
    categories.find((total) => total.categoryId === categoryId) ?? {};
  return { id, familyId, ownerId, month, categoryId, limit, spent, refunded };
}

/** The budget's owner keeps the flags of the alerts that they received before sharing it. */
function getInitialAlertState(userId: string, budget: OwnedRecord<'budgets'>): AlertState {
  if (userId !== budget.userId) return INITIAL_ALERT_STATE;
  const { alerted80, alerted100 } = budget.record;
  return { alerted80, alerted100, hasPendingAlert: false };
}

/** Copies the owner's flags to their own budget, so that no alert repeats when sharing ends. */
function updateOwnerFlags(
  db: Firestore,
  transaction: Transaction,
  { userId, record }: OwnedRecord<'budgets'>,
  { alerted80, alerted100 }: AlertState,
): void {
  if (record.alerted80 === alerted80 && record.alerted100 === alerted100) return;
  const budgetRef = recordRef(db, 'budgets', userId, record.id);
  transaction.update(budgetRef, { alerted80, alerted100, ...envelope(userId) });
}

/**
 * Writes each member's changed copies of the shared budgets of `month`. Returns the ids of the
 * members for whom it wrote a pending alert.
 */
export function refreshSharedBudgets(
  db: Firestore,
  familyId: string,
  month: Month,
  today: Day,
): Promise<Set<string>> {
  return db.runTransaction(async (transaction) => {
    const alertedIds = new Set<string>();
    const family = await readFamily(db, transaction, familyId);
    if (!family) return alertedIds;
    const storedBudgets = await readFamilyBudgets(db, transaction, 'budgets', familyId, month);
    // An account that is being deleted has left the family but may still have budgets.
    const budgets = storedBudgets.filter(({ userId }) => family.memberIds.includes(userId));
    const copies = await readFamilyBudgets(db, transaction, 'sharedBudgets', familyId, month);
    // Read after `copies`, so that a concurrent refresh retries instead of writing older totals.
    const totals =
      budgets.length > 0 ? (await getFamilyTotals(db, family.memberIds, month)).totals : [];

    for (const budget of budgets) {
      const fields = buildCommonFields(familyId, budget, totals);
      for (const userId of family.memberIds) {
        const previous = copies.find(
          (copy) => copy.userId === userId && copy.record.id === fields.id,
        )?.record;
        const alertState = previous ?? getInitialAlertState(userId, budget);
        const next = { ...fields, ...computeAlertState(alertState, fields, today) };
        if (userId === budget.userId) updateOwnerFlags(db, transaction, budget, next);
        if (isDeepStrictEqual(previous, next)) continue;
        transaction.set(recordRef(db, 'sharedBudgets', userId, next.id), toDocument(userId, next));
        if (next.hasPendingAlert) alertedIds.add(userId);
      }
    }

    const budgetIds = new Set(budgets.map(({ record }) => record.id));
    for (const { userId, record } of copies) {
      if (budgetIds.has(record.id)) continue;
      transaction.set(recordRef(db, 'sharedBudgets', userId, record.id), tombstone(userId));
    }
    return alertedIds;
  });
}
