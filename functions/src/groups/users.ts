import { Refusal } from '@alcorte/domain/calls/refusal';
import { USER_ID, type User } from '@alcorte/domain/entities/user';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { recordRef, toRecord } from '../records';

export const getUserRef = (db: Firestore, userId: string) =>
  recordRef(db, 'users', userId, USER_ID);

/** Returns the users by uid, in the order of `userIds`. Deleted accounts are omitted. */
export async function readUsers(
  db: Firestore,
  transaction: Transaction,
  userIds: readonly string[],
): Promise<Map<string, User>> {
  const users = new Map<string, User>();
  if (userIds.length === 0) return users;
  const snapshots = await transaction.getAll(...userIds.map((userId) => getUserRef(db, userId)));
  for (const snapshot of snapshots) {
    const user = toRecord('users', snapshot.id, snapshot);
    if (user) users.set(snapshot.id, user);
  }
  return users;
}

/** Reads the user inside `transaction`, so that it conflicts with a concurrent account deletion. */
export async function requireUser(
  db: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<User> {
  const user = (await readUsers(db, transaction, [userId])).get(userId);
  if (!user) throw new Refusal('needs-account');
  return user;
}
