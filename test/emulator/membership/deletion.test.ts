import { deleteAccount, forgetGuest, openAccount } from '@alcorte/domain/calls/membership';
import { CLOUD_COLLECTIONS } from '@alcorte/domain/collections';
import { NEW_USER } from '@alcorte/domain/entities/user';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { changesOf, sampleLedger } from '../../../dev/samples/ledger';
import { createMember, writeToCloud } from '../../../dev/samples/members';
import { withAllowance } from '../../../functions/src/membership/allowance';
import { tombstone } from '../../../functions/src/records';
import { SERVER_COLLECTIONS } from '../../../functions/src/serverCollections';
import { aGuest, listAllDocuments, openServer } from '../../support/server';

const STATEMENT = { kind: 'statements', digest: 'file' };

const server = openServer();
let member;
beforeEach(async () => {
  member = await createMemberWithDocuments();
});

async function createMemberWithDocuments() {
  const login = await createMember(server);
  const batch = server.db.batch();
  for (const collection of [...CLOUD_COLLECTIONS, ...SERVER_COLLECTIONS]) {
    if (collection === 'users') continue;
    batch.set(server.db.doc(`${collection}/${login.uid}_record`), tombstone(login.uid));
  }
  await batch.commit();
  return login;
}

/** Scans the whole database, so that a collection missing from the deletion list is detected. */
async function findDocumentPaths(uid) {
  const documents = await listAllDocuments(server.db);
  return documents
    .filter((document) => JSON.stringify([document.id, document.data()]).includes(uid))
    .map(({ ref }) => ref.path);
}

async function expectDeleted({ uid }) {
  expect(await findDocumentPaths(uid)).toEqual([]);
  await expect(server.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

const callDeleteAccount = (confirmation = 'DELETE') =>
  server.call(member, deleteAccount, { confirmation });
const callOpenAccount = () => server.call(member, openAccount, { profile: NEW_USER });

test('removes the login and the documents of every collection', async () => {
  await callDeleteAccount();
  await expectDeleted(member);
});

test('removes more transactions than one page holds', async () => {
  await writeToCloud(
    server.db,
    member.uid,
    changesOf(sampleLedger({ today: '2026-03-31', rows: 520 })),
  );
  await callDeleteAccount();
  await expectDeleted(member);
});

test('leaves other users untouched', async () => {
  const otherMember = await createMemberWithDocuments();
  const expectedPaths = await findDocumentPaths(otherMember.uid);
  await callDeleteAccount();
  expect(await findDocumentPaths(otherMember.uid)).toEqual(expectedPaths);
});

test('requires the confirmation word', async () => {
  await expect(callDeleteAccount('yes')).rejects.toMatchObject({ reason: 'invalid-input' });
});

test('succeeds when repeated after a lost response', async () => {
  await callDeleteAccount();
  await expect(callDeleteAccount()).resolves.toEqual({});
});

test('an unexpired ID token cannot reopen the account', async () => {
  await callDeleteAccount();
  await expect(callOpenAccount()).rejects.toMatchObject({ reason: 'account-deleted' });
  await expectDeleted(member);
});

test('a read that completes after the deletion writes no usage', async () => {
  await withAllowance(
    server,
    { uid: member.uid, tier: 'free', user: NEW_USER },
    STATEMENT,
    async () => {
      await callDeleteAccount();
      return { status: 'ready' };
    },
  );
  await expectDeleted(member);
});

describe('after a failure midway', () => {
  beforeEach(async () => {
    vi.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
    await expect(callDeleteAccount()).rejects.toMatchObject({ reason: 'unavailable' });
  });

  test('a second call completes the deletion', async () => {
    await callDeleteAccount();
    await expectDeleted(member);
  });

  test('the scheduled job completes the deletion', async () => {
    await server.functions.deletionJob.run({});
    await expectDeleted(member);
  });

  test('signing in completes the deletion instead of starting a new trial', async () => {
    await expect(callOpenAccount()).rejects.toMatchObject({ reason: 'account-deleted' });
    await expectDeleted(member);
  });
});

describe('forgetGuest', () => {
  test('removes the anonymous login and its usage', async () => {
    const guest = aGuest();
    await server.auth.createUser({ uid: guest.uid });
    await withAllowance(
      server,
      { uid: guest.uid, tier: 'guest', user: null },
      STATEMENT,
      async () => ({ status: 'ready' }),
    );
    await server.call(guest, forgetGuest);
    await expectDeleted(guest);
  });

  test('refuses a member', async () => {
    await expect(server.call(member, forgetGuest)).rejects.toMatchObject({ reason: 'not-allowed' });
  });

  test('refuses an anonymous token whose login has since been linked to an account', async () => {
    const staleCaller = { uid: member.uid, provider: 'anonymous' };
    await expect(server.call(staleCaller, forgetGuest)).rejects.toMatchObject({
      reason: 'not-allowed',
    });
  });
});
