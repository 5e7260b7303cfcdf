import {
  addDays,
  dayOfMonth,
  monthOf,
  rangeOfMonth,
  type Day,
  type DayRange,
  type Month,
} from '../day';
import type { Account } from '../entities/account';
import type { StatementImport } from '../entities/statementImport';
import type { Transaction } from '../entities/transaction';
import { compareText } from '../lists';
import { HOME_CURRENCY } from '../money';

/** A ledger whose first row is later than this day of the month started part-way through it. */
const LATEST_START_DAY = 5;

export interface CompletenessInput {
  accounts: readonly Account[];
  imports: readonly Pick<StatementImport, 'status' | 'accountId' | 'periodStart' | 'periodEnd'>[];
  rowsByMonth: Readonly<Record<Month, readonly Transaction[]>>;
  today: Day;
}

/** The periods of an account's confirmed statements, oldest first. */
function getStatementPeriods(imports: CompletenessInput['imports'], accountId: string): DayRange[] {
  return imports
    .filter((record) => record.status === 'confirmed' && record.accountId === accountId)
    .flatMap(({ periodStart: from, periodEnd: to }) => (from && to ? [{ from, to }] : []))
    .sort((a, b) => compareText(a.from, b.from));
}

function coversRange(sortedPeriods: readonly DayRange[], range: DayRange): boolean {
  let firstUncoveredDay = range.from;
  for (const { from, to } of sortedPeriods) {
    if (from <= firstUncoveredDay && to >= firstUncoveredDay) firstUncoveredDay = addDays(to, 1);
  }
  return firstUncoveredDay > range.to;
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
  const statementAccounts = accounts
    .filter(({ archived, currency }) => !archived && currency === HOME_CURRENCY)
    .map(({ id }) => ({ id, periods: getStatementPeriods(imports, id) }))
    .filter(({ periods }) => periods.length > 0);

  function isComplete(month: Month): boolean {
    const range = rangeOfMonth(month);
    const rows = rowsByMonth[month] ?? [];
    const existingAccounts = statementAccounts.filter(
      ({ id, periods }) =>
        periods.some(({ from }) => from <= range.to) ||
        rows.some(({ counterAccountId }) => counterAccountId === id),
    );
    if (existingAccounts.length > 0) {
      return existingAccounts.every(({ periods }) => coversRange(periods, range));
    }
    return month !== months[0] || rows.some(({ date }) => dayOfMonth(date) <= LATEST_START_DAY);
  }

  const completeMonths: Month[] = [];
  for (const month of months.filter((candidate) => candidate < monthOf(today)).reverse()) {
    if (completeMonths.length === count) break;
    if (isComplete(month)) completeMonths.push(month);
  }
  return completeMonths;
}
