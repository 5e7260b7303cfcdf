import { Refusal, type RefusalReason } from '@alcorte/domain/calls/refusal';
import { DOCUMENT_VERSION } from '@alcorte/domain/collections';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from './dependencies';
import { serverCollection } from './serverCollections';

export const HOUR_MS = 3_600_000;

/** At most `tries` in a window that opens with the first of them. */
export interface RateLimit {
  name: string;
  tries: number;
  windowMs: number;
  /** `too-many-tries` unless given. */
  refusal?: RefusalReason;
}

type Store = Pick<Dependencies, 'db' | 'now'>;

interface Window {
  count: number;
  /** A Timestamp, so that Firestore's time-to-live policy removes old windows. */
  expiresAt: Timestamp;
}

/** For use inside a larger transaction, before its first write. */
export async function readTries(
  { db, now }: Store,
  transaction: Transaction,
  limit: RateLimit,
  userId: string,
) {
  const ref = serverCollection(db, 'rateLimits').doc(`${userId}_${limit.name}`);
  const saved = (await transaction.get(ref)).data() as Window | undefined;
  const { count, expiresAt } =
    saved && now() < saved.expiresAt.toMillis()
      ? saved
      : { count: 0, expiresAt: Timestamp.fromMillis(now() + limit.windowMs) };
  return {
    spend(): void {
      if (count >= limit.tries) throw new Refusal(limit.refusal ?? 'too-many-tries');
      transaction.set(ref, { userId, version: DOCUMENT_VERSION, count: count + 1, expiresAt });
    },
    refund(): void {
      if (count === 1) transaction.delete(ref);
      if (count > 1) transaction.update(ref, { count: count - 1 });
    },
  };
}

/** Refuses when none is left. Spend before the work, so that parallel calls can't overshoot. */
export function spendTry(store: Store, limit: RateLimit, userId: string): Promise<void> {
  return store.db.runTransaction(async (transaction) =>
    (await readTries(store, transaction, limit, userId)).spend(),
  );
}

/** Gives a try back after a success, for a limit on failures only. */
export function refundTry(store: Store, limit: RateLimit, userId: string): Promise<void> {
  return store.db.runTransaction(async (transaction) =>
    (await readTries(store, transaction, limit, userId)).refund(),
  );
}
