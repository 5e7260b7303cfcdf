import {
  DOCUMENT_VERSION,
  documentId,
  parseDocument,
  recordId,
  type CollectionName,
  type RecordOf,
} from '@alcorte/domain/collections';
import type { DayRange } from '@alcorte/domain/day';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import {
  NEW_USER,
  profileSchema,
  USER_ID,
  userSchema,
  type User,
} from '@alcorte/domain/entities/user';
import {
  FieldValue,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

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

/**
 * An invalid profile field takes its default. Skipping the document instead would make the account
 * look deleted, and throwing would block its deletion and every call of its family.
 */
function parseUser(data: DocumentData): User {
  const issues = profileSchema.safeParse(data).error?.issues ?? [];
  const invalidFields = issues.map(({ path }) => path[0]);
  const defaults = Object.entries(NEW_USER).filter(([field]) => invalidFields.includes(field));
  return userSchema.parse({ ...data, ...Object.fromEntries(defaults), id: USER_ID });
}

/** Returns null for a missing document, a tombstone, or a document that phones skip too. */
export function toRecord<Name extends CollectionName>(
  name: Name,
  userId: string,
  snapshot: DocumentSnapshot,
): RecordOf<Name> | null {
  const data = snapshot.data();
  if (!data || data.deleted) return null;
  if (name === 'users') return parseUser(data) as RecordOf<Name>;
  const record = parseDocument(name, recordId(name, userId, snapshot.id), data);
  if (!record) logger.warn('Skipped an unreadable document.', { collection: name, userId });
  return record;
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
