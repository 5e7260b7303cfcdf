import { dayOfMonth, monthOf, rangeOfMonth, type Day, type Month } from '../day';
import type { Transaction } from '../entities/transaction';
import { listStatementCoverage, type CoverageSources } from './statementCoverage';

/** A ledger whose first row is later than this day of the month started part-way through it. */
const LATEST_START_DAY = 5;

interface CompletenessInput extends CoverageSources {
  rowsByMonth: Readonly<Record<Month, readonly Transaction[]>>;
  today: Day;
}

/**
 * Returns up to `count` finished months with no known gap in their data, newest first. Every open
 * peso account that has statements must cover the whole month, unless nothing shows that the
 * account existed by then.
 */
export function findCompleteMonths(
  { accounts, imports, rowsByMonth, today }: CompletenessInput,
  count: number,
): Month[] {
  const months = Object.keys(rowsByMonth).sort();

  function isComplete(month: Month): boolean {
    const rows = rowsByMonth[month] ?? [];
    const coverage = listStatementCoverage({ accounts, imports }, rows, rangeOfMonth(month));
    if (coverage.length > 0) return coverage.every(({ gap }) => gap === null);
    return month !== months[0] || rows.some(({ date }) => dayOfMonth(date) <= LATEST_START_DAY);
  }

  const completeMonths: Month[] = [];
  for (const month of months.filter((candidate) => candidate < monthOf(today)).reverse()) {
    if (completeMonths.length === count) break;
    if (isComplete(month)) completeMonths.push(month);
  }
  return completeMonths;
}
