import { daysBetween } from '../day';
import type { Transaction } from '../entities/transaction';

const MAX_DAYS_APART = 3;

/** Returns the saved row with the same amount and the nearest date, within `MAX_DAYS_APART`. */
export function findMatchingCharge(
  rows: readonly Transaction[],
  { amount, date }: Pick<Transaction, 'amount' | 'date'>,
): Transaction | undefined {
  const getDaysApart = (row: Transaction) => Math.abs(daysBetween(date, row.date));
  return rows
    .filter((row) => row.amount === amount && getDaysApart(row) <= MAX_DAYS_APART)
    .sort((a, b) => getDaysApart(a) - getDaysApart(b))[0];
}
