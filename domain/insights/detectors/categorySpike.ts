import { dayInMonth, lastDayOf, monthOf } from '../../day';
import type { Transaction } from '../../entities/transaction';
import { totalsOf } from '../../ledger/totals';
import { divide, subtract, type Money } from '../../money';
import { createCategorySet, excludeRefunded, findTopMerchant, sumCharges } from '../charges';
import { hasDataOn, type InsightContext } from '../context';
import type { Finding } from '../finding';

const MIN_BASELINE_MONTHS = 2;
const MIN_EXCESS_PESOS = 1000;
const MIN_EXCESS_RATIO = 0.5;
const MIN_STANDARD_ERRORS = 4;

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

/**
 * How far, in pesos, a month differs from the baseline average by chance. Purchases are modelled
 * as a compound Poisson process, whose monthly variance is the sum of the squared amounts.
 */
function estimateStandardError(baseline: readonly Transaction[], monthCount: number): number {
  const sumOfSquares = baseline.reduce((total, { amount }) => total + Number(amount) ** 2, 0);
  return Math.sqrt((sumOfSquares / monthCount) * (1 + 1 / monthCount));
}

function isSpike(spent: Money, average: Money, standardError: number): boolean {
  const threshold = Math.max(
    MIN_EXCESS_PESOS,
    MIN_EXCESS_RATIO * Number(average),
    MIN_STANDARD_ERRORS * standardError,
  );
  return Number(subtract(spent, average)) >= threshold;
}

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
    const baseline = charges.filter(({ date }) => baselineMonths.includes(monthOf(date)));
    if (new Set(baseline.map(({ date }) => monthOf(date))).size < MIN_BASELINE_MONTHS) return [];

    const average = divide(sumCharges(baseline), baselineMonths.length);
    const unrefunded = excludeRefunded(monthCharges, context.refunds.filter(isInCategory));
    const standardError = estimateStandardError(baseline, baselineMonths.length);
    if (!isSpike(sumCharges(unrefunded), average, standardError)) return [];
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
