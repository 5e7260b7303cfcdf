import { expect, test } from 'vitest';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { dataThrough, untrackedCardPayments } from './coverage';

const payment = aTransaction({
  date: '2026-03-10',
  amount: '-1200.00',
  categoryId: 'card-payment',
});

test('data extends to the end of a confirmed statement, past its last row', () => {
  const imports = [
    { status: 'confirmed', periodEnd: '2026-03-15' },
    { status: 'ready', periodEnd: '2026-04-15' },
  ];
  expect(dataThrough([[payment]], imports, '2026-05-01')).toBe('2026-03-15');
});

test('a row dated after today does not extend the data', () => {
  expect(dataThrough([[payment]], [], '2026-03-09')).toBeNull();
});

test('only a card payment with no known card is untracked', () => {
  const rows = [payment, { ...payment, counterAccountId: 'card' }, { ...payment, pairId: 'other' }];
  expect(untrackedCardPayments(rows, [anAccount()])).toEqual([payment]);
});
