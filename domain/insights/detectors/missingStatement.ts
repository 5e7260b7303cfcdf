import { addDays, addMonths, firstDayOf, type Month } from '../../day';
import { listCoveredMonths } from '../../imports/coverage';
import { divide, isPositive, multiply } from '../../money';
import { sumCharges } from '../charges';
import type { InsightContext } from '../context';
import type { Finding } from '../finding';

/** Banks publish a statement a few days after its closing date. */
const GRACE_DAYS = 7;

/** The last run of consecutive months in `sortedMonths`. */
function getLastRun(sortedMonths: readonly Month[]): Month[] {
  const lastMonth = sortedMonths.at(-1);
  return sortedMonths.filter(
    (month, index) => addMonths(month, sortedMonths.length - 1 - index) === lastMonth,
  );
}

/** Value: the spending that the latest gap hides, estimated from the account's other statements. */
export function detectMissingStatements(context: InsightContext): Finding[] {
  return context.openAccounts.flatMap(({ id, name }): Finding[] => {
    const imports = context.imports.filter(
      ({ accountId, periodStart }) =>
        accountId === id && (periodStart ?? '') >= context.windowStart,
    );
    const coverage = listCoveredMonths(imports, addDays(context.today, 1 - GRACE_DAYS));
    const gap = getLastRun(coverage.filter(({ covered }) => !covered).map(({ month }) => month));
    const [firstMonth, lastMonth] = [gap[0], gap.at(-1)];
    if (!firstMonth || !lastMonth) return [];

    const importIds = new Set<string | null>(imports.map((record) => record.id));
    const importedCharges = context.charges.filter(({ importId }) => importIds.has(importId));
    const coveredMonthCount = coverage.filter(({ covered }) => covered).length;
    const averageSpending = divide(sumCharges(importedCharges), coveredMonthCount);
    if (!isPositive(averageSpending)) return [];
    return [
      {
        key: [id, firstMonth],
        value: multiply(averageSpending, gap.length),
        date: firstDayOf(firstMonth),
        evidence: [],
        facts: {
          kind: 'missing-statement',
          accountId: id,
          accountName: name,
          firstMonth,
          lastMonth,
          averageSpending,
        },
      },
    ];
  });
}
