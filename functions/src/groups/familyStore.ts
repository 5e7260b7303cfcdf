import { DOCUMENT_VERSION } from '@alcorte/domain/collections';
import type { FamilyMembership } from '@alcorte/domain/entities/family';
import * as field from '@alcorte/domain/entities/fields';
import type { User } from '@alcorte/domain/entities/user';
import { getFamilyPlanEnd } from '@alcorte/domain/groups/familyPlan';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { envelope, recordRef, toDocument, tombstone } from '../records';
import { getUserRef, readUsers } from './users';

const familySchema = z.object({
  id: field.id,
  ownerId: field.id,
  /** In join order, so the owner is first. */
  memberIds: z.array(field.id),
  inviteCode: z.string(),
});
export type Family = z.infer<typeof familySchema>;

export const getFamilyRef = (db: Firestore, familyId: string) =>
  db.collection('families').doc(familyId);

export const parseFamily = (snapshot: DocumentSnapshot): Family | null =>
  snapshot.exists ? familySchema.parse({ ...snapshot.data(), id: snapshot.id }) : null;

export async function readFamily(db: Firestore, transaction: Transaction, familyId: string) {
  return parseFamily(await transaction.get(getFamilyRef(db, familyId)));
}

/** Removes everything that `userIds` hold of the family, and makes their shared budgets personal. */
async function detachMembers(
  db: Firestore,
  transaction: Transaction,
  familyId: string,
  userIds: readonly string[],
): Promise<void> {
  const users = await readUsers(db, transaction, userIds);
  const budgets = await transaction.get(db.collection('budgets').where('familyId', '==', familyId));
  const copies = await transaction.get(
    db.collection('sharedBudgets').where('familyId', '==', familyId),
  );

  for (const userId of users.keys()) {
    transaction.update(getUserRef(db, userId), {
      familyId: null,
      familyPlanEndsAt: null,
      ...envelope(userId),
    });
    transaction.set(recordRef(db, 'familyMemberships', userId, familyId), tombstone(userId));
  }
  for (const budget of budgets.docs) {
    const userId = field.id.parse(budget.get('userId'));
    if (users.has(userId)) transaction.update(budget.ref, { familyId: null, ...envelope(userId) });
  }
  for (const copy of copies.docs) {
    const userId = field.id.parse(copy.get('userId'));
    const ownerId = field.id.parse(copy.get('ownerId'));
    if (userIds.includes(userId) || userIds.includes(ownerId)) {
      transaction.set(copy.ref, tombstone(userId));
    }
  }
}

/** Writes the family, and each member's copy and plan. The first of `users` is the owner. */
function publishFamily(
  db: Firestore,
  transaction: Transaction,
  { id, inviteCode }: Family,
  users: ReadonlyMap<string, User>,
): void {
  const [firstEntry] = users;
  if (!firstEntry) {
    transaction.delete(getFamilyRef(db, id));
    return;
  }
  const [ownerId, owner] = firstEntry;
  const memberIds = [...users.keys()];
  const members = [...users].map(([userId, { displayName }]) => ({ userId, displayName }));
  transaction.set(getFamilyRef(db, id), {
    ownerId,
    memberIds,
    inviteCode,
    version: DOCUMENT_VERSION,
  });

  for (const userId of memberIds) {
    const membership: FamilyMembership =
      userId === ownerId
        ? { id, ownerId, members, role: 'owner', inviteCode }
        : { id, ownerId, members, role: 'member', inviteCode: null };
    transaction.set(recordRef(db, 'familyMemberships', userId, id), toDocument(userId, membership));
    transaction.update(getUserRef(db, userId), {
      familyId: id,
      familyPlanEndsAt: getFamilyPlanEnd(owner),
      ...envelope(userId),
    });
  }
}

/**
 * Saves `family` without `removedIds` and without deleted accounts. The earliest remaining member
 * owns it, and a family with no members is deleted. It reads first, so call it before any write.
 */
export async function saveFamily(
  db: Firestore,
  transaction: Transaction,
  family: Family,
  removedIds: readonly string[] = [],
): Promise<void> {
  const remainingIds = family.memberIds.filter((userId) => !removedIds.includes(userId));
  const users = await readUsers(db, transaction, remainingIds);
  const formerMemberIds = family.memberIds.filter((userId) => !users.has(userId));
  if (formerMemberIds.length > 0) await detachMembers(db, transaction, family.id, formerMemberIds);
  publishFamily(db, transaction, family, users);
}

/** Applies changes in the members' user documents: a plan, a display name or a deleted account. */
export function republishFamily(db: Firestore, familyId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const family = await readFamily(db, transaction, familyId);
    if (family) await saveFamily(db, transaction, family);
  });
}
