import { getHousehold, refreshFamilyTotals } from '@alcorte/domain/calls/groups';
import { put, remove } from '@alcorte/domain/changes';
import { balanceReader, netWorthOf } from '@alcorte/domain/ledger/balances';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSampleFamily } from '../../../dev/samples/family';
import { changesOf, sampleLedger } from '../../../dev/samples/ledger';
import { writeToCloud } from '../../../dev/samples/members';
import { anAccount, anAnchor, aTransaction } from '../../../dev/samples/records';
import { MONTH, openGroupServer, putExpense } from '../../support/groups';

let server, owner, member;
beforeEach(async () => {
  server = openGroupServer();
  const sample = { changes: [put('accounts', anAccount())] };
  ({
    owner,
    members: [member],
  } = await createSampleFamily(server, sample, [sample]));
});

const saveChanges = (login, changes) => writeToCloud(server.db, login.uid, changes);
const fetchHousehold = () => server.call(owner, getHousehold, { month: MONTH });
const putAnchor = (balance, accountId = 'debit') =>
  put('anchors', anAnchor({ accountId, day: '2026-02-28', balance }));

test('sums the month’s spending of all members', async () => {
  await saveChanges(owner, [putExpense('0.10'), putExpense('999.00', { date: '2026-02-28' })]);
  await saveChanges(member, [
    putExpense('0.20'),
    putExpense('500.00', { categoryId: 'card-payment' }),
  ]);
  expect((await fetchHousehold()).totals).toMatchObject([
    { spending: '0.30', categories: [{ categoryId: 'food', spent: '0.30' }] },
  ]);
});

test('sums the balances of non-archived accounts', async () => {
  await saveChanges(owner, [putAnchor('1000.00')]);
  await saveChanges(member, [
    putAnchor('200.00'),
    put('accounts', anAccount({ id: 'closed', archived: true })),
    putAnchor('5000.00', 'closed'),
  ]);
  expect((await fetchHousehold()).balances).toMatchObject([{ total: '1200.00' }]);
});

test('a balance equals the dashboard’s, with transfers and withdrawals older than their source’s anchor', async () => {
  const { accounts, anchors, transactions } = sampleLedger({ today: '2026-03-20', rows: 60 });
  accounts.push(
    anAccount({ id: 'wallet', type: 'cash' }),
    anAccount({ id: 'savings', type: 'savings' }),
  );
  transactions.push(
    aTransaction({ date: '2026-01-05', amount: '-700.00', categoryId: 'cash' }),
    aTransaction({
      date: '2026-01-06',
      amount: '-300.00',
      categoryId: 'own-transfer',
      counterAccountId: 'savings',
    }),
  );
  await saveChanges(member, changesOf({ accounts, anchors, transactions }));
  const expected = netWorthOf(accounts, balanceReader(accounts, anchors)([transactions]));
  expect((await fetchHousehold()).balances).toMatchObject([expected]);
});

test('counts a transfer once when the accounts need more than one query', async () => {
  const accounts = Array.from({ length: 20 }, (_, index) => anAccount({ id: `account-${index}` }));
  await saveChanges(member, [
    ...accounts.map((account) => put('accounts', account)),
    put('accounts', anAccount({ id: 'visa', type: 'credit' })),
    putAnchor('500.00', 'visa'),
    putExpense('100.00', {
      accountId: 'account-0',
      categoryId: 'card-payment',
      counterAccountId: 'visa',
    }),
  ]);
  expect((await fetchHousehold()).balances).toMatchObject([
    { assets: '-100.00', liabilities: '400.00' },
  ]);
});

test('a synced edit invalidates the cached totals', async () => {
  await saveChanges(member, [putExpense('80.00', { id: 'lunch' }), putExpense('20.00')]);
  await fetchHousehold();
  await saveChanges(member, [remove('transactions', 'lunch')]);
  expect((await fetchHousehold()).totals).toMatchObject([{ spending: '20.00' }]);
});

describe('with allowStale, after each member’s phone has refreshed the totals', () => {
  const PAST_MONTH = '2025-03';
  const fetchCached = (month) => server.call(owner, getHousehold, { month, allowStale: true });

  beforeEach(async () => {
    await saveChanges(member, [
      putExpense('20.00'),
      putExpense('70.00', { date: `${PAST_MONTH}-01` }),
    ]);
    for (const login of [owner, member]) {
      await server.call(login, refreshFamilyTotals, { months: [MONTH] });
    }
  });

  test('the figures are current while nobody edits', async () => {
    expect(await fetchCached(MONTH)).toMatchObject({
      isStale: false,
      totals: [{ spending: '20.00' }],
    });
  });

  test.each([
    [MONTH, '20.00'],
    [PAST_MONTH, '70.00'],
  ])('an edit leaves the cached figures of %s, marked as stale', async (month, spending) => {
    await saveChanges(member, [putExpense('5.00', { date: `${month}-02` })]);
    expect(await fetchCached(month)).toMatchObject({ isStale: true, totals: [{ spending }] });
  });
});

test('contains no name or id of a member’s account, transaction or custom category', async () => {
  await saveChanges(member, [
    put('accounts', anAccount({ id: 'sorpresa', name: 'Sorpresa' })),
    put('categories', { id: 'sorpresa', name: 'Sorpresa', kind: 'expense', icon: 'gift' }),
    putExpense('900.00', {
      id: 'sorpresa',
      accountId: 'sorpresa',
      categoryId: 'sorpresa',
      description: 'Sorpresa',
    }),
  ]);
  const household = await fetchHousehold();
  expect(household.totals).toMatchObject([{ spending: '900.00' }]);
  expect(JSON.stringify(household)).not.toMatch(/sorpresa/i);
});
