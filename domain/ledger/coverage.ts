import type { Day } from '../day';
import type { Account } from '../entities/account';
import type { StatementImport } from '../entities/statementImport';
import type { Transaction } from '../entities/transaction';
import { indexById } from '../lists';
import { HOME_CURRENCY, isNegative } from '../money';

/** The last day, up to today, that a row or a confirmed statement speaks for. */
export function dataThrough(
  newestFirst: readonly (readonly Transaction[])[],
  imports: readonly Pick<StatementImport, 'status' | 'periodEnd'>[],
  today: Day,
): Day | null {
  const isPast = ({ date }: Transaction) => date <= today;
  let through = newestFirst.find((rows) => rows.some(isPast))?.find(isPast)?.date ?? '';
  for (const { status, periodEnd } of imports) {
    if (status === 'confirmed' && periodEnd && periodEnd > through) through = periodEnd;
  }
  return (through > today ? today : through) || null;
}

/**
 * Returns the peso payments to a card whose purchases are in no total: an unknown card or, for an
 * imported payment, a known card with no transaction among `rows`.
 */
export function untrackedCardPayments(
  rows: readonly Transaction[],
  accounts: readonly Account[],
): Transaction[] {
  const accountsById = indexById(accounts);
  const isCardTracked = ({ counterAccountId, source }: Transaction) =>
    counterAccountId !== null &&
    (source !== 'statement' || rows.some(({ accountId }) => accountId === counterAccountId));
  return rows.filter((row) => {
    if (row.categoryId !== 'card-payment' || row.pairId || isCardTracked(row)) return false;
    const payer = accountsById.get(row.accountId);
    return isNegative(row.amount) && payer?.currency === HOME_CURRENCY && payer.type !== 'credit';
  });
}
