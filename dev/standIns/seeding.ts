import type { Change } from '@alcorte/domain/changes';
import { signInWithEmailAndPassword } from 'firebase/auth';
import type { Firebase } from '../../src/api/firebase';
import { writeOwner } from '../../src/session/savedOwner';
import type { Database } from '../../src/storage/database';
import { GUEST, LocalStore } from '../../src/storage/localStore';
import { ensureReplica } from '../../src/storage/replica';
import { createFirestoreRemote } from '../../src/storage/sync/firestoreRemote';
import { pullAll } from '../../src/storage/sync/puller';

export async function seedGuest(database: Database, changes: Change[]): Promise<void> {
  await new LocalStore(database, GUEST).save(changes);
  await database.transaction((sql) => writeOwner(sql, GUEST));
}

/** Signs in to an open account and downloads it, without the screens or a function call. */
async function seedMember(database: Database, firebase: Firebase, email: string, password: string) {
  const { uid } = (await signInWithEmailAndPassword(firebase.auth, email, password)).user;
  await database.transaction((sql) => ensureReplica(sql, uid, false));
  await pullAll(new LocalStore(database, uid), createFirestoreRemote(firebase, uid));
  await database.transaction((sql) => writeOwner(sql, uid));
}

/**
 * Gives browser tests functions that fill the local store. On a page opened at `/seed`, it resolves
 * only after `launchApp(path)`, so a test seeds and launches the app in one page load.
 */
export async function exposeSeeding(database: Database, firebase: Firebase): Promise<void> {
  Object.assign(globalThis, {
    seedGuest: (json: string) => seedGuest(database, JSON.parse(json) as Change[]),
    seedMember: (email: string, password: string) =>
      seedMember(database, firebase, email, password),
    countUnsentEdits: async () =>
      (await database.transaction((sql) => sql.query('SELECT 1 FROM outbox'))).length,
  });
  if (location.pathname !== '/seed') return;
  const path = await new Promise<string>((launchApp) => Object.assign(globalThis, { launchApp }));
  history.replaceState(null, '', path);
}
