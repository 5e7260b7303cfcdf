import { Refusal } from '@alcorte/domain/calls/refusal';
import type { Instant } from '@alcorte/domain/day';
import { USER_ID } from '@alcorte/domain/entities/user';
import type { PaidTier } from '@alcorte/domain/plans';
import type { Dependencies } from '../dependencies';
import { republishFamily } from '../groups/familyStore';
import { envelope, recordRef, toRecord } from '../records';

interface Grant {
  plan: PaidTier;
  /** Always set, so that a lost notification ends a plan. A refund grants it up to now. */
  planEndsAt: Instant;
}

/** The one writer of a paid plan. A store's verified notification calls it. */
export async function grantPlan({ db }: Dependencies, uid: string, grant: Grant): Promise<void> {
  const { plan, planEndsAt } = grant;
  const userRef = recordRef(db, 'users', uid, USER_ID);
  const { familyId } = await db.runTransaction(async (transaction) => {
    const user = toRecord('users', uid, await transaction.get(userRef));
    if (!user) throw new Refusal('needs-account');
    transaction.update(userRef, { plan, planEndsAt, ...envelope(uid) });
    return user;
  });
  if (familyId) await republishFamily(db, familyId);
}
