import { DOCUMENT_VERSION } from '@alcorte/domain/collections';
import type { Firestore } from 'firebase-admin/firestore';
import { serverCollection } from '../serverCollections';
import { getUserRef } from './users';

/** Each sync commit replaces its device's `batchId`, so the ids identify the state of the ledger. */
async function readLedgerRevision(db: Firestore, userId: string): Promise<string> {
  const { docs } = await getUserRef(db, userId).collection('replicas').get();
  return docs.map((replica) => String(replica.get('batchId'))).join();
}

/** Returns the cached result of `compute` for `key`, unless `userId` has synced an edit since. */
export async function getOrComputeSummary<Summary>(
  db: Firestore,
  userId: string,
  key: string,
  compute: () => Promise<Summary>,
): Promise<Summary> {
  const cacheRef = serverCollection(db, 'ledgerSummaries').doc(`${userId}_${key}`);
  // The revision is read before the ledger, so a concurrent commit invalidates the new entry.
  const [revision, entry] = await Promise.all([readLedgerRevision(db, userId), cacheRef.get()]);
  if (entry.get('revision') === revision && entry.get('version') === DOCUMENT_VERSION) {
    return entry.get('summary') as Summary;
  }

  const summary = await compute();
  await cacheRef.set({ userId, version: DOCUMENT_VERSION, revision, summary });
  // An account deletion that ran during `compute` has missed this document.
  if (!(await getUserRef(db, userId).get()).exists) await cacheRef.delete();
  return summary;
}
