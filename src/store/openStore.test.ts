import { patch, put, remove } from '@alcorte/domain/changes';
import { expect, test } from 'vitest';
import { changesOf, sampleLedger } from '../../dev/samples/ledger';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { memoryDatabase, memorySql } from '../../test/support/memoryDatabase';
import { openDatabase } from '../storage/database';
import { GUEST, LocalStore } from '../storage/localStore';
import { openStore } from './openStore';
import { selectAllRows, selectBalances, selectMonths } from './selectors';

const row = aTransaction({
  id: 'a',
  date: '2026-03-01',
  amount: '-85.50',
  note: 'Peña, "El Güero"\n\'); DROP TABLE records; 🌮',
});

test('what the screens show after edits is what opens after a restart', async () => {
  const local = new LocalStore(await memoryDatabase(), GUEST);
  const { store } = await openStore(local);
  await local.save([
    put('accounts', anAccount()),
    put('transactions', row),
    put('transactions', { ...row, id: 'b' }),
  ]);
  await local.save([
    patch('transactions', 'a', { date: '2026-04-02' }),
    remove('transactions', 'b'),
  ]);

  const { store: restarted } = await openStore(local);
  expect(selectAllRows(restarted.getState())).toEqual([{ ...row, date: '2026-04-02' }]);
  expect(store.getState().ledger).toEqual(restarted.getState().ledger);
  expect(selectMonths(store.getState())).toEqual(['2026-04']);
});

test('one bad change saves none of its batch', async () => {
  const local = new LocalStore(await memoryDatabase(), GUEST);
  await expect(
    local.save([put('accounts', anAccount()), put('transactions', { ...row, amount: '1' })]),
  ).rejects.toThrow();
  expect((await openStore(local)).store.getState().records.accounts).toEqual([]);
});

test('an owner never sees another owner’s records', async () => {
  const database = await memoryDatabase();
  await new LocalStore(database, GUEST).save([put('transactions', row)]);
  const { store } = await openStore(new LocalStore(database, 'someone'));
  expect(selectAllRows(store.getState())).toEqual([]);
});

test('balances are right before the older months have loaded', async () => {
  const local = new LocalStore(await memoryDatabase(), GUEST);
  await local.save(changesOf(sampleLedger({ today: '2026-06-20', rows: 600, months: 20 })));
  const { store, loadOlder } = await openStore(local);
  const early = selectBalances(store.getState());
  expect(store.getState().ledger.complete).toBe(false);
  await loadOlder();
  expect(selectAllRows(store.getState())).toHaveLength(600);
  expect(selectBalances(store.getState())).toEqual(early);
});

test('data from a newer version is left alone', async () => {
  const sql = await memorySql();
  await sql.script('PRAGMA user_version = 99');
  await expect(openDatabase(sql)).rejects.toThrow('newer version');
});
