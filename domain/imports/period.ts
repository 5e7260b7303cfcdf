import type { Day, DayRange } from '../day';
import type { AccountReading } from '../entities/statement';
import type { StatementImport } from '../entities/statementImport';

/** From the earliest to the latest of some rows, of which there is at least one. */
export function spanOf(rows: readonly { date: Day }[]): DayRange {
  const days = rows.map(({ date }) => date);
  return {
    from: days.reduce((a, b) => (a < b ? a : b)),
    to: days.reduce((a, b) => (a > b ? a : b)),
  };
}

/** The printed period or, where the bank prints none, the days that its rows span. */
export function periodOfReading({ periodStart, periodEnd, rows }: AccountReading): DayRange {
  return { from: periodStart ?? spanOf(rows).from, to: periodEnd ?? spanOf(rows).to };
}

export function periodOfImport({ periodStart, periodEnd }: StatementImport): DayRange | null {
  return periodStart && periodEnd ? { from: periodStart, to: periodEnd } : null;
}

/** Some banks open a period on the day that the last one closed. Those two don't overlap. */
export function overlaps(a: DayRange, b: DayRange): boolean {
  const precedes = (first: DayRange, next: DayRange) =>
    first.to <= next.from && first.from < next.from && first.to < next.to;
  return !precedes(a, b) && !precedes(b, a);
}
