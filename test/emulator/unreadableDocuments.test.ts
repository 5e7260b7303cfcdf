import { deleteAccount, openAccount } from '@alcorte/domain/calls/membership';
import { patch, put } from '@alcorte/domain/changes';
import { COLLECTIONS } from '@alcorte/domain/collections';
import { transactionSchema } from '@alcorte/domain/entities/transaction';
import { NEW_USER } from '@alcorte/domain/entities/user';
import { describe, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { createSampleFamily } from '../../dev/samples/family';
import { createMember } from '../../dev/samples/members';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { readRecords, recordRef, toDocument } from '../../functions/src/records';
import { createDevice } from '../support/device';
import { openServer } from '../support/server';

const server = openServer();
const ACCOUNT = anAccount();

describe.each([
  ['an invalid list element', { last4s: [1234] }],
  ['a later format version', { version: 99 }],
])('beside a document with %s', (_title, fields) => {
  async function createLogin() {
    const login = await createMember(server, {}, [put('accounts', ACCOUNT)]);
    await recordRef(server.db, 'accounts', login.uid, 'unreadable').set({
      ...toDocument(login.uid, ACCOUNT),
      ...fields,
    });
    return login;
  }

  test('the server reads the other records', async () => {
    const { uid } = await createLogin();
    expect(await readRecords(server.db, 'accounts', uid)).toEqual([ACCOUNT]);
  });

  test('a device pulls and pushes the other records', async () => {
    const login = await createLogin();
    const device = await createDevice(server, login);
    await device.syncOnce();
    await device.local.save([patch('accounts', ACCOUNT.id, { name: 'Ahorro' })]);
    await device.syncOnce();
    expect(await readRecords(server.db, 'accounts', login.uid)).toMatchObject([{ name: 'Ahorro' }]);
  });

  test('a device reports that its copy is incomplete', async () => {
    const device = await createDevice(server, await createLogin());
    await device.syncOnce();
    expect((await device.readProgress()).hasUnreadable).toBe(true);
  });
});

test('an app update downloads the records that the earlier version skipped', async () => {
  const row = aTransaction({ date: '2026-03-10', amount: '-80.00', source: 'voice' });
  const device = await createDevice(
    server,
    await createMember(server, {}, [put('transactions', row)]),
  );
  await device.syncOnce();

  COLLECTIONS.transactions.schema = transactionSchema.extend({ source: z.string() });
  onTestFinished(() => void (COLLECTIONS.transactions.schema = transactionSchema));
  device.appVersion = '2.0.0';
  await device.syncOnce();
  expect(await device.readRecords('transactions')).toEqual([row]);
  expect((await device.readProgress()).hasUnreadable).toBe(false);
});

describe('an invalid list element in a profile', () => {
  const corruptProfile = ({ uid }) => server.db.doc(`users/${uid}`).update({ mutedAdvice: [1] });

  test('leaves the account and its other preferences usable', async () => {
    const login = await createMember(server, { notifyAdvice: false });
    await corruptProfile(login);
    expect(await server.call(login, openAccount, { profile: NEW_USER })).toMatchObject({
      created: false,
      user: { notifyAdvice: false, mutedAdvice: [], trialEndsAt: null },
    });
  });

  test('does not stop another member of the family from deleting their account', async () => {
    const { owner, members } = await createSampleFamily(server, {}, [{}]);
    await corruptProfile(members[0]);
    await expect(server.call(owner, deleteAccount, { confirmation: 'DELETE' })).resolves.toEqual(
      {},
    );
  });
});
