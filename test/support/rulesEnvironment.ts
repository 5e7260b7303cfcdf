import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';

// The SDK logs every refused request.
setLogLevel('silent');

export const RULES = readFileSync('firestore.rules', 'utf8');

export async function loadRules({ projectId }, rules = RULES) {
  await (await initializeTestEnvironment({ projectId, firestore: { rules } })).cleanup();
}

/** Returns a Firestore Lite client for `{ uid, provider }`, or a signed-out one for null. */
export function connectAs({ projectId }, login) {
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  const client = getFirestore(initializeApp({ projectId }, randomUUID()));
  const mockUserToken = login && {
    sub: login.uid,
    firebase: { sign_in_provider: login.provider ?? 'password' },
  };
  connectFirestoreEmulator(client, host, Number(port), { mockUserToken });
  return client;
}

/** Resolves to false if the rules refuse `request`. Any other error rejects. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
