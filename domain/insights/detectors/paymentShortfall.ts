import { billsDue, type Bill } from '../../calendar/bills';
import { closingBefore, statementsOf } from '../../calendar/cycle';
import { addDays, daysBetween } from '../../day';
import { untrackedCardPayments } from '../../ledger/coverage';
import { compareText } from '../../lists';
import { isPositive, max, subtract, sum, ZERO } from '../../money';
import type { InsightContext } from '../context';
import type { Finding } from '../finding';

const MAX_BALANCE_AGE_DAYS = 7;
/** Before a later due date, a pay day is likely to change the balance. */
const HORIZON_DAYS = 7;

/**
 * The total of the debit accounts, or null unless each has a recent anchor. A recent row does not
 * refresh an old anchor, since deposits made in between may be missing.
 */
function getRecentDebitBalance({
  openAccounts,
  anchorsByAccount,
  balances,
  today,
}: InsightContext) {
  const accountIds = openAccounts.filter(({ type }) => type === 'debit').map(({ id }) => id);
  const anchorDays = accountIds.flatMap((id) => anchorsByAccount.get(id)?.day ?? []).sort();
  const [oldestDay] = anchorDays;
  if (!oldestDay || anchorDays.length < accountIds.length) return null;
  if (daysBetween(oldestDay, today) > MAX_BALANCE_AGE_DAYS) return null;
  return { amount: sum(accountIds.map((id) => balances.get(id)?.amount ?? ZERO)), day: oldestDay };
}

/** Whether a payment to an unidentified card, made after the closing date, may have paid `bill`. */
function mayBePaid({ account, dueDate }: Bill, { accounts, anchors, rows }: InsightContext) {
  const closingDate = closingBefore(dueDate, account, statementsOf(account, anchors));
  return untrackedCardPayments(rows, accounts).some(({ date }) => date > closingDate);
}

function listStatementRows({ account, dueDate }: Bill, { anchors, rows }: InsightContext) {
  const statement = statementsOf(account, anchors).find((anchor) => anchor.dueDate === dueDate);
  return rows.filter(({ importId }) => importId !== null && importId === statement?.importId);
}

/** Value: the part of a bill that the debit balance lacks, once earlier bills are paid. */
export function detectPaymentShortfalls(context: InsightContext): Finding[] {
  const { today, openAccounts } = context;
  const balance = getRecentDebitBalance(context);
  if (!balance) return [];
  const balanceExpiry = addDays(balance.day, MAX_BALANCE_AGE_DAYS);
  const range = { from: today, to: addDays(today, HORIZON_DAYS) };
  const bills = billsDue(range, { ...context, accounts: openAccounts })
    .filter((bill) => bill.status === 'open' && !mayBePaid(bill, context))
    .sort((a, b) => compareText(a.dueDate, b.dueDate));

  return bills.flatMap((bill, index): Finding[] => {
    const { account, dueDate, remaining, minimum, paid } = bill;
    if (remaining === null) return [];
    const earlierBills = sum(bills.slice(0, index).map((earlier) => earlier.remaining ?? ZERO));
    const shortfall = subtract(remaining, max(ZERO, subtract(balance.amount, earlierBills)));
    if (!isPositive(shortfall)) return [];
    const minimumDue = subtract(minimum ?? ZERO, paid);
    return [
      {
        key: [account.id, dueDate],
        value: shortfall,
        date: balance.day,
        validUntil: dueDate < balanceExpiry ? dueDate : balanceExpiry,
        evidence: listStatementRows(bill, context),
        facts: {
          kind: 'payment-shortfall',
          accountId: account.id,
          accountName: account.name,
          dueDate,
          amountDue: remaining,
          minimumDue: isPositive(minimumDue) ? minimumDue : null,
          earlierBills,
          debitBalance: balance.amount,
          balanceDate: balance.day,
        },
      },
    ];
  });
}
