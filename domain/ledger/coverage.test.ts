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

test('a card payment with no known card is untracked', () => {
  const rows = [payment, { ...payment, counterAccountId: 'card' }, { ...payment, pairId: 'other' }];
  expect(untrackedCardPayments(rows, [anAccount()])).toEqual([payment]);
});

test('an imported payment to a known card is untracked until that card has a transaction', () => {
  const imported = { ...payment, source: 'statement', counterAccountId: 'card' };
  const purchase = aTransaction({ date: '2026-03-12', amount: '-80.00', accountId: 'card' });
  expect(untrackedCardPayments([imported], [anAccount()])).toEqual([imported]);
  expect(untrackedCardPayments([imported, purchase], [anAccount()])).toEqual([]);
});
