import { Refusal } from '@alcorte/domain/calls/refusal';
import { DOCUMENT_VERSION } from '@alcorte/domain/collections';
import { DAY_MS } from '@alcorte/domain/day';
import { USER_ID } from '@alcorte/domain/entities/user';
import { ALLOWANCES, USAGE_RETENTION_DAYS, usageIn, type Allowance } from '@alcorte/domain/plans';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { createHash, randomUUID } from 'node:crypto';
import type { Caller } from '../callable';
import type { Dependencies } from '../dependencies';
import { HOUR_MS, readTries, type RateLimit } from '../rateLimit';
import { envelope, recordRef, toRecord } from '../records';
import { serverCollection } from '../serverCollections';
import {
  addRead,
  charged,
  hasRoom,
  meterAt,
  meterSchema,
  NEW_METER,
  type Meter,
  type Reservation,
} from './meter';

/** Longer than any reader's time-out, so only a dead function's reservation expires. */
export const RESERVATION_MS = 10 * 60_000;

/** Removes the usage of a guest who can no longer call `forgetGuest`, as after an uninstall. */
const USAGE_TTL_MS = USAGE_RETENTION_DAYS * DAY_MS;

/** A failed reading is free for the user but not for the server. */
export const FAILED_READS: RateLimit = { name: 'failed-reads', tries: 40, windowMs: HOUR_MS };

/** Shared by all guests, since reinstalling makes a new guest. */
export const GUEST_READS: RateLimit = {
  name: 'reads',
  tries: 2000,
  windowMs: DAY_MS,
  refusal: 'guests-paused',
};
export const ALL_GUESTS = 'all-guests';

export interface Reading {
  kind: Allowance;
  /** Of the file's bytes: see `digestOf`. */
  digest: string;
}

export const digestOf = (bytes: Uint8Array): string =>
  createHash('sha256').update(bytes).digest('hex');

async function openMeter(
  { db, now }: Dependencies,
  transaction: Transaction,
  { uid, user }: Caller,
  kind: Allowance,
) {
  const ref = serverCollection(db, 'allowances').doc(`${uid}_${kind}`);
  const storedMeter = (await transaction.get(ref)).data();
  const expiresAt = Timestamp.fromMillis(now() + USAGE_TTL_MS);
  return {
    exists: storedMeter !== undefined,
    meter: meterAt(meterSchema.parse(storedMeter ?? NEW_METER), now(), user?.timeZone ?? null),
    save: (meter: Meter) =>
      transaction.set(ref, { ...meter, userId: uid, version: DOCUMENT_VERSION, expiresAt }),
  };
}

function reserve(
  dependencies: Dependencies,
  caller: Caller,
  kind: Allowance,
  reservation: Reservation,
): Promise<void> {
  const isGuest = caller.tier === 'guest';
  return dependencies.db.runTransaction(async (transaction) => {
    const { meter, save } = await openMeter(dependencies, transaction, caller, kind);
    if (!hasRoom(meter, reservation, ALLOWANCES[caller.tier][kind])) {
      throw new Refusal(isGuest ? 'guest-allowance-used' : 'allowance-used');
    }
    const [failures, guestReads] = await Promise.all([
      readTries(dependencies, transaction, FAILED_READS, caller.uid),
      isGuest ? readTries(dependencies, transaction, GUEST_READS, ALL_GUESTS) : null,
    ]);
    // It counts as failed until it succeeds, so a file that kills the function counts too.
    failures.spend();
    guestReads?.spend();
    save({ ...meter, reservations: [...meter.reservations, reservation] });
  });
}

function settle(
  dependencies: Dependencies,
  caller: Caller,
  kind: Allowance,
  reservation: Reservation,
  succeeded: boolean,
): Promise<void> {
  const { uid } = caller;
  const userRef = recordRef(dependencies.db, 'users', uid, USER_ID);
  return dependencies.db.runTransaction(async (transaction) => {
    const { exists, meter, save } = await openMeter(dependencies, transaction, caller, kind);
    // The account was deleted during the reading.
    if (!exists) return;
    const reservations = meter.reservations.filter(({ id }) => id !== reservation.id);
    const released = { ...meter, reservations };
    if (!succeeded) return void save(released);

    const [failures, userDocument] = await Promise.all([
      readTries(dependencies, transaction, FAILED_READS, uid),
      transaction.get(userRef),
    ]);
    const read = addRead(released, reservation);
    failures.refund();
    save(read);
    const user = toRecord('users', uid, userDocument);
    if (user && read.period) {
      const usage = { ...usageIn(user, read.period.month), [kind]: charged(read) };
      transaction.update(userRef, { usage, ...envelope(uid) });
    }
  });
}

/** Runs a reading if the caller's allowance has room for it, and charges only if it ends ready. */
export async function withAllowance<Result extends { status: string }>(
  dependencies: Dependencies,
  caller: Caller,
  { kind, digest }: Reading,
  work: () => Promise<Result>,
): Promise<Result> {
  const reservation = { id: randomUUID(), digest, endsAt: dependencies.now() + RESERVATION_MS };
  await reserve(dependencies, caller, kind, reservation);
  let succeeded = false;
  try {
    const result = await work();
    succeeded = result.status === 'ready';
    return result;
  } finally {
    await settle(dependencies, caller, kind, reservation, succeeded);
  }
}
