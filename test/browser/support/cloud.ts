import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../../../dev/ports';

const app = initializeApp({ projectId: PROJECT_ID }, 'browser-tests');

/** The emulators that the app under test talks to, with the server's rights. */
export const cloud = { db: getFirestore(app), auth: getAuth(app) };
