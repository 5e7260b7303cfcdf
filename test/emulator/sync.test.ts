import { patch, put, remove } from '@alcorte/domain/changes';
import { newImport } from '@alcorte/domain/entities/statementImport';
import { Timestamp } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { createMember, writeToCloud } from '../../dev/samples/members';
import { aTransaction } from '../../dev/samples/records';
import { readRecords, recordRef, toDocument } from '../../functions/src/records';
import { COMMIT_WINDOW_MS } from '../../src/storage/sync/cursors';
import { advanceClock, createDevice, POLL_OPTIONS } from '../support/device';
import { buildSampleFields } from '../support/sampleFields';
import { openServer } from '../support/server';

const server = openServer();
const ROW = aTransaction({ id: 'a', date: '2026-03-10', amount: '-80.00' });
const OTHER_ROW = { ...ROW, id: 'b' };

/** Returns two offline devices that have both pulled ROW and OTHER_ROW. */
async function createSyncedDevices() {
  const login = await createMember(server, {}, [
    put('transactions', ROW),
    put('transactions', OTHER_ROW),
  ]);
  const [a, b] = await Promise.all([createDevice(server, login), createDevice(server, login)]);
  await Promise.all([a.syncOnce(), b.syncOnce()]);
  return { uid: login.uid, a, b };
}

test('edits to different fields of one row both survive', async () => {
  const { a, b } = await createSyncedDevices();
  await a.local.save([patch('transactions', ROW.id, { categoryId: 'restaurants' })]);
  await b.local.save([put('transactions', { ...ROW, note: 'Tacos' })]);
  for (const device of [b, a, b]) await device.syncOnce();

  const expected = [{ ...ROW, categoryId: 'restaurants', note: 'Tacos' }, OTHER_ROW];
  expect(await a.readRecords('transactions')).toEqual(expected);
  expect(await b.readRecords('transactions')).toEqual(expected);
});

test('a row deleted elsewhere stays deleted, and the rest of the batch syncs', async () => {
  const { a, b } = await createSyncedDevices();
  await a.local.save(
    [ROW, OTHER_ROW].map(({ id }) => patch('transactions', id, { note: 'Tacos' })),
  );
  await b.local.save([remove('transactions', ROW.id)]);
  for (const device of [b, a, b]) await device.syncOnce();

  expect(await a.readRecords('transactions')).toEqual([{ ...OTHER_ROW, note: 'Tacos' }]);
  expect(await b.readRecords('transactions')).toEqual([{ ...OTHER_ROW, note: 'Tacos' }]);
});

test('a deletion between the pull and the commit is not reported as a refusal', async () => {
  const { uid, a } = await createSyncedDevices();
  const { commit } = a.remote;
  vi.spyOn(a.remote, 'commit').mockImplementationOnce(async (request) => {
    await writeToCloud(server.db, uid, [remove('transactions', ROW.id)]);
    return commit(request);
  });
  await a.local.save(
    [ROW, OTHER_ROW].map(({ id }) => patch('transactions', id, { note: 'Tacos' })),
  );
  await a.syncOnce();

  expect(await readRecords(server.db, 'transactions', uid)).toEqual([
    { ...OTHER_ROW, note: 'Tacos' },
  ]);
  expect(await a.readProgress()).toMatchObject({ pendingCount: 0, refusedCount: 0 });
});

test('a tombstone holds no content', async () => {
  const { uid, a } = await createSyncedDevices();
  await a.local.save([remove('transactions', ROW.id)]);
  await a.syncOnce();
  const tombstone = await recordRef(server.db, 'transactions', uid, ROW.id).get();
  expect(Object.keys(tombstone.data()).sort()).toEqual([
    'deleted',
    'updatedAt',
    'userId',
    'version',
  ]);
});

test('a commit whose response was lost is not sent again', async () => {
  const { uid, a } = await createSyncedDevices();
  const { commit } = a.remote;
  vi.spyOn(a.remote, 'commit').mockImplementationOnce(async (request) => {
    await commit(request);
    await writeToCloud(server.db, uid, [patch('transactions', ROW.id, { note: 'Later' })]);
    throw new Error('Connection reset.');
  });
  await a.local.save([patch('transactions', ROW.id, { note: 'Earlier' })]);
  await a.syncOnce();
  expect((await readRecords(server.db, 'transactions', uid))[0].note).toBe('Later');
  expect((await a.readRecords('transactions'))[0].note).toBe('Later');
});

