import {
  DOCUMENT_VERSION,
  documentId,
  recordId,
  specOf,
  type CollectionName,
  type RecordOf,
} from '@alcorte/domain/collections';
import type { DayRange } from '@alcorte/domain/day';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';

export function recordRef(db: Firestore, name: CollectionName, userId: string, id: string) {
  return db.collection(name).doc(documentId(name, userId, id));
}

/** Every server write to a user's record carries this, or phones would never pull it. */
export function envelope(userId: string) {
  return {
    userId,
    version: DOCUMENT_VERSION,
    deleted: false,
    updatedAt: FieldValue.serverTimestamp(),
  };
}

export const tombstone = (userId: string) => ({ ...envelope(userId), deleted: true });

export function toDocument(userId: string, { id: _id, ...fields }: RecordOf<CollectionName>) {
  return { ...fields, ...envelope(userId) };
}

/** Null for a missing document or a tombstone. */
export function toRecord<Name extends CollectionName>(
  name: Name,
  userId: string,
  snapshot: DocumentSnapshot,
): RecordOf<Name> | null {
  const data = snapshot.data();
  if (!data || data.deleted) return null;
  return specOf(name).schema.parse({
    ...data,
    id: recordId(name, userId, snapshot.id),
  }) as RecordOf<Name>;
}

export async function readRecords<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  userId: string,
  narrow: (owned: Query) => Query = (owned) => owned,
): Promise<RecordOf<Name>[]> {
  const { docs } = await narrow(db.collection(name).where('userId', '==', userId)).get();
  return docs
    .map((snapshot) => toRecord(name, userId, snapshot))
    .filter((record) => record !== null);
}

export function readTransactions(
  db: Firestore,
  userId: string,
  { from, to }: DayRange,
): Promise<Transaction[]> {
  return readRecords(db, 'transactions', userId, (owned) =>
    owned.where('date', '>=', from).where('date', '<=', to),
  );
}
