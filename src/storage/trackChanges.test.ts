import { patch, put } from '@alcorte/domain/changes';
import { MAX_STATEMENT_ROWS } from '@alcorte/domain/entities/statement';
import { NEW_USER } from '@alcorte/domain/entities/user';
import { expect, test } from 'vitest';
import { aTransaction } from '../../dev/samples/records';
import { memoryDatabase } from '../../test/support/memoryDatabase';
import { GUEST, LocalStore } from './localStore';
import { readPendingBatches } from './outbox';
import { writeChanges } from './records';

const ROW = aTransaction({ id: 'a', date: '2026-03-10', amount: '-80.00' });

const buildRows = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    put('transactions', { ...ROW, ...fields, id: `row-${index}` }),
  );

/** Saves `changes` over a synced user and ROW, and returns the size of each outbox batch. */
async function listBatchSizes(changes, owner = 'ana') {
  const database = await memoryDatabase();
  await database.transaction((sql) =>
    writeChanges(sql, owner, [put('users', NEW_USER), put('transactions', ROW)]),
  );
  await new LocalStore(database, owner).save(changes);
  const batches = await database.transaction((sql) => readPendingBatches(sql, owner));
  return batches.map(({ entryCount }) => entryCount);
}

test('a guest’s edits are never queued', async () => {
  expect(await listBatchSizes(buildRows(1), GUEST)).toEqual([]);
});

test.each([
  ['a device-only record', put('flags', { id: 'seen' })],
  ['a server field', patch('users', 'me', { plan: 'pro' })],
  ['an unchanged record', put('transactions', ROW)],
])('%s is not queued', async (_title, change) => {
  expect(await listBatchSizes([change])).toEqual([]);
});

test('the largest statement is one batch', async () => {
  const printed = { date: ROW.date, amount: ROW.amount, text: 'x'.repeat(300) };
  expect(await listBatchSizes(buildRows(MAX_STATEMENT_ROWS, { printed }))).toEqual([
    MAX_STATEMENT_ROWS,
  ]);
});

test('a save is split past 3,000 records', async () => {
  expect(await listBatchSizes(buildRows(3001))).toEqual([3000, 1]);
});

test('a save of large records is split by size', async () => {
  expect(await listBatchSizes(buildRows(2000, { note: 'x'.repeat(1000) }))).toHaveLength(2);
});
