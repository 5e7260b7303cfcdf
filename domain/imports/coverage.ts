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
import { periodOfImport } from './period';

export interface CoveredMonth {
  month: Month;
  covered: boolean;
}

/** A period stands for the months whose middle it holds, so a closing day that drifts skips none. */
function monthsOf(period: DayRange): Month[] {
  const months = monthsThrough(monthOf(period.from), monthOf(period.to)).filter((month) =>
    isWithin(dayInMonth(month, 15), period),
  );
  return months.length > 0 ? months : [monthOf(period.to)];
}

/** How many more statements the bank has closed since the one that ended on `closed`. */
function closedSince(closed: Day, today: Day): number {
  const closingDate = closed === lastDayOf(monthOf(closed)) ? 31 : dayOfMonth(closed);
  return monthsThrough(addMonths(monthOf(closed), 1), monthOf(today)).filter(
    (month) => dayInMonth(month, closingDate) < today,
  ).length;
}

/** One account's months, from its first statement to the last that the bank should have issued. */
export function coverageOf(imports: readonly StatementImport[], today: Day): CoveredMonth[] {
  const periods = imports.flatMap((record) => periodOfImport(record) ?? []);
  const covered = periods.flatMap(monthsOf).sort();
  const [first, last] = [covered[0], covered.at(-1)];
  const lastClose = periods
    .map(({ to }) => to)
    .sort()
    .at(-1);
  if (!first || !last || !lastClose) return [];
  return monthsThrough(first, addMonths(last, closedSince(lastClose, today))).map((month) => ({
    month,
    covered: covered.includes(month),
  }));
}
