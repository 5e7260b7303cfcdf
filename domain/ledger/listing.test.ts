import { expect, test } from 'vitest';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { rangeOfMonth } from '../day';
import { createLister, findLatestRows } from './listing';

const books = {
  accounts: [
    anAccount(),
    anAccount({ id: 'card', type: 'credit' }),
    anAccount({ id: 'usd', currency: 'USD' }),
  ],
  categories: [],
};
const printed = { date: '2026-03-01', amount: '-85.50', text: 'OXXO SUC NARVARTE' };
const groups = [
  [
    aTransaction({ id: 'salary', date: '2026-03-31', amount: '9000.00', categoryId: 'salary' }),
    aTransaction({ id: 'refund', date: '2026-03-09', amount: '400.00', accountId: 'card' }),
    aTransaction({ id: 'charge', date: '2026-03-01', amount: '-85.50', printed }),
  ],
  [
    aTransaction({
      id: 'dollars',
      date: '2026-02-28',
      amount: '-7.00',
      accountId: 'usd',
      note: 'Cumpleaños',
    }),
  ],
];
const listRows = (filter, query = '') =>
  createLister().applyFilters(groups, books, [filter])(query);
const listIds = (filter, query) => listRows(filter, query).rows.map(({ id }) => id);

test.each([
  [rangeOfMonth('2026-03'), ['salary', 'refund', 'charge']],
  [{ to: '2026-03-01' }, ['charge', 'dollars']],
  [{ accountIds: ['card', 'usd'] }, ['refund', 'dollars']],
  [{ categoryIds: ['salary'] }, ['salary']],
  [{ flow: 'income' }, ['salary']],
  [{ flow: 'refund' }, ['refund']],
  [{ flow: 'spending', currency: 'MXN' }, ['charge']],
  [{ minAmount: '85.50', maxAmount: '400.00' }, ['refund', 'charge']],
])('the filter %j selects %j', (filter, expectedIds) => {
  expect(listIds(filter)).toEqual(expectedIds);
});

test('search covers notes', () => {
  expect(listIds({}, 'cumpleanos')).toEqual(['dollars']);
});

test('search covers the text that the bank printed', () => {
  expect(listIds({}, 'narvarte')).toEqual(['charge']);
});

test('each currency has its own total', () => {
  expect(listRows({}).totals).toEqual([
    { currency: 'MXN', amount: '9314.50' },
    { currency: 'USD', amount: '-7.00' },
  ]);
});

test('an account’s latest rows are found in older months', () => {
  expect(findLatestRows(groups, 'usd', 5).map(({ id }) => id)).toEqual(['dollars']);
});
