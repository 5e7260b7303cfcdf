import { statementsOf } from '../../calendar/cycle';
import { addMonths, daysBetween, monthOf } from '../../day';
import { totalsOf } from '../../ledger/totals';
import { divide, multiply, ratio, sum, ZERO, type Money } from '../../money';
import type { InsightContext } from '../context';
import type { Finding } from '../finding';

const MAX_STATEMENT_AGE_DAYS = 45;
const INCOME_MONTH_COUNT = 3;
const MIN_PERCENT = 20;
/** Above this, the user's income most likely goes to an account that the app lacks. */
const MAX_PERCENT = 100;

function getAverageIncome(context: InsightContext): Money {
  const months = context.completeMonths.slice(0, INCOME_MONTH_COUNT);
  const rows = months.flatMap((month) => context.rowsByMonth[month] ?? []);
  return months.length > 0 ? divide(totalsOf(rows, context).income, months.length) : ZERO;
}

/** Value: the instalments that the next statements will charge, over all cards. */
export function detectInstalmentLoad(context: InsightContext): Finding[] {
  const statements = context.openAccounts
    .filter(({ type }) => type === 'credit')
    .flatMap((account) => statementsOf(account, context.anchors).slice(-1))
    .filter(({ day }) => daysBetween(day, context.today) <= MAX_STATEMENT_AGE_DAYS);
  const activePlans = statements.flatMap(({ day, plans }) =>
    plans
      .filter(({ number, total }) => number < total)
      .map(({ number, total, monthlyPayment, pending }) => ({
        day,
        monthlyPayment,
        pending: pending ?? multiply(monthlyPayment, total - number),
        payoffMonth: addMonths(monthOf(day), total - number),
      })),
  );
  const date = activePlans
    .map(({ day }) => day)
    .sort()
    .at(-1);
  const [firstPayoffMonth] = activePlans.map(({ payoffMonth }) => payoffMonth).sort();
  if (!date || !firstPayoffMonth) return [];

  const monthlyTotal = sum(activePlans.map(({ monthlyPayment }) => monthlyPayment));
  const monthlyIncome = getAverageIncome(context);
  const percent = Math.floor(ratio(multiply(monthlyTotal, 100), monthlyIncome));
  if (percent < MIN_PERCENT || percent > MAX_PERCENT) return [];

  const importIds = new Set(statements.map(({ importId }) => importId));
  return [
    {
      key: [monthOf(date)],
      value: monthlyTotal,
      date,
      evidence: context.charges.filter((row) => row.instalment && importIds.has(row.importId)),
      facts: {
        kind: 'instalment-load',
        planCount: activePlans.length,
        percent,
        monthlyIncome,
        pending: sum(activePlans.map(({ pending }) => pending)),
        firstPayoffMonth,
      },
    },
  ];
}
