import { patch, put } from '@alcorte/domain/changes';
import { NEW_USER } from '@alcorte/domain/entities/user';
import { expect, test, vi } from 'vitest';
import { anAccount } from '../../dev/samples/records';
import { memoryDatabase } from '../../test/support/memoryDatabase';
import { GUEST, LocalStore } from '../storage/localStore';
import { ownedMedia, purgeErasedMedia } from '../storage/media';
import { readSmallRecords } from '../storage/records';
import { ReplicaStore } from '../storage/sync/replicaStore';
import { readSyncProgress } from '../storage/syncProgress';
import { activateMember, hasGuestData } from './activateMember';
import { endSession } from './endSession';
import { readOwner } from './savedOwner';

const PHOTO = new Uint8Array([1]);
const PHOTO_PATH = 'photo.jpg';

/** A device whose guest has one bank account, one flag and one photo. */
async function createGuestDevice() {
  const database = await memoryDatabase();
  const storedFiles = new Map();
  const media = {
    put: async (_kind, bytes) => storedFiles.set(PHOTO_PATH, bytes) && PHOTO_PATH,
    get: async (path) => storedFiles.get(path),
    remove: vi.fn(async (path) => storedFiles.delete(path)),
  };
  const services = {
    database,
    media,
    firebase: { auth: {} },
    files: { clearCache: vi.fn() },
    notifier: { schedule: vi.fn(), dismissAll: vi.fn() },
  };
  await new LocalStore(database, GUEST).save([
    put('accounts', anAccount()),
    put('flags', { id: 'seen' }),
  ]);
  await ownedMedia(database, media, GUEST).put('receipt', PHOTO);
  return {
    ...services,
    storedFiles,
    signIn: (uid, migrateGuest = true) =>
      activateMember(database, null, { uid, user: NEW_USER, created: true }, { migrateGuest }),
    signOut: (uid) => endSession(services, uid, { erase: false, onClosed: () => {} }),
    erase: (uid) => endSession(services, uid, { erase: true, onClosed: () => {} }),
    acknowledgeAll: () => database.transaction((sql) => sql.query('DELETE FROM outbox')),
    readRecords: (owner) => database.transaction((sql) => readSmallRecords(sql, owner)),
    readProgress: (owner) => database.transaction((sql) => readSyncProgress(sql, owner)),
    readPhoto: (owner) => ownedMedia(database, media, owner).get(PHOTO_PATH),
  };
}

test('the guest’s records and files move into the account', async () => {
  const device = await createGuestDevice();
  await device.signIn('ana');
  expect(await device.readRecords('ana')).toMatchObject({
    accounts: [anAccount()],
    flags: [{ id: 'seen' }],
  });
  expect(await device.readPhoto('ana')).toEqual(PHOTO);
  expect(await device.database.transaction(hasGuestData)).toBe(false);
});

test('a declined merge leaves the guest’s data with the guest', async () => {
  const device = await createGuestDevice();
  await device.signIn('ana', false);
  expect((await device.readRecords('ana')).accounts).toEqual([]);
  expect((await device.readRecords(GUEST)).accounts).toEqual([anAccount()]);
});

test('a file is hidden from the next user and returns with its owner', async () => {
  const device = await createGuestDevice();
  await device.signIn('ana');
  await device.acknowledgeAll();
  await device.signOut('ana');
  await device.signIn('beto');
  expect(await device.readPhoto('beto')).toBeNull();
  expect(await device.readPhoto(GUEST)).toBeNull();
  expect(await device.readPhoto('ana')).toEqual(PHOTO);
});

test('sign-out evicts synced records and keeps device-only ones', async () => {
  const device = await createGuestDevice();
  await device.signIn('ana');
  await device.acknowledgeAll();
  await device.signOut('ana');
  expect(await device.readRecords('ana')).toMatchObject({ accounts: [], flags: [{ id: 'seen' }] });
});

test('sign-out cancels reminders and deletes exported files', async () => {
  const device = await createGuestDevice();
  await device.signIn('ana');
  await device.signOut('ana');
  expect(device.notifier.schedule).toHaveBeenCalledWith([]);
  expect(device.notifier.dismissAll).toHaveBeenCalled();
  expect(device.files.clearCache).toHaveBeenCalled();
});

test('unsent edits survive sign-out and the next sign-in', async () => {
  const device = await createGuestDevice();
  await device.signIn('ana');
  await new LocalStore(device.database, 'ana').save([
    patch('users', 'me', { displayName: 'Anita' }),
  ]);
  await device.signOut('ana');
  await device.signIn('ana');
  expect((await device.readRecords('ana')).users[0].displayName).toBe('Anita');
  expect((await device.readProgress('ana')).pendingCount).toBe(2);
});

test('a page that arrives after sign-out is not stored', async () => {
  const device = await createGuestDevice();
  await device.signIn('ana', false);
  const store = new ReplicaStore(new LocalStore(device.database, 'ana'));
  await device.signOut('ana');
  await expect(store.write(async () => [])).rejects.toThrow('closed or deleted');
});

test('erasing deletes records, unsent edits and files', async () => {
  const device = await createGuestDevice();
  await device.signIn('ana');
  await device.erase('ana');
  expect(Object.values(await device.readRecords('ana')).flat()).toEqual([]);
  expect((await device.readProgress('ana')).pendingCount).toBe(0);
  expect(device.storedFiles.size).toBe(0);
});

test('a file that could not be erased is deleted by the next purge', async () => {
  const device = await createGuestDevice();
  await device.signIn('ana');
  device.media.remove.mockRejectedValueOnce(new Error('Busy.'));
  await device.erase('ana');
  await purgeErasedMedia(device.database, device.media);
  expect(device.storedFiles.size).toBe(0);
});

test('a late erasure of one account does not end the next user’s session', async () => {
  const device = await createGuestDevice();
  await device.signIn('beto');
  await device.erase('ana');
  expect(await device.database.transaction(readOwner)).toBe('beto');
});
