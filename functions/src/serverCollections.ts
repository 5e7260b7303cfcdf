import type { Firestore } from 'firebase-admin/firestore';

/**
 * Collections that no phone reads or writes. Each document names its owner in `userId`, and goes
 * when that account is deleted.
 */
export const SERVER_COLLECTIONS = [
  'adviceSchedules',
  'allowances',
  'insightRuns',
  'ledgerSummaries',
  'pushTokens',
  'rateLimits',
] as const;
type ServerCollection = (typeof SERVER_COLLECTIONS)[number];

export const serverCollection = (db: Firestore, name: ServerCollection) => db.collection(name);
