import type { PushTarget } from '@alcorte/domain/calls/advice';
import { Refusal } from '@alcorte/domain/calls/refusal';
import { DOCUMENT_VERSION } from '@alcorte/domain/collections';
import { DAY_MS, type Instant } from '@alcorte/domain/day';
import { USER_ID } from '@alcorte/domain/entities/user';
import { GrpcStatus, type QueryDocumentSnapshot, type WriteResult } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { savePushToken } from '../push/pushTokens';
import { HOUR_MS } from '../rateLimit';
import { recordRef } from '../records';
import { serverCollection } from '../serverCollections';
import type { NextVisit } from './adviseUser';

/** A plan can be renewed while the app is closed, so a paused user is still visited. */
const PAUSE_MS = 7 * DAY_MS;

/** One for each user with a registered device. Its id is the user's. */
interface Schedule {
  dueAt: Instant;
  /** The user had no Pro plan, or had advice turned off, at the last visit. */
  paused: boolean;
  /** Visits that were started and not finished since the last successful one. */
  unfinishedCount: number;
}

/** Saves the device's token, and makes the user due unless their schedule is already active. */
export function enrollDevice(
  dependencies: Dependencies,
  userId: string,
  target: PushTarget,
): Promise<void> {
  const { db, now } = dependencies;
  const scheduleRef = serverCollection(db, 'adviceSchedules').doc(userId);
  return db.runTransaction(async (transaction) => {
    const [user, snapshot] = await transaction.getAll(
      recordRef(db, 'users', userId, USER_ID),
      scheduleRef,
    );
    if (!user?.exists) throw new Refusal('needs-account');
    await savePushToken(dependencies, transaction, userId, target);
    const storedSchedule = snapshot?.data() as Schedule | undefined;
    const schedule: Schedule =
      storedSchedule && !storedSchedule.paused
        ? storedSchedule
        : { dueAt: now(), paused: false, unfinishedCount: 0 };
    // `enrolledAt` changes the document, so a visit in progress can't delete or pause it.
    transaction.set(scheduleRef, {
      ...schedule,
      userId,
      version: DOCUMENT_VERSION,
      enrolledAt: now(),
    });
  });
}

export const queryDueSchedules = ({ db, now }: Dependencies) =>
  serverCollection(db, 'adviceSchedules').where('dueAt', '<=', now()).orderBy('dueAt');

/** Returns null if the write's `lastUpdateTime` precondition failed. */
async function writeIfUnchanged(write: Promise<WriteResult>): Promise<WriteResult | null> {
  try {
    return await write;
  } catch (error) {
    const { code } = error as { code?: GrpcStatus };
    if (code === GrpcStatus.FAILED_PRECONDITION || code === GrpcStatus.NOT_FOUND) return null;
    throw error;
  }
}

/**
 * Leases the schedule, runs `visit` and stores its result. It does nothing if another run holds the
 * lease. If `visit` throws or the process dies, the lease's expiry retries it, with backoff.
 */
export async function runScheduledVisit(
  { now }: Dependencies,
  snapshot: QueryDocumentSnapshot,
  visit: (userId: string) => Promise<NextVisit>,
): Promise<void> {
  const { ref, updateTime } = snapshot;
  const { unfinishedCount } = snapshot.data() as Schedule;
  const leaseMs = Math.min(HOUR_MS * 2 ** unfinishedCount, DAY_MS);
  const leaseFields = { dueAt: now() + leaseMs, unfinishedCount: unfinishedCount + 1 };
  const lease = await writeIfUnchanged(ref.update(leaseFields, { lastUpdateTime: updateTime }));
  if (!lease) return;

  const nextVisit = await visit(snapshot.id);
  const precondition = { lastUpdateTime: lease.writeTime };
  if (nextVisit === 'no-device') {
    await writeIfUnchanged(ref.delete(precondition));
    return;
  }
  const paused = nextVisit === 'ineligible';
  const dueAt = paused ? now() + PAUSE_MS : nextVisit;
  await writeIfUnchanged(ref.update({ dueAt, paused, unfinishedCount: 0 }, precondition));
}
