import { dayInMonth, lastDayOf, monthOf } from '../../day';
import type { Transaction } from '../../entities/transaction';
import { totalsOf } from '../../ledger/totals';
import { divide, subtract } from '../../money';
import { createCategorySet, excludeRefunded, findTopMerchant, sumCharges } from '../charges';
import { hasDataOn, type InsightContext } from '../context';
import type { Finding } from '../finding';
import { isOutlier } from '../outlier';

const MIN_BASELINE_MONTHS = 3;

/** Spending that the user cannot simply cut, or that another detector reports. */
const EXCLUDED_CATEGORIES = createCategorySet(
  'housing',
  'health',
  'education',
  'insurance',
  'government',
  'donations',
  'loans',
  'fees',
);

/** Value: what the latest complete month spent above the average of earlier complete months. */
export function detectCategorySpikes(context: InsightContext): Finding[] {
  const [month, ...earlierMonths] = context.completeMonths;
  if (!month || lastDayOf(month) < context.recentSince) return [];
  const totals = totalsOf(context.rowsByMonth[month] ?? [], context);

  return totals.categories.flatMap(({ categoryId, spent }): Finding[] => {
    if (EXCLUDED_CATEGORIES.has(categoryId)) return [];
    const isInCategory = (row: Transaction) => row.categoryId === categoryId;
    const charges = context.charges.filter(isInCategory);
    const monthCharges = charges.filter(({ date }) => monthOf(date) === month);

    // Months before an account was added lack its purchases, and would lower the average.
    const accountIds = [...new Set(monthCharges.map(({ accountId }) => accountId))];
    const baselineMonths = earlierMonths.filter((earlier) =>
      accountIds.every((accountId) => hasDataOn(context, accountId, dayInMonth(earlier, 5))),
    );
    const baseline = baselineMonths.map((earlier) =>
      charges.filter(({ date }) => monthOf(date) === earlier),
    );
    if (baseline.filter((rows) => rows.length > 0).length < MIN_BASELINE_MONTHS) return [];

    const unrefunded = excludeRefunded(monthCharges, context.refunds.filter(isInCategory));
    if (!isOutlier(sumCharges(unrefunded), baseline)) return [];
    const average = divide(sumCharges(baseline.flat()), baseline.length);
    return [
      {
        key: [categoryId, month],
        value: subtract(spent, average),
        date: lastDayOf(month),
        evidence: monthCharges,
        facts: {
          kind: 'category-spike',
          categoryId,
          customName: context.categories.find(({ id }) => id === categoryId)?.name ?? null,
          month,
          spent,
          average,
          baselineMonthCount: baselineMonths.length,
          ...findTopMerchant(monthCharges),
        },
      },
    ];
  });
}
