import { expect, test } from 'vitest';
import { aTransaction } from '../../dev/samples/records';
import { findRowsToRecategorize } from './merchantRows';

const date = '2026-03-01';
const rows = [
  aTransaction({ id: 'charge', date, amount: '-10.00' }),
  aTransaction({ id: 'refund', date, amount: '10.00' }),
  aTransaction({ id: 'income', date, amount: '10.00', categoryId: 'received' }),
  aTransaction({ id: 'paired', date, amount: '-10.00', categoryId: 'card-payment', pairId: 'x' }),
  aTransaction({ id: 'other-merchant', date, amount: '-10.00', description: 'Uber' }),
];
const getMovedIds = (categoryId) =>
  findRowsToRecategorize({ merchantKey: 'oxxo', categoryId }, rows, []).map(({ id }) => id);

test('an expense rule recategorizes only the merchant’s charges and refunds', () => {
  expect(getMovedIds('food')).toEqual(['charge', 'refund']);
});

test('an income rule never recategorizes a charge', () => {
  expect(getMovedIds('salary')).toEqual(['refund', 'income']);
});
