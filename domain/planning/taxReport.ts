import type { Account } from '../entities/account';
import type { Transaction } from '../entities/transaction';
import { groupBy, indexById } from '../lists';
import { compare, HOME_CURRENCY, negate, sum, type Money } from '../money';

export interface DeductibleRow {
  transaction: Transaction;
  accountName: string;
  currency: string;
  /** SAT requires deductions to be paid through a bank. */
  paidInCash: boolean;
}

export interface DeductibleGroup {
  categoryId: string;
  total: Money;
  rows: DeductibleRow[];
}

export interface TaxReport {
  /** In pesos. A refund that is marked deductible reduces it. */
  total: Money;
  /** Largest total first. */
  groups: DeductibleGroup[];
}

function sumPesoDeductions(rows: readonly DeductibleRow[]): Money {
  const pesoRows = rows.filter(({ currency }) => currency === HOME_CURRENCY);
  return negate(sum(pesoRows.map(({ transaction }) => transaction.amount)));
}

/** Groups the transactions that are marked deductible by category. */
export function buildTaxReport(
  transactions: readonly Transaction[],
  accounts: readonly Account[],
): TaxReport {
  const accountsById = indexById(accounts);
  const deductibleRows = transactions
    .filter(({ deductible }) => deductible)
    .map((transaction) => {
      const account = accountsById.get(transaction.accountId);
      return {
        transaction,
        accountName: account?.name ?? '',
        currency: account?.currency ?? HOME_CURRENCY,
        paidInCash: account?.type === 'cash',
      };
    });
  const groups = [...groupBy(deductibleRows, ({ transaction }) => transaction.categoryId)]
    .map(([categoryId, rows]) => ({ categoryId, total: sumPesoDeductions(rows), rows }))
    .sort((a, b) => compare(b.total, a.total));
  return { total: sumPesoDeductions(deductibleRows), groups };
}
