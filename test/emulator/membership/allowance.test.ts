import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@alcorte/domain/day';
import { NEW_USER } from '@alcorte/domain/entities/user';
import { ALLOWANCES, READS_PER_CHARGE } from '@alcorte/domain/plans';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createMember } from '../../../dev/samples/members';
import indexes from '../../../firestore.indexes.json';
import {
  ALL_GUESTS,
  FAILED_READS,
  GUEST_READS,
  RESERVATION_MS,
  withAllowance,
} from '../../../functions/src/membership/allowance';
import { openServer } from '../../support/server';

const READY = { status: 'ready' };
const failRead = async () => ({ status: 'failed' });

const server = openServer();
beforeEach(() => {
  server.clock.now = Date.parse('2026-03-10T12:00:00-06:00');
});

const readFile = (caller, digest, reader = async () => READY, kind = 'statements') =>
  withAllowance(server, caller, { kind, digest }, reader);

const createGuestCaller = () => ({ uid: randomUUID(), tier: 'guest', user: null });

const getRateLimitRef = (limit, userId) => server.db.doc(`rateLimits/${userId}_${limit.name}`);

const exhaustRateLimit = (limit, userId) =>
  getRateLimitRef(limit, userId).update({ count: limit.tries });

const setReadCounts = ({ uid }, readsByDigest) =>
  server.db.doc(`allowances/${uid}_statements`).update({ readsByDigest });

describe('a guest', () => {
  const ALLOWANCE_USED = { reason: 'guest-allowance-used' };
  let guest;
  beforeEach(() => {
    guest = createGuestCaller();
  });

  test('is refused a second statement before the reader runs', async () => {
    const reader = vi.fn();
    await readFile(guest, 'first');
    await expect(readFile(guest, 'second', reader)).rejects.toMatchObject(ALLOWANCE_USED);
    expect(reader).not.toHaveBeenCalled();
  });

  test('can read the same file again', async () => {
    await readFile(guest, 'first');
    await expect(readFile(guest, 'first')).resolves.toEqual(READY);
  });

  test('cannot read the same file without limit', async () => {
    await readFile(guest, 'first');
    await setReadCounts(guest, { first: READS_PER_CHARGE });
    await expect(readFile(guest, 'first')).rejects.toMatchObject(ALLOWANCE_USED);
  });

  test('is not charged for a failed read', async () => {
    await readFile(guest, 'first', failRead);
    await expect(readFile(guest, 'second')).resolves.toEqual(READY);
  });

  test('is not charged when the reader throws', async () => {
    await expect(
      readFile(guest, 'first', () => Promise.reject(new Error('crash'))),
    ).rejects.toThrow('crash');
    await expect(readFile(guest, 'second')).resolves.toEqual(READY);
  });

  test('is not charged when the function is killed during the read', async () => {
    const hangingReader = vi.fn(() => new Promise(() => {}));
    void readFile(guest, 'first', hangingReader);
    await vi.waitFor(() => expect(hangingReader).toHaveBeenCalled(), { timeout: 60_000 });
    server.clock.now += RESERVATION_MS;
    await expect(readFile(guest, 'second')).resolves.toEqual(READY);
  });

  test('has a separate allowance for receipts', async () => {
    await readFile(guest, 'statement');
    await expect(readFile(guest, 'receipt', undefined, 'receipts')).resolves.toEqual(READY);
  });

  test('gets no monthly renewal', async () => {
    await readFile(guest, 'first');
    server.clock.now += 60 * DAY_MS;
    await expect(readFile(guest, 'second')).rejects.toMatchObject(ALLOWANCE_USED);
  });

  test('has usage that expires, since an offline erase or an uninstall cannot delete it', async () => {
    await readFile(guest, 'first');
    const usage = await server.db.doc(`allowances/${guest.uid}_statements`).get();
    expect(usage.get('expiresAt').toMillis()).toBe(server.clock.now + 90 * DAY_MS);
    expect(indexes.fieldOverrides).toContainEqual(
      expect.objectContaining({ collectionGroup: 'allowances', fieldPath: 'expiresAt', ttl: true }),
    );
  });

  test('is throttled after too many failed reads', async () => {
    await readFile(guest, 'first', failRead);
    await exhaustRateLimit(FAILED_READS, guest.uid);
    await expect(readFile(guest, 'second')).rejects.toMatchObject({ reason: 'too-many-tries' });
  });
});

describe('the daily cap on all guests', () => {
  beforeEach(async () => {
    await readFile(createGuestCaller(), 'file');
    await exhaustRateLimit(GUEST_READS, ALL_GUESTS);
    return () => getRateLimitRef(GUEST_READS, ALL_GUESTS).delete();
  });

  test('refuses a new install', async () => {
    await expect(readFile(createGuestCaller(), 'file')).rejects.toMatchObject({
      reason: 'guests-paused',
    });
  });

  test('resets after a day', async () => {
    server.clock.now += DAY_MS;
    await expect(readFile(createGuestCaller(), 'file')).resolves.toEqual(READY);
  });

  test('does not apply to members', async () => {
    const { uid } = await createMember(server);
    await expect(readFile({ uid, tier: 'free', user: NEW_USER }, 'file')).resolves.toEqual(READY);
  });
});

describe('a Free member', () => {
  let member;
  beforeEach(async () => {
    member = { uid: (await createMember(server)).uid, tier: 'free', user: NEW_USER };
    await readFile(member, 'first');
  });

  function exhaustAllowance() {
    const entries = Array.from({ length: ALLOWANCES.free.statements }, (_, index) => [index, 1]);
    return setReadCounts(member, Object.fromEntries(entries));
  }

  test('sees their usage in the user record', async () => {
    const userDocument = await server.db.doc(`users/${member.uid}`).get();
    expect(userDocument.get('usage')).toEqual({ month: '2026-03', statements: 1, receipts: 0 });
  });

  test('is still refused on the last evening of the month in Mexico City', async () => {
    await exhaustAllowance();
    server.clock.now = Date.parse('2026-03-31T19:30:00-06:00');
    await expect(readFile(member, 'next')).rejects.toMatchObject({ reason: 'allowance-used' });
  });

  test('can read again on the first of the month', async () => {
    await exhaustAllowance();
    server.clock.now = Date.parse('2026-04-01T00:00:00-06:00');
    await expect(readFile(member, 'next')).resolves.toEqual(READY);
  });

  test('cannot renew early by changing time zone', async () => {
    await exhaustAllowance();
    server.clock.now = Date.parse('2026-03-31T19:30:00-06:00');
    const memberInTokyo = { ...member, user: { ...NEW_USER, timeZone: 'Asia/Tokyo' } };
    await expect(readFile(memberInTokyo, 'next')).rejects.toMatchObject({
      reason: 'allowance-used',
    });
  });

  test('can read again after upgrading to Plus', async () => {
    await exhaustAllowance();
    await expect(readFile({ ...member, tier: 'plus' }, 'next')).resolves.toEqual(READY);
  });
});
