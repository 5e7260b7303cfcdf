import { randomUUID } from 'node:crypto';
import { Refusal } from '@alcorte/domain/calls/refusal';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/src/createFunctions';

/**
 * The real functions, run in this process on a project of their own in the emulators. The test
 * sets `clock.now` and reads `pushes`.
 */
export function openServer(overrides = {}) {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const clock = { now: Date.now() };
  const pushes = [];
  const dependencies = {
    db: getFirestore(app),
    auth: getAuth(app),
    now: () => clock.now,
    push: {
      async send(target, message) {
        pushes.push({ ...target, ...message });
        return 'sent' as const;
      },
    },
    languageModel: null,
    ...overrides,
  };
  const functions = createFunctions(dependencies);

  /** Calls as `{ uid }`, as `aGuest()`, or signed out with null. Rejects with the Refusal. */
  async function call(who, contract, data = {}) {
    const auth = who && {
      uid: who.uid,
      token: {
        email: who.email,
        auth_time: Math.floor(clock.now / 1000),
        firebase: { sign_in_provider: who.provider ?? 'password' },
      },
    };
    try {
      const rawRequest = { ip: who?.ip ?? '127.0.0.1', headers: {} };
      return contract.output.parse(await functions[contract.name].run({ data, auth, rawRequest }));
    } catch (error) {
      throw error.details?.reason ? new Refusal(error.details.reason) : error;
    }
  }

  return { ...dependencies, projectId, clock, pushes, functions, call };
}

/** Returns every document of every top-level collection in `db`. */
export async function listAllDocuments(db) {
  const collections = await db.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs);
}

export const aGuest = () => ({ uid: randomUUID(), provider: 'anonymous' });
