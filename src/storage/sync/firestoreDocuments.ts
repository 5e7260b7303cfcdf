import type { Change } from '@alcorte/domain/changes';
import {
  DOCUMENT_VERSION,
  recordId,
  specOf,
  type CollectionName,
} from '@alcorte/domain/collections';
import {
  serverTimestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Timestamp,
  type WriteBatch,
} from 'firebase/firestore/lite';
import type { AnyRecord } from '../records';
import type { Position } from '../replica';
import { UnsupportedVersionError, type RemoteRecord } from './remote';

const MICROSECONDS_PER_SECOND = 1_000_000;

/** Omits a document that fails its schema, since the rules cannot validate list elements. */
export function decodeDocuments(
  userId: string,
  snapshots: readonly DocumentSnapshot[],
): RemoteRecord[] {
  return snapshots.flatMap((snapshot): RemoteRecord[] => {
    const collection = snapshot.ref.parent.id as CollectionName;
    const id = recordId(collection, userId, snapshot.id);
    const data = snapshot.data();
    if (!data || data.deleted) return [{ collection, id, record: null }];
    if (data.version > DOCUMENT_VERSION) {
      throw new UnsupportedVersionError(`${collection} has a document of version ${data.version}.`);
    }
    const parsed = specOf(collection).schema.safeParse({ ...data, id });
    return parsed.success ? [{ collection, id, record: parsed.data as AnyRecord }] : [];
  });
}

export function addWrite(
  batch: WriteBatch,
  reference: DocumentReference,
  userId: string,
  change: Change,
): void {
  const updatedAt = serverTimestamp();
  const envelope = { userId, version: DOCUMENT_VERSION, updatedAt };
  if (change.op === 'remove') {
    batch.set(reference, { ...envelope, deleted: true });
  } else if (change.op === 'patch') {
    batch.update(reference, { ...change.fields, updatedAt });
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
