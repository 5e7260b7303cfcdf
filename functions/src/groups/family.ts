import { randomUUID } from 'node:crypto';
import { Refusal } from '@alcorte/domain/calls/refusal';
import { MAX_FAMILY_MEMBERS } from '@alcorte/domain/entities/family';
import { hasActiveFamily } from '@alcorte/domain/groups/familyPlan';
import { paidTier } from '@alcorte/domain/plans';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { readFamily, saveFamily, type Family } from './familyStore';
import { generateUnusedCode, resolveCode } from './inviteCodes';
import { readUsers, requireUser } from './users';

async function readUserFamily(db: Firestore, transaction: Transaction, userId: string) {
  const { familyId } = await requireUser(db, transaction, userId);
  return familyId ? readFamily(db, transaction, familyId) : null;
}

async function requireOwnedFamily(
  db: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<Family> {
  const family = await readUserFamily(db, transaction, userId);
  if (family?.ownerId !== userId) throw new Refusal('not-allowed');
  return family;
}

/** Returns the id of the new family, or of the one that `userId` already owns. */
export async function createFamily({ db, now }: Dependencies, userId: string): Promise<string> {
  const inviteCode = await generateUnusedCode(db, 'family');
  return db.runTransaction(async (transaction) => {
    const user = await requireUser(db, transaction, userId);
    if (user.familyId) {
      const existingFamily = await readFamily(db, transaction, user.familyId);
      if (existingFamily?.ownerId !== userId) throw new Refusal('already-in-family');
      return user.familyId;
    }
    if (paidTier(user, now()) !== 'family') throw new Refusal('needs-family-plan');
    const family = { id: randomUUID(), ownerId: userId, memberIds: [userId], inviteCode };
    await saveFamily(db, transaction, family);
    return family.id;
  });
}

/** Returns the family's id. */
export async function joinFamily(
  dependencies: Dependencies,
  userId: string,
  code: string,
): Promise<string> {
  const { db, now } = dependencies;
  const familyId = await resolveCode(dependencies, 'family', code, userId);
  await db.runTransaction(async (transaction) => {
    const family = await readFamily(db, transaction, familyId);
    // The code may have been renewed since it was resolved.
    if (family?.inviteCode !== code) throw new Refusal('unknown-code');
    if (family.memberIds.includes(userId)) return;
    if (family.memberIds.length >= MAX_FAMILY_MEMBERS) throw new Refusal('family-full');

    const user = await requireUser(db, transaction, userId);
    if (user.familyId) throw new Refusal('already-in-family');
    const [owner] = (await readUsers(db, transaction, [family.ownerId])).values();
    if (!owner || !hasActiveFamily(owner, now())) throw new Refusal('family-paused');
    await saveFamily(db, transaction, { ...family, memberIds: [...family.memberIds, userId] });
  });
  return familyId;
}

export function leaveFamily(db: Firestore, userId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const family = await readUserFamily(db, transaction, userId);
    if (family?.ownerId === userId) throw new Refusal('not-allowed');
    if (family) await saveFamily(db, transaction, family, [userId]);
  });
}

export async function removeMember(
  db: Firestore,
  ownerId: string,
  memberId: string,
): Promise<void> {
  if (memberId === ownerId) throw new Refusal('not-allowed');
  const inviteCode = await generateUnusedCode(db, 'family');
  await db.runTransaction(async (transaction) => {
    const family = await requireOwnedFamily(db, transaction, ownerId);
    await saveFamily(db, transaction, { ...family, inviteCode }, [memberId]);
  });
}

/** Returns the new code. */
export async function renewInviteCode(db: Firestore, ownerId: string): Promise<string> {
  const inviteCode = await generateUnusedCode(db, 'family');
  await db.runTransaction(async (transaction) => {
    const family = await requireOwnedFamily(db, transaction, ownerId);
    await saveFamily(db, transaction, { ...family, inviteCode });
  });
  return inviteCode;
}

export function dissolveFamily(db: Firestore, ownerId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const family = await requireOwnedFamily(db, transaction, ownerId);
    await saveFamily(db, transaction, family, family.memberIds);
  });
}
