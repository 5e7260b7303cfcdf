import type { SystemCategoryId } from '../categories';
import type { Transaction } from '../entities/transaction';
import { groupBy } from '../lists';
import { abs, compare, negate, sum, ZERO, type Money } from '../money';

export const createCategorySet = (...ids: SystemCategoryId[]): ReadonlySet<string> => new Set(ids);

/** The unsigned total. */
export const sumCharges = (charges: readonly Transaction[]): Money =>
  abs(sum(charges.map(({ amount }) => amount)));

/** Groups `charges` by `getKey`, and returns the group with the largest total. */
export function findLargestGroup<Key>(
  charges: readonly Transaction[],
  getKey: (charge: Transaction) => Key,
) {
  return [...groupBy(charges, getKey)]
    .map(([key, rows]) => ({ key, rows, total: sumCharges(rows) }))
    .sort((a, b) => compare(b.total, a.total))[0];
}

export function findTopMerchant(charges: readonly Transaction[]) {
  const group = findLargestGroup(charges, ({ merchantKey }) => merchantKey);
  return { topMerchant: group?.rows[0]?.description ?? '', topMerchantTotal: group?.total ?? ZERO };
}

/** Each refund cancels the latest earlier charge of the same account and amount. */
export function excludeRefunded(
  oldestFirst: readonly Transaction[],
  refunds: readonly Transaction[],
): Transaction[] {
  const remaining = [...oldestFirst].reverse();
  for (const refund of refunds) {
    const index = remaining.findIndex(
      ({ accountId, amount, date }) =>
        accountId === refund.accountId && amount === negate(refund.amount) && date <= refund.date,
    );
    if (index >= 0) remaining.splice(index, 1);
  }
  return remaining.reverse();
}
