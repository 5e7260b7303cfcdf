import { documentId, type CollectionName } from '@alcorte/domain/collections';
import { chunk } from '@alcorte/domain/lists';
import {
  collection,
  doc,
  documentId as documentIdField,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type DocumentReference,
  type FirestoreError,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import type { Firebase } from '../../api/firebase';
import { withTimeout } from '../../api/withTimeout';
import type { RecordKey } from '../outbox';
import { addWrite, decodeDocuments, getPosition, toCursorValues } from './firestoreDocuments';
import { createListeners } from './firestoreListeners';
import type { Remote, RemoteRecord } from './remote';

const PAGE_SIZE = 1000;
const RECENT_ROW_COUNT = 500;
const MAX_PARALLEL_READS = 20;
const READ_TIMEOUT_MS = 60_000;
const COMMIT_TIMEOUT_MS = 180_000;

/** The error codes of a commit that would fail again if repeated unchanged. */
const DENIAL_CODES = ['permission-denied', 'not-found', 'invalid-argument'];

export function createFirestoreRemote(
  { firestore, firestoreLite }: Pick<Firebase, 'firestore' | 'firestoreLite'>,
  userId: string,
): Remote {
  const getRecordReference = (key: RecordKey) =>
    doc(firestoreLite, key.collection, documentId(key.collection, userId, key.id));
  const getReplicaReference = (replicaId: string) =>
    doc(firestoreLite, 'users', userId, 'replicas', replicaId);
  const readDocument = (reference: DocumentReference) =>
    withTimeout(getDoc(reference), READ_TIMEOUT_MS);

  async function runQuery(name: CollectionName, ...constraints: QueryConstraint[]) {
    const ownerQuery = query(collection(firestoreLite, name), where('userId', '==', userId));
    const { docs } = await withTimeout(getDocs(query(ownerQuery, ...constraints)), READ_TIMEOUT_MS);
    return docs;
  }

  return {
    ...createListeners(firestore, userId),

    async readPage(name, after) {
      const snapshots = await runQuery(
        name,
        orderBy('updatedAt'),
        orderBy(documentIdField()),
        startAfter(...toCursorValues(after, Timestamp)),
        limit(PAGE_SIZE),
      );
      const lastSnapshot = snapshots.at(-1);
      const records = decodeDocuments(userId, snapshots);
      return {
        records,
        end: lastSnapshot ? getPosition(lastSnapshot) : null,
        hasMore: snapshots.length === PAGE_SIZE,
        hasUnreadable: records.length < snapshots.length,
      };
    },

    async readRecentTransactions() {
      const newestFirst = orderBy('date', 'desc');
      const recent = await runQuery('transactions', newestFirst, limit(RECENT_ROW_COUNT));
      return decodeDocuments(userId, recent);
    },

    async readRecords(keys) {
      const records: RemoteRecord[] = [];
      for (const references of chunk(keys.map(getRecordReference), MAX_PARALLEL_READS)) {
        records.push(...decodeDocuments(userId, await Promise.all(references.map(readDocument))));
      }
      return records;
    },

    async readLastBatchId(replicaId) {
      const snapshot = await readDocument(getReplicaReference(replicaId));
      return (snapshot.get('batchId') as string | undefined) ?? null;
    },

    async accountExists() {
      return (await readDocument(doc(firestoreLite, 'users', userId))).exists();
    },

    async commit({ replicaId, batchId, previousBatchId, changes }) {
      try {
        const batch = writeBatch(firestoreLite);
        batch.set(getReplicaReference(replicaId), { batchId, previousBatchId });
        for (const change of changes) addWrite(batch, getRecordReference(change), userId, change);
        await withTimeout(batch.commit(), COMMIT_TIMEOUT_MS);
        return 'committed';
      } catch (error) {
        if (DENIAL_CODES.includes((error as FirestoreError).code)) return 'denied';
        throw error;
      }
    },
  };
}
