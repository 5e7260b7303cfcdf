import { AsyncStorage } from 'expo-sqlite/kv-store';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import {
  getFirestore as getFirestoreLite,
  setLogLevel as setLiteLogLevel,
  type Firestore as FirestoreLite,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface Firebase {
  auth: Auth;
  /** For snapshot listeners. */
  firestore: Firestore;
  /** For reads and commits. It has no cache or write queue, so offline requests reject. */
  firestoreLite: FirestoreLite;
  functions: Functions;
}

export const phonePersistence = (): Persistence => getReactNativePersistence(AsyncStorage);

/** Opens no connection by itself. */
export function connectFirebase(options: FirebaseOptions, persistence: Persistence): Firebase {
  // By default the Lite client logs the body of a failed request, which holds financial content.
  setLiteLogLevel('error');
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
  };
}
