import { randomUUID } from 'node:crypto';
import { put, type Change } from '@alcorte/domain/changes';
import { NEW_USER, type User } from '@alcorte/domain/entities/user';
import { chunk } from '@alcorte/domain/lists';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { Dependencies } from '../../functions/src/dependencies';
import { envelope, recordRef, tombstone } from '../../functions/src/records';

export const TEST_PASSWORD = 'alcorte-demo';

export interface Login {
  uid: string;
  email: string;
  password: string;
}

/** Commits `changes` to the emulator as another device would. `updatedAt` backdates the records. */
export async function writeToCloud(
  db: Firestore,
  uid: string,
  changes: Change[],
  updatedAt: Date | FieldValue = FieldValue.serverTimestamp(),
): Promise<void> {
  const replicaRef = db.doc(`users/${uid}/replicas/${'0'.repeat(32)}`);
  for (const batchChanges of chunk(changes, 500)) {
    const batch = db.batch();
    for (const change of batchChanges) {
      const ref = recordRef(db, change.collection, uid, change.id);
      if (change.op === 'remove') batch.set(ref, tombstone(uid));
      else
        batch.set(
          ref,
          { ...change.fields, ...envelope(uid), updatedAt },
          { merge: change.op === 'patch' },
        );
    }
    batch.set(replicaRef, { batchId: randomUUID().replaceAll('-', '') });
    await batch.commit();
  }
}

/** Makes a login in the emulators with its account already open. */
export async function createMember(
  { db, auth }: Pick<Dependencies, 'db' | 'auth'>,
  user: Partial<User> = {},
  changes: Change[] = [],
): Promise<Login> {
  const email = user.email ?? `${randomUUID().slice(0, 8)}@alcorte.example`;
  const { uid } = await auth.createUser({ email, password: TEST_PASSWORD, emailVerified: true });
  const record: User = {
    ...NEW_USER,
    displayName: 'Ana',
    authProvider: 'email',
    createdAt: Date.now(),
    ...user,
    email,
  };
  await writeToCloud(db, uid, [put('users', record), ...changes]);
  return { uid, email, password: TEST_PASSWORD };
}
