import {
  collection,
  doc,
  documentId,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
} from 'firebase/firestore';
import { toCursorValues } from './firestoreDocuments';
import type { Remote } from './remote';

/** The listeners only signal changes, so the SDK never caches more than one document for each. */
export function createListeners(
  firestore: Firestore,
  userId: string,
): Pick<Remote, 'watchChanges' | 'watchAccountDeletion'> {
  return {
    watchChanges(name, after, observer) {
      const nextDocument = query(
        collection(firestore, name),
        where('userId', '==', userId),
        orderBy('updatedAt'),
        orderBy(documentId()),
        startAfter(...toCursorValues(after, Timestamp)),
        limit(1),
      );
      return onSnapshot(
        nextDocument,
        (snapshot) => {
          if (!snapshot.empty) observer.next();
        },
        observer.error,
      );
    },
    watchAccountDeletion(observer) {
      return onSnapshot(
        doc(firestore, 'users', userId),
        { includeMetadataChanges: true },
        (snapshot) => {
          // While offline, the empty cache reports every document as missing.
          if (!snapshot.metadata.fromCache && !snapshot.exists()) observer.next();
        },
        observer.error,
      );
    },
  };
}
