import {
  addMonths,
  dayInMonth,
  dayOfMonth,
  isWithin,
  lastDayOf,
  monthOf,
  monthsThrough,
  type Day,
  type DayRange,
  type Month,
} from '../day';
import type { StatementImport } from '../entities/statementImport';
import { getImportPeriod } from './period';

export interface CoveredMonth {
  month: Month;
  covered: boolean;
}

/** Returns the months whose 15th is in `period`, so that a varying closing day skips no month. */
function listPeriodMonths(period: DayRange): Month[] {
  const months = monthsThrough(monthOf(period.from), monthOf(period.to)).filter((month) =>
    isWithin(dayInMonth(month, 15), period),
  );
  return months.length > 0 ? months : [monthOf(period.to)];
}

/** Counts the statement periods that ended after `lastPeriodEnd` and before `today`. */
function countStatementsSince(lastPeriodEnd: Day, today: Day): number {
  const closingDay =
    lastPeriodEnd === lastDayOf(monthOf(lastPeriodEnd)) ? 31 : dayOfMonth(lastPeriodEnd);
  return monthsThrough(addMonths(monthOf(lastPeriodEnd), 1), monthOf(today)).filter(
    (month) => dayInMonth(month, closingDay) < today,
  ).length;
}

/** One account's months, from its first statement to the last that the bank should have issued. */
export function listCoveredMonths(imports: readonly StatementImport[], today: Day): CoveredMonth[] {
  const periods = imports.flatMap((record) => getImportPeriod(record) ?? []);
  const coveredMonths = periods.flatMap(listPeriodMonths).sort();
  const [first, last] = [coveredMonths[0], coveredMonths.at(-1)];
  const lastPeriodEnd = periods
    .map(({ to }) => to)
    .sort()
    .at(-1);
  if (!first || !last || !lastPeriodEnd) return [];
  return monthsThrough(first, addMonths(last, countStatementsSince(lastPeriodEnd, today))).map(
    (month) => ({
      month,
      covered: coveredMonths.includes(month),
    }),
  );
}
