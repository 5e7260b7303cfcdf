import { expect, test } from 'vitest';
import { anAccount, anAnchor, aTransaction } from '../../dev/samples/records';
import { monthOf } from '../day';
import { balanceReader } from '../ledger/balances';
import { groupBy } from '../lists';
import { computeSnapshots } from './snapshots';

const DEBIT = anAccount();
const CARD = anAccount({ id: 'card', type: 'credit' });

/** Returns `{ month: [assets, liabilities] }`. */
function computeHistory({ accounts = [DEBIT, CARD], anchors = [], rows = [] }) {
  const snapshots = computeSnapshots({
    accounts,
    anchors,
    rowsByMonth: Object.fromEntries(groupBy(rows, ({ date }) => monthOf(date))),
    currentBalances: balanceReader(accounts, anchors)([rows]),
    today: '2027-01-08',
  });
  return Object.fromEntries(
    snapshots.map(({ month, assets, liabilities }) => [month, [assets, liabilities]]),
  );
}

test('an empty ledger has no snapshots', () => {
  expect(computeHistory({})).toEqual({});
});

test('moves an anchor forward through later months', () => {
  const history = computeHistory({
    anchors: [anAnchor({ day: '2026-10-31', balance: '1000.00' })],
    rows: [
      aTransaction({ date: '2026-11-30', amount: '-100.00', createdAt: 5 }),
      aTransaction({ date: '2027-01-02', amount: '-50.00' }),
    ],
  });
  expect(history).toEqual({
    '2026-10': ['1000.00', '0.00'],
    '2026-11': ['900.00', '0.00'],
    '2026-12': ['900.00', '0.00'],
    '2027-01': ['850.00', '0.00'],
  });
});

test('derives a month end that precedes the first closing balance of a card', () => {
  const history = computeHistory({
    anchors: [
      anAnchor({ accountId: 'card', day: '2026-12-04', balance: '5000.00', importId: 'import' }),
    ],
    rows: [
      aTransaction({ accountId: 'card', date: '2026-11-10', amount: '-700.00' }),
      aTransaction({ accountId: 'card', date: '2026-12-02', amount: '-300.00' }),
    ],
  });
  expect(history['2026-11']).toEqual(['0.00', '4700.00']);
});

test('a payment made before the first statement of a card creates no negative debt', () => {
  const history = computeHistory({
    anchors: [
      anAnchor({ day: '2026-10-31', balance: '1000.00' }),
      anAnchor({ accountId: 'card', day: '2026-12-04', balance: '5000.00' }),
    ],
    rows: [
      aTransaction({
        date: '2026-10-20',
        amount: '-400.00',
        categoryId: 'card-payment',
        counterAccountId: 'card',
      }),
    ],
  });
  expect(history['2026-10']).toEqual(['1000.00', '0.00']);
});

test('an archived account counts only in the months when it was in use', () => {
  const history = computeHistory({
    accounts: [{ ...DEBIT, archived: true }],
    anchors: [anAnchor({ day: '2026-10-31', balance: '1000.00' })],
  });
  expect(history).toMatchObject({ '2026-10': ['1000.00', '0.00'], '2026-11': ['0.00', '0.00'] });
});

test('a statement from years ago fills in its own month', () => {
  const history = computeHistory({
    anchors: [anAnchor({ day: '2024-05-31', balance: '1000.00', importId: 'import' })],
    rows: [aTransaction({ date: '2024-05-03', amount: '-250.00' })],
  });
  expect(history['2024-05']).toEqual(['1000.00', '0.00']);
});

test('a row older than ten years counts toward the first month', () => {
  const history = computeHistory({
    rows: [aTransaction({ date: '2004-05-03', amount: '250.00' })],
  });
  expect(Object.entries(history)[0]).toEqual(['2017-02', ['250.00', '0.00']]);
});
