import { openAccount } from '@alcorte/domain/calls/membership';
import { checkAccount } from '@alcorte/domain/calls/signIn';
import { put } from '@alcorte/domain/changes';
import { NEW_USER } from '@alcorte/domain/entities/user';
import { expect, test, vi } from 'vitest';
import { changesOf, sampleLedger } from '../../dev/samples/ledger';
import { createMember } from '../../dev/samples/members';
import { seedGuest } from '../../dev/standIns/seeding';
import { readRecords } from '../../functions/src/records';
import { activateMember } from '../../src/session/activateMember';
import { readOwner } from '../../src/session/savedOwner';
import { GUEST } from '../../src/storage/localStore';
import { createDevice, sortById } from '../support/device';
import { openServer } from '../support/server';

const server = openServer();
const LEDGER = sampleLedger({ today: '2026-03-20', rows: 40, months: 2 });

async function signInAsGuestWithData(login) {
  const device = await createDevice(server, login, { signedIn: false });
  await seedGuest(device.database, changesOf(LEDGER));
  const account = {
    uid: login.uid,
    ...(await server.call(login, openAccount, { profile: NEW_USER })),
  };
  const runMigration = () =>
    activateMember(device.database, device.remote, account, { migrateGuest: true });
  const readServerRows = async () =>
    sortById(await readRecords(server.db, 'transactions', login.uid));
  return { device, migrate: runMigration, readServerRows };
}

test('a first sign-up sends the guest’s data in one commit', async () => {
  const {
    device,
    migrate: runMigration,
    readServerRows,
  } = await signInAsGuestWithData(await server.auth.createUser({}));
  const commit = vi.spyOn(device.remote, 'commit');
  await runMigration();
  await device.syncOnce();
  expect(commit).toHaveBeenCalledTimes(1);
  expect(await readServerRows()).toEqual(sortById(LEDGER.transactions));
});

test('a migration that is killed and repeated loses and doubles nothing', async () => {
  const {
    device,
    migrate: runMigration,
    readServerRows,
  } = await signInAsGuestWithData(await server.auth.createUser({}));
  const { commit } = device.remote;
  vi.spyOn(device.remote, 'commit').mockImplementationOnce((request) => {
    device.stop();
    return commit(request);
  });
  await runMigration();
  device.start();
  await device.waitForState('stopped');
  await runMigration();
  await device.syncOnce();
  expect(await readServerRows()).toEqual(sortById(LEDGER.transactions));
  expect(await device.readRecords('transactions')).toEqual(sortById(LEDGER.transactions));
});

test('a merge reuses the bank accounts that the member already has', async () => {
  const savedAccounts = LEDGER.accounts.map((account) => ({
    ...account,
    id: `saved-${account.id}`,
  }));
  const login = await createMember(
    server,
    {},
    savedAccounts.map((account) => put('accounts', account)),
  );
  const { device, migrate: runMigration } = await signInAsGuestWithData(login);
  await runMigration();
  await device.syncOnce();
  expect(await readRecords(server.db, 'accounts', login.uid)).toEqual(sortById(savedAccounts));
});

test('a merge that loses its connection leaves the guest as it was', async () => {
  const { device, migrate: runMigration } = await signInAsGuestWithData(await createMember(server));
  vi.spyOn(device.remote, 'readPage').mockRejectedValue(new Error('Offline.'));
  await expect(runMigration()).rejects.toThrow('Offline.');
  expect(await device.database.transaction(readOwner)).toBe(GUEST);
  expect(await device.readRecords('transactions', GUEST)).toEqual(sortById(LEDGER.transactions));
});

test('a signed-out device can ask whether its account still exists', async () => {
  const { uid } = await createMember(server);
  expect(await server.call(null, checkAccount, { uid })).toEqual({ exists: true });
  expect(await server.call(null, checkAccount, { uid: 'deleted' })).toEqual({ exists: false });
});
