import type { Household } from '@alcorte/domain/calls/groups';
import type { Month } from '@alcorte/domain/day';
import { mergeBalances, mergeTotals, type CurrencyTotals } from '@alcorte/domain/groups/household';
import type { Firestore } from 'firebase-admin/firestore';
import type { Member } from '../callable';
import type { Dependencies } from '../dependencies';
import { requireActiveFamilyId, requireMembership } from './familyAccess';
import { getFamilyRef, parseFamily } from './familyStore';
import { getMemberBalances, getMemberTotals } from './memberSummaries';

export async function getFamilyTotals(
  db: Firestore,
  memberIds: readonly string[],
  month: Month,
): Promise<CurrencyTotals[]> {
  const memberTotals = await Promise.all(
    memberIds.map((userId) => getMemberTotals(db, userId, month)),
  );
  return mergeTotals(memberTotals.flat());
}

export async function getHousehold(
  { db, now }: Dependencies,
  { uid, user }: Member,
  month: Month,
): Promise<Household> {
  const snapshot = await getFamilyRef(db, requireActiveFamilyId(user, now())).get();
  const { memberIds } = requireMembership(parseFamily(snapshot), uid);
  const [totals, summaries] = await Promise.all([
    getFamilyTotals(db, memberIds, month),
    Promise.all(
      memberIds.map(async (userId) => ({ userId, ...(await getMemberBalances(db, userId)) })),
    ),
  ]);
  return {
    month,
    totals,
    balances: mergeBalances(summaries.flatMap(({ balances }) => balances)),
    members: summaries.map(({ userId, asOf }) => ({ userId, asOf })),
  };
}
