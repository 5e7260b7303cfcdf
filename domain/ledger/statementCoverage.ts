import { addDays, type DayRange } from '../day';
import type { Account } from '../entities/account';
import type { StatementImport } from '../entities/statementImport';
import type { Transaction } from '../entities/transaction';
import { compareText } from '../lists';
import { HOME_CURRENCY } from '../money';

export interface CoverageSources {
  accounts: readonly Account[];
  imports: readonly Pick<StatementImport, 'status' | 'accountId' | 'periodStart' | 'periodEnd'>[];
}

interface AccountCoverage {
  account: Account;
  /** The first run of days that no statement covers, or null if there is none. */
  gap: DayRange | null;
}

/** The periods of an account's confirmed statements, oldest first. */
function getStatementPeriods(imports: CoverageSources['imports'], accountId: string): DayRange[] {
  return imports
    .filter((record) => record.status === 'confirmed' && record.accountId === accountId)
    .flatMap(({ periodStart: from, periodEnd: to }) => (from && to ? [{ from, to }] : []))
    .sort((a, b) => compareText(a.from, b.from));
}

function findFirstGap(sortedPeriods: readonly DayRange[], range: DayRange): DayRange | null {
  let gapStart = range.from;
  for (const { from, to } of sortedPeriods) {
    if (from <= gapStart && to >= gapStart) gapStart = addDays(to, 1);
  }
  if (gapStart > range.to) return null;
  const nextPeriod = sortedPeriods.find(({ from }) => from > gapStart && from <= range.to);
  return { from: gapStart, to: nextPeriod ? addDays(nextPeriod.from, -1) : range.to };
}

/**
 * Returns the coverage of `range` for each open peso account that has statements. An account is
 * omitted unless a statement, or a transfer to it among `rows`, shows that it existed by then.
 */
export function listStatementCoverage(
  { accounts, imports }: CoverageSources,
  rows: readonly Transaction[],
  range: DayRange,
): AccountCoverage[] {
  return accounts
    .filter(({ archived, currency }) => !archived && currency === HOME_CURRENCY)
    .map((account) => ({ account, periods: getStatementPeriods(imports, account.id) }))
    .filter(({ periods }) => periods.length > 0)
    .filter(
      ({ account, periods }) =>
        periods.some(({ from }) => from <= range.to) ||
        rows.some(({ counterAccountId }) => counterAccountId === account.id),
    )
    .map(({ account, periods }) => ({ account, gap: findFirstGap(periods, range) }));
}
