import { DOCUMENT_VERSION } from '@alcorte/domain/collections';
import type { Firestore } from 'firebase-admin/firestore';
import { serverCollection } from '../serverCollections';
import { getUserRef } from './users';

interface CacheResult<Summary> {
  summary: Summary;
  /** The user has synced an edit since `summary` was computed. */
  isStale: boolean;
}

export interface CacheOptions {
  /** Returns a stale entry instead of recomputing it. */
  allowStale?: boolean;
}

const getEntryRef = (db: Firestore, userId: string, key: string) =>
  serverCollection(db, 'ledgerSummaries').doc(`${userId}_${key}`);

/**
 * Each sync commit replaces its device's `batchId`, so the ids identify the state of the ledger.
 * Read the revision before the ledger, so that a concurrent commit makes the new entry stale.
 */
export async function readLedgerRevision(db: Firestore, userId: string): Promise<string> {
  const { docs } = await getUserRef(db, userId).collection('replicas').get();
  return docs.map((replica) => String(replica.get('batchId'))).join();
}

export async function hasSummary(db: Firestore, userId: string, key: string): Promise<boolean> {
  return (await getEntryRef(db, userId, key).get()).exists;
}

export async function writeSummaries(
  db: Firestore,
  userId: string,
  revision: string,
  summariesByKey: Record<string, unknown>,
): Promise<void> {
  const batch = db.batch();
  for (const [key, summary] of Object.entries(summariesByKey)) {
    batch.set(getEntryRef(db, userId, key), {
      userId,
      version: DOCUMENT_VERSION,
      revision,
      summary,
    });
  }
  await batch.commit();
  // An account deletion that ran while the summaries were computed has missed these documents.
  if ((await getUserRef(db, userId).get()).exists) return;
  await Promise.all(
    Object.keys(summariesByKey).map((key) => getEntryRef(db, userId, key).delete()),
  );
}

/** Returns the cached result of `compute` for `key`, and computes it if it is missing or stale. */
export async function getOrComputeSummary<Summary>(
  db: Firestore,
  { userId, key, allowStale }: { userId: string; key: string } & CacheOptions,
  compute: () => Promise<Summary>,
): Promise<CacheResult<Summary>> {
  const [revision, entry] = await Promise.all([
    readLedgerRevision(db, userId),
    getEntryRef(db, userId, key).get(),
  ]);
  const isStale = entry.get('revision') !== revision;
  if (entry.get('version') === DOCUMENT_VERSION && (allowStale || !isStale)) {
    return { summary: entry.get('summary') as Summary, isStale };
  }

  const summary = await compute();
  await writeSummaries(db, userId, revision, { [key]: summary });
  return { summary, isStale: false };
}
