import { deleteAccount } from '@alcorte/domain/calls/membership';
import { patch, put } from '@alcorte/domain/changes';
import { expect, test } from 'vitest';
import { createMember } from '../../dev/samples/members';
import { aTransaction } from '../../dev/samples/records';
import { readRecords } from '../../functions/src/records';
import { createDevice } from '../support/device';
import { loadRules, RULES } from '../support/rulesEnvironment';
import { openServer } from '../support/server';

const server = openServer();
const ROWS = ['a', 'b', 'c'].map((id) =>
  aTransaction({ id, date: '2026-03-10', amount: '-80.00' }),
);
const getNotes = (rows) => rows.map(({ note }) => note);

async function createSyncedDevice() {
  const login = await createMember(
    server,
    {},
    ROWS.map((row) => put('transactions', row)),
  );
  const device = await createDevice(server, login);
  await device.syncOnce();
  return { login, device };
}

/** Saves three notes, of which the server refuses the second. */
async function createDeviceWithRefusal() {
  await loadRules(server, RULES.replace('data.note is string', "data.note != 'refused'"));
  const { login, device } = await createSyncedDevice();
  await device.local.save([patch('transactions', 'a', { note: 'first' })]);
  await device.local.save([patch('transactions', 'b', { note: 'refused' })]);
  await device.local.save([patch('transactions', 'c', { note: 'third' })]);
  await device.syncOnce();
  const readServerNotes = async () =>
    getNotes(await readRecords(server.db, 'transactions', login.uid));
  return { device, readServerNotes };
}

test('a refused edit does not block the others', async () => {
  const { readServerNotes } = await createDeviceWithRefusal();
  expect(await readServerNotes()).toEqual(['first', '', 'third']);
});

test('a refused edit stays on the device and is counted', async () => {
  const { device } = await createDeviceWithRefusal();
  expect(getNotes(await device.readRecords('transactions'))).toEqual(['first', 'refused', 'third']);
  expect(await device.readProgress()).toMatchObject({ pendingCount: 0, refusedCount: 1 });
});

test('a refused edit can be retried', async () => {
  const { device, readServerNotes } = await createDeviceWithRefusal();
  await loadRules(server);
  await device.local.retryRefused();
  await device.syncOnce();
  expect(await readServerNotes()).toEqual(['first', 'refused', 'third']);
});

test('discarding a refused edit restores the server’s copy', async () => {
  const { device } = await createDeviceWithRefusal();
  await device.local.discardRefused();
  await device.syncOnce();
  expect(getNotes(await device.readRecords('transactions'))).toEqual(['first', '', 'third']);
});

test('another device’s outbox brings nothing back after the account is deleted', async () => {
  const { login, device } = await createSyncedDevice();
  await device.local.save([put('transactions', { ...ROWS[0], id: 'new' })]);
  await server.call(login, deleteAccount, { confirmation: 'DELETE' });
  device.start();
  await device.waitForState('account-deleted');

  const rows = await server.db.collection('transactions').where('userId', '==', login.uid).get();
  expect(rows.size).toBe(0);
  expect(await server.db.doc(`users/${login.uid}`).listCollections()).toEqual([]);
});
