import { addDays, type Day } from '@alcorte/domain/day';
import type { Transaction } from '@alcorte/domain/entities/transaction';
import { aTransaction } from './records';

/** One merchant's charges: the first on `startDate`, and one more after each interval in days. */
export function createCharges(
  startDate: Day,
  intervals: readonly number[],
  fields: Partial<Transaction> = {},
): Transaction[] {
  let date = startDate;
  return [0, ...intervals].map((interval) => {
    date = addDays(date, interval);
    return aTransaction({
      date,
      amount: '-249.00',
      description: 'Netflix',
      categoryId: 'subscriptions',
      ...fields,
    });
  });
}
