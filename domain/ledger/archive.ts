import { patch, type Change } from '../changes';
import type { Account } from '../entities/account';
import type { Transaction } from '../entities/transaction';

/**
 * A cash account records the date of its newest row, so that withdrawals up to that date remain
 * transfers. Otherwise both a withdrawal and the purchases made with it would count as spending.
 * `rows` is sorted newest first.
 */
export function buildArchiveChange(account: Account, rows: readonly Transaction[]): Change {
  const newestRow =
    account.type === 'cash' ? rows.find((row) => row.accountId === account.id) : undefined;
  return patch('accounts', account.id, {
    archived: true,
    cashTrackedUntil: newestRow?.date ?? null,
  });
}

export function buildRestoreChange(account: Account): Change {
  return patch('accounts', account.id, { archived: false, cashTrackedUntil: null });
}
