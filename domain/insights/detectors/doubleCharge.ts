import { monthOf } from '../../day';
import type { Transaction } from '../../entities/transaction';
import { groupBy } from '../../lists';
import { abs, compare, multiply } from '../../money';
import { createCategorySet, excludeRefunded } from '../charges';
import type { InsightContext } from '../context';
import type { Finding } from '../finding';

const MIN_AMOUNT = '100.00';

/** Equal charges on one day are normal here: tolls, a ticket or a fee for each person, transfers. */
const EXCLUDED_CATEGORIES = createCategorySet(
  'transport',
  'travel',
  'entertainment',
  'education',
  'government',
  'cash',
  'sent',
  'loans',
  'fees',
);

const isCandidate = ({ source, instalment, categoryId, merchantKey, amount }: Transaction) =>
  source === 'statement' &&
  instalment === null &&
  merchantKey !== '' &&
  !EXCLUDED_CATEGORIES.has(categoryId) &&
  compare(abs(amount), MIN_AMOUNT) >= 0;

/**
 * Returns the rows that one statement repeats on one day. Returns none if repeating this price is
 * a habit: it happened on another day too, or the price is paid on several days of a month.
 */
function findRepeatedRows(equalCharges: readonly Transaction[]): Transaction[] {
  const days = [...groupBy(equalCharges, ({ date, importId }) => `${date}/${importId}`).values()];
  const [repeatedRows = [], ...otherRepeats] = days.filter((rows) => rows.length > 1);
  const monthCount = new Set(equalCharges.map(({ date }) => monthOf(date))).size;
  return otherRepeats.length > 0 || days.length > monthCount + 1 ? [] : repeatedRows;
}

/** Value: the repeated charges that were not refunded. */
export function detectDoubleCharges(context: InsightContext): Finding[] {
  const groups = groupBy(
    context.charges.filter(isCandidate),
    ({ accountId, amount, merchantKey }) => `${accountId}/${amount}/${merchantKey}`,
  );
  return [...groups.values()].flatMap((equalCharges): Finding[] => {
    const rows = findRepeatedRows(equalCharges);
    const [first] = rows;
    if (!first || first.date < context.recentSince) return [];
    const account = context.openAccounts.find(({ id }) => id === first.accountId);
    const extraCount = excludeRefunded(rows, context.refunds).length - 1;
    if (!account || extraCount < 1) return [];
    return [
      {
        key: [account.id, first.date, first.amount, first.merchantKey],
        value: multiply(abs(first.amount), extraCount),
        date: first.date,
        evidence: rows,
        facts: {
          kind: 'double-charge',
          accountId: account.id,
          accountName: account.name,
          merchant: first.description,
          amount: abs(first.amount),
          chargeCount: rows.length,
          chargeDate: first.date,
        },
      },
    ];
  });
}
