import { expect, test } from 'vitest';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { buildArchiveChange } from './archive';
import { totalsOf } from './totals';

const cashAccount = anAccount({ id: 'wallet', type: 'cash' });
const withdrawal = aTransaction({ date: '2026-03-01', amount: '-500.00', categoryId: 'cash' });
const cashPurchase = aTransaction({ date: '2026-03-05', amount: '-300.00', accountId: 'wallet' });

function getSpendingAfterArchiving(rows) {
  const archivedAccount = { ...cashAccount, ...buildArchiveChange(cashAccount, rows).fields };
  return totalsOf(rows, { accounts: [anAccount(), archivedAccount], categories: [] }).spending;
}

test('archiving a cash account does not count its past withdrawals twice', () => {
  expect(getSpendingAfterArchiving([cashPurchase, withdrawal])).toBe('300.00');
});

test('a withdrawal after an archived cash account’s last row is spending', () => {
  const laterWithdrawal = { ...withdrawal, date: '2026-03-06' };
  expect(getSpendingAfterArchiving([laterWithdrawal, cashPurchase])).toBe('800.00');
});

test('archiving an unused cash account makes every withdrawal spending again', () => {
  expect(getSpendingAfterArchiving([withdrawal])).toBe('500.00');
});
