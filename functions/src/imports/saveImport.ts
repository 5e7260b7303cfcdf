import type { StatementImport } from '@alcorte/domain/entities/statementImport';
import { USER_ID } from '@alcorte/domain/entities/user';
import type { Firestore } from 'firebase-admin/firestore';
import { recordRef, toDocument, toRecord } from '../records';

/**
 * Writes `record` and returns true. Returns false without writing if the user's account was
 * deleted, or if the import with `record.id` was discarded or confirmed.
 */
export function saveImport(
  db: Firestore,
  userId: string,
  record: StatementImport,
): Promise<boolean> {
  const importRef = recordRef(db, 'imports', userId, record.id);
  return db.runTransaction(async (transaction) => {
    const [userSnapshot, importSnapshot] = await Promise.all([
      transaction.get(recordRef(db, 'users', userId, USER_ID)),
      transaction.get(importRef),
    ]);
    const isClosed =
      importSnapshot.get('deleted') === true || importSnapshot.get('status') === 'confirmed';
    if (isClosed || !toRecord('users', userId, userSnapshot)) return false;
    transaction.set(importRef, toDocument(userId, record));
    return true;
  });
}
