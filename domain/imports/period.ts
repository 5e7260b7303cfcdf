import type { Day, DayRange } from '../day';
import type { AccountReading } from '../entities/statement';
import type { StatementImport } from '../entities/statementImport';

/** Returns the earliest and the latest date of `rows`, which must not be empty. */
export function getDateRange(rows: readonly { date: Day }[]): DayRange {
  const days = rows.map(({ date }) => date);
  return {
    from: days.reduce((a, b) => (a < b ? a : b)),
    to: days.reduce((a, b) => (a > b ? a : b)),
  };
}

/** Returns the printed period, or the date range of `rows` if none is printed. */
export function getReadingPeriod({ periodStart, periodEnd, rows }: AccountReading): DayRange {
  return { from: periodStart ?? getDateRange(rows).from, to: periodEnd ?? getDateRange(rows).to };
}

export function getImportPeriod({ periodStart, periodEnd }: StatementImport): DayRange | null {
  return periodStart && periodEnd ? { from: periodStart, to: periodEnd } : null;
}

/** Periods that share only a boundary day do not overlap, because some banks print them so. */
export function hasOverlap(a: DayRange, b: DayRange): boolean {
  const isBefore = (first: DayRange, next: DayRange) =>
    first.to <= next.from && first.from < next.from && first.to < next.to;
  return !isBefore(a, b) && !isBefore(b, a);
}
