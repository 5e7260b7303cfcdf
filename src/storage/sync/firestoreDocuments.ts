import type { Change } from '@alcorte/domain/changes';
import {
  DOCUMENT_VERSION,
  parseDocument,
  recordId,
  type CollectionName,
} from '@alcorte/domain/collections';
import {
  serverTimestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Timestamp,
  type WriteBatch,
} from 'firebase/firestore/lite';
import type { Position } from '../replica';
import type { RemoteRecord } from './remote';

const MICROSECONDS_PER_SECOND = 1_000_000;

/** Omits the documents that this app version cannot parse. */
export function decodeDocuments(
  userId: string,
  snapshots: readonly DocumentSnapshot[],
): RemoteRecord[] {
  return snapshots.flatMap((snapshot): RemoteRecord[] => {
    const collection = snapshot.ref.parent.id as CollectionName;
    const id = recordId(collection, userId, snapshot.id);
    const data = snapshot.data();
    if (!data || data.deleted) return [{ collection, id, record: null }];
    const record = parseDocument(collection, id, data);
    return record ? [{ collection, id, record }] : [];
  });
}

export function addWrite(
  batch: WriteBatch,
  reference: DocumentReference,
  userId: string,
  change: Change,
): void {
  const envelope = { userId, version: DOCUMENT_VERSION, updatedAt: serverTimestamp() };
  if (change.op === 'remove') {
    batch.set(reference, { ...envelope, deleted: true });
  } else if (change.op === 'patch') {
    // With `version`, the rules refuse a patch to a document of a later format.
    batch.update(reference, { ...change.fields, ...envelope });
  } else {
    const data = { ...change.fields, ...envelope, deleted: false };
    // The field mask preserves the server's fields on an existing document.
    batch.set(reference, data, { mergeFields: Object.keys(data) });
  }
}

export function getPosition(snapshot: DocumentSnapshot): Position {
  const { seconds, nanoseconds } = snapshot.get('updatedAt') as Timestamp;
  return {
    microseconds: seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / 1000),
    documentId: snapshot.id,
  };
}

/** Returns the arguments of `startAfter`. Each Firestore client has its own Timestamp class. */
export function toCursorValues(
  position: Position | null,
  TimestampClass: new (seconds: number, nanoseconds: number) => unknown,
): unknown[] {
  const microseconds = position?.microseconds ?? 0;
  const timestamp = new TimestampClass(
    Math.floor(microseconds / MICROSECONDS_PER_SECOND),
    (microseconds % MICROSECONDS_PER_SECOND) * 1000,
  );
  return position?.documentId ? [timestamp, position.documentId] : [timestamp];
}
