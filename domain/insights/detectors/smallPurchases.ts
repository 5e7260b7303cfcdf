import { lastDayOf, monthOf } from '../../day';
import { abs, compare, multiply } from '../../money';
import { createCategorySet, findTopMerchant, sumCharges } from '../charges';
import type { InsightContext } from '../context';
import type { Finding } from '../finding';

export const SMALL_PURCHASE_MAX_AMOUNT = '150.00';
const MIN_PURCHASE_COUNT = 15;
const MIN_TOTAL = '800.00';

/** Fares and medicines are small too, but they are not optional. */
export const SMALL_PURCHASE_CATEGORIES = createCategorySet(
  'food',
  'groceries',
  'shopping',
  'entertainment',
);

/** Value: the total of the small purchases ("gastos hormiga") in the latest complete month. */
export function detectSmallPurchases(context: InsightContext): Finding[] {
  const [month] = context.completeMonths;
  if (!month || lastDayOf(month) < context.recentSince) return [];
  const purchases = context.charges.filter(
    ({ date, categoryId, instalment, amount }) =>
      monthOf(date) === month &&
      SMALL_PURCHASE_CATEGORIES.has(categoryId) &&
      instalment === null &&
      compare(abs(amount), SMALL_PURCHASE_MAX_AMOUNT) <= 0,
  );
  const total = sumCharges(purchases);
  if (purchases.length < MIN_PURCHASE_COUNT || compare(total, MIN_TOTAL) < 0) return [];
  return [
    {
      key: [month],
      value: total,
      date: lastDayOf(month),
      evidence: purchases,
      facts: {
        kind: 'small-purchases',
        month,
        purchaseCount: purchases.length,
        maxAmount: SMALL_PURCHASE_MAX_AMOUNT,
        yearlyCost: multiply(total, 12),
        ...findTopMerchant(purchases),
      },
    },
  ];
}
