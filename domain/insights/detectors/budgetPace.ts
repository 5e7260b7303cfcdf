import { budgetsProgress } from '../../budgets/progress';
import { addDays, dayOfMonth, daysBetween, firstDayOf, lastDayOf, monthOf } from '../../day';
import type { Transaction } from '../../entities/transaction';
import { totalsOf } from '../../ledger/totals';
import { compare, divide, isPositive, multiply, ratio, subtract, toMoney } from '../../money';
import { createCategorySet, sumCharges } from '../charges';
import type { InsightContext } from '../context';
import type { Finding } from '../finding';

const MIN_ELAPSED_DAYS = 7;
const MIN_REMAINING_DAYS = 3;
const MIN_PACE_CHARGES = 3;
const MIN_OVERRUN_RATIO = 0.1;

/** These are billed once a month, so they have no daily pace. */
const BILLED_CATEGORIES = createCategorySet(
  'housing',
  'utilities',
  'subscriptions',
  'insurance',
  'education',
  'loans',
  'fees',
);

/** Recurring charges, instalments and the largest purchase are not assumed to repeat this month. */
function listPaceCharges(charges: readonly Transaction[], context: InsightContext): Transaction[] {
  const recurringRows = new Set(
    context.recurringCharges
      .filter(({ cadence }) => cadence !== 'weekly')
      .flatMap(({ rows }) => rows),
  );
  return charges
    .filter((row) => row.instalment === null && !recurringRows.has(row))
    .sort((a, b) => compare(a.amount, b.amount))
    .slice(1);
}

/** Value: the projected overrun at the end of the month. */
export function detectBudgetPace(context: InsightContext): Finding[] {
  const { today } = context;
  const month = monthOf(today);
  // Days with no data count as days with no spending, so a late statement can't inflate the pace.
  const elapsedDays = dayOfMonth(today);
  const remainingDays = daysBetween(today, lastDayOf(month));
  if (elapsedDays < MIN_ELAPSED_DAYS || remainingDays < MIN_REMAINING_DAYS) return [];
  if (firstDayOf(month) < context.windowStart) return [];

  const budgets = context.budgets.filter(
    (budget) =>
      budget.month === month && !budget.familyId && !BILLED_CATEGORIES.has(budget.categoryId),
  );
  const totals = totalsOf(context.rowsByMonth[month] ?? [], context);
  return budgetsProgress(budgets, totals).flatMap(({ budget, spent, remaining }): Finding[] => {
    const { categoryId, limit } = budget;
    const charges = context.charges.filter(
      (row) => row.categoryId === categoryId && monthOf(row.date) === month,
    );
    const paceCharges = listPaceCharges(charges, context);
    if (!isPositive(remaining) || paceCharges.length < MIN_PACE_CHARGES) return [];
    const dailyPace = divide(sumCharges(paceCharges), elapsedDays);
    const overrun = subtract(multiply(dailyPace, remainingDays), remaining);
    if (ratio(overrun, limit) < MIN_OVERRUN_RATIO) return [];

    const runOutDate = addDays(today, Math.ceil(ratio(remaining, dailyPace)));
    return [
      {
        key: [categoryId, month],
        value: overrun,
        date: today,
        validUntil: runOutDate,
        evidence: charges,
        facts: {
          kind: 'budget-pace',
          categoryId,
          customName: context.categories.find(({ id }) => id === categoryId)?.name ?? null,
          limit,
          spent,
          runOutDate,
          dailyAllowance: toMoney(Math.floor(Number(remaining) / remainingDays)),
        },
      },
    ];
  });
}
