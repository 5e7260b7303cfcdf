import { expect, test } from 'vitest';
import { anAccount } from '../../dev/samples/records';
import { alertTransition } from '../budgets/alerts';
import { totalsOf } from './totals';

const accounts = [
  anAccount(),
  anAccount({ id: 'card', type: 'credit' }),
  anAccount({ id: 'dollars', currency: 'USD' }),
];
const books = { accounts, categories: [] };
const row = (amount, categoryId, accountId = 'debit') => ({ amount, categoryId, accountId });

test('paying a card is neither spending nor income', () => {
  const rows = [
    row('-1200.00', 'shopping', 'card'),
    row('-1200.00', 'card-payment'),
    row('1200.00', 'card-payment', 'card'),
  ];
  expect(totalsOf(rows, books)).toMatchObject({ spending: '1200.00', income: '0.00' });
});

test('a refund stands beside its category', () => {
  expect(totalsOf([row('-900.00', 'shopping'), row('400.00', 'shopping')], books)).toEqual({
    income: '0.00',
    spending: '900.00',
    refunds: '400.00',
    categories: [{ categoryId: 'shopping', spent: '900.00', refunded: '400.00' }],
  });
});

test('a refund alone in its category counts as no spending and raises no budget alert', () => {
  const totals = totalsOf([row('400.00', 'shopping')], books);
  const budget = { month: '2026-03', limit: '100.00', alerted80: false, alerted100: false };
  expect(totals.categories).toEqual([
    { categoryId: 'shopping', spent: '0.00', refunded: '400.00' },
  ]);
  expect(alertTransition(budget, totals.spending, '2026-03-10')).toBeNull();
});

test('currencies are never added together', () => {
  const rows = [row('-10.00', 'food'), row('-7.00', 'food', 'dollars')];
  expect([totalsOf(rows, books).spending, totalsOf(rows, books, 'USD').spending]).toEqual([
    '10.00',
    '7.00',
  ]);
});

test('a withdrawal is spending unless the user keeps a cash account', () => {
  const rows = [row('-500.00', 'cash')];
  const withWallet = {
    ...books,
    accounts: [...accounts, anAccount({ id: 'wallet', type: 'cash' })],
  };
  expect([totalsOf(rows, books).spending, totalsOf(rows, withWallet).spending]).toEqual([
    '500.00',
    '0.00',
  ]);
});
