import { distance } from 'fastest-levenshtein';
import type { Cents } from '../numbers';
import type { Row } from './row';

interface Balances {
  openings: Cents[];
  closings: Cents[];
  /** See `getBalanceFactor`. */
  factor: number;
}

const isOneDigitApart = (a: Cents, b: Cents) => distance(String(a), String(b)) <= 1;

/**
 * Repairs OCR errors in place by the running balance. A balance is corrected when the next row
 * agrees with the amounts. An amount is corrected when the balances on both sides are confirmed and
 * it was unread (0) or one digit off: a larger difference may be a missing row, and is left alone.
 */
export function repairAmounts(rows: Row[], { openings, closings, factor }: Balances): void {
  let confirmedBalances = openings;
  rows.forEach((row, index) => {
    const next = rows[index + 1];
    const leadsToNext = (balance: Cents) =>
      next ? balance + next.cents * factor === next.balance : closings.includes(balance);
    const expected = confirmedBalances.map((previous) => previous + row.cents * factor);
    const printed = row.balance;
    if (printed !== null && !expected.includes(printed)) {
      const cents = confirmedBalances
        .map((previous) => (printed - previous) * factor)
        .find(
          (step) => row.cents === 0 || (step * row.cents > 0 && isOneDigitApart(step, row.cents)),
        );
      if (expected.some(leadsToNext)) row.balance = expected.find(leadsToNext) ?? printed;
      else if (cents && leadsToNext(printed)) Object.assign(row, { cents, doubt: 'amount' });
    }
    confirmedBalances = row.balance === null ? expected : [row.balance];
  });
}