test('a record that was never pulled can be deleted', async () => {
  const { uid, a } = await createSyncedDevices();
  const record = newImport({ id: 'file', status: 'extracting', fileName: 'a.pdf', createdAt: 0 });
  await writeToCloud(server.db, uid, [put('imports', record)]);
  await a.local.save([remove('imports', record.id)]);
  await a.syncOnce();
  expect(await readRecords(server.db, 'imports', uid)).toEqual([]);
});

const BUDGET = { ...buildSampleFields('budgets'), id: '2026-03-groceries', familyId: null };

test('a deleted budget can be created again under its derived id', async () => {
  const { uid, a } = await createSyncedDevices();
  await writeToCloud(server.db, uid, [remove('budgets', BUDGET.id)]);
  await a.local.save([put('budgets', BUDGET)]);
  await a.syncOnce();
  expect(await readRecords(server.db, 'budgets', uid)).toMatchObject([
    { id: BUDGET.id, limit: BUDGET.limit },
  ]);
});

test('creating a record that already exists keeps the server’s fields', async () => {
  const { uid, a } = await createSyncedDevices();
  await writeToCloud(server.db, uid, [put('budgets', { ...BUDGET, familyId: 'family' })]);
  await a.local.save([put('budgets', { ...BUDGET, limit: '900.00' })]);
  await a.syncOnce();
  expect(await readRecords(server.db, 'budgets', uid)).toMatchObject([
    { limit: '900.00', familyId: 'family' },
  ]);
});

const buildRows = (count) =>
  Array.from({ length: count }, (_, index) => put('transactions', { ...ROW, id: `row-${index}` }));

test('a save of over 500 changes is one commit', async () => {
  const { a } = await createSyncedDevices();
  const commit = vi.spyOn(a.remote, 'commit');
  // Deletions, because the emulator is slow to evaluate the rules for a whole record.
  await a.local.save(buildRows(501).map(({ id }) => remove('transactions', id)));
  await a.syncOnce();
  expect(commit.mock.calls.map(([{ changes }]) => changes.length)).toEqual([501]);
  expect(commit).toHaveResolvedWith('committed');
});

test('a pull pages through documents that share one timestamp', async () => {
  const { uid, a } = await createSyncedDevices();
  const batch = server.db.batch();
  for (const { id } of buildRows(1001))
    batch.set(recordRef(server.db, 'transactions', uid, id), toDocument(uid, ROW));
  await batch.commit();
  await a.syncOnce();
  expect(await a.readRecords('transactions')).toHaveLength(1003);
});

test('a restart with nothing changed costs fewer than 50 reads', async () => {
  const login = await createMember(server, {}, buildRows(50));
  const device = await createDevice(server, login);
  await device.syncOnce();
  // Keeps the rescan from falling due on a slow machine.
  advanceClock(-COMMIT_WINDOW_MS * 10);
  const spies = Object.keys(device.remote).map((method) => vi.spyOn(device.remote, method));
  await device.syncOnce();

  // Firestore bills each document, and one read for a request or listener that returns none.
  const readCounts = spies
    .flatMap((spy) => spy.mock.settledResults)
    .map(({ value }) => value.records?.length || value.length || 1);
  expect(readCounts.reduce((total, count) => total + count)).toBeLessThan(50);
});

test('the rescan finds a commit that became visible behind the cursor', async () => {
  const { uid, a } = await createSyncedDevices();
  const pulled = await recordRef(server.db, 'transactions', uid, ROW.id).get();
  const lateRow = { ...ROW, id: 'late' };
  await recordRef(server.db, 'transactions', uid, lateRow.id).set({
    ...toDocument(uid, lateRow),
    updatedAt: Timestamp.fromMillis(pulled.get('updatedAt').toMillis() - 2000),
  });
  advanceClock(COMMIT_WINDOW_MS);
  a.start();
  await expect.poll(() => a.readRecords('transactions'), POLL_OPTIONS).toContainEqual(lateRow);
});
