import { CLOUD_COLLECTIONS, DOCUMENT_VERSION } from '@alcorte/domain/collections';
import * as field from '@alcorte/domain/entities/fields';
import { USER_ID } from '@alcorte/domain/entities/user';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { leaveAllChallenges } from '../groups/challenges';
import { republishFamily } from '../groups/familyStore';
import { logFailure } from '../logFailure';
import { recordRef } from '../records';
import { SERVER_COLLECTIONS } from '../serverCollections';
import { unlessLoginIsGone } from './login';

const PAGE_SIZE = 500;

/** What the later steps need from the user's record, which goes first. */
const deletionSchema = z.object({ familyId: field.id.nullable() });
type Deletion = z.infer<typeof deletionSchema>;

/** One document for each account whose deletion has begun and not ended. */
export const deletions = (db: Firestore) => db.collection('deletions');

/** The rules refuse every write without the user's record, so no phone can bring anything back. */
function closeAccount(db: Firestore, uid: string): Promise<Deletion> {
  const userRef = recordRef(db, 'users', uid, USER_ID);
  const deletionRef = deletions(db).doc(uid);
  return db.runTransaction(async (transaction) => {
    const [user, begun] = await transaction.getAll(userRef, deletionRef);
    const deletion = deletionSchema.parse(begun?.data() ?? user?.data() ?? { familyId: null });
    transaction.set(deletionRef, { ...deletion, version: DOCUMENT_VERSION });
    transaction.delete(userRef);
    return deletion;
  });
}

async function deleteAll(query: Query): Promise<void> {
  const firstPage = query.select().limit(PAGE_SIZE);
  let { docs } = await firstPage.get();
  while (docs.length > 0) {
    const batch = query.firestore.batch();
    for (const { ref } of docs) batch.delete(ref);
    [{ docs }] = await Promise.all([firstPage.startAfter(docs.at(-1)).get(), batch.commit()]);
  }
}

/** Every step can be repeated. The login goes last, so that its owner can ask again. */
export async function eraseAccount({ db, auth }: Dependencies, uid: string): Promise<void> {
  const { familyId } = await closeAccount(db, uid);
  if (familyId) await republishFamily(db, familyId);
  await leaveAllChallenges(db, uid);
  await Promise.all(
    [...CLOUD_COLLECTIONS, ...SERVER_COLLECTIONS].map((name) =>
      deleteAll(db.collection(name).where('userId', '==', uid)),
    ),
  );
  await db.recursiveDelete(recordRef(db, 'users', uid, USER_ID));
  await unlessLoginIsGone(auth.deleteUser(uid));
  await deletions(db).doc(uid).delete();
}

/** Ends the deletions that failed midway and whose owner never asked again. */
export async function finishDeletions(dependencies: Dependencies): Promise<void> {
  const { docs } = await deletions(dependencies.db).select().get();
  for (const { id } of docs) {
    await eraseAccount(dependencies, id).catch((error) => logFailure('finishDeletions', error));
  }
}
