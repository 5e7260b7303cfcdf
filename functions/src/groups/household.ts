import type { Household } from '@alcorte/domain/calls/groups';
import type { Month } from '@alcorte/domain/day';
import { mergeBalances, mergeTotals, type CurrencyTotals } from '@alcorte/domain/groups/household';
import type { Firestore } from 'firebase-admin/firestore';
import type { Member } from '../callable';
import type { Dependencies } from '../dependencies';
import { requireActiveFamilyId, requireMembership } from './familyAccess';
import { getFamilyRef, parseFamily } from './familyStore';
import { getMemberBalances, getMemberTotals } from './memberSummaries';
import type { CacheOptions } from './summaryCache';

export async function getFamilyTotals(
  db: Firestore,
  memberIds: readonly string[],
  month: Month,
  options?: CacheOptions,
): Promise<{ totals: CurrencyTotals[]; isStale: boolean }> {
  const results = await Promise.all(
    memberIds.map((userId) => getMemberTotals(db, userId, month, options)),
  );
  return {
    totals: mergeTotals(results.flatMap(({ summary }) => summary)),
    isStale: results.some(({ isStale }) => isStale),
  };
}

async function getFamilyBalances(
  db: Firestore,
  memberIds: readonly string[],
  options: CacheOptions,
): Promise<Pick<Household, 'balances' | 'members' | 'isStale'>> {
  const results = await Promise.all(
    memberIds.map(async (userId) => ({
      userId,
      ...(await getMemberBalances(db, userId, options)),
    })),
  );
  return {
    balances: mergeBalances(results.flatMap(({ summary }) => summary.balances)),
    members: results.map(({ userId, summary }) => ({ userId, asOf: summary.asOf })),
    isStale: results.some(({ isStale }) => isStale),
  };
}

export async function getHousehold(
  { db, now }: Dependencies,
  { uid, user }: Member,
  { month, ...options }: { month: Month } & CacheOptions,
): Promise<Household> {
  const snapshot = await getFamilyRef(db, requireActiveFamilyId(user, now())).get();
  const { memberIds } = requireMembership(parseFamily(snapshot), uid);
  const [totals, balances] = await Promise.all([
    getFamilyTotals(db, memberIds, month, options),
    getFamilyBalances(db, memberIds, options),
  ]);
  return { month, ...totals, ...balances, isStale: totals.isStale || balances.isStale };
}
