import { addMonths, monthOf, monthsThrough, type Day, type DayRange, type Month } from '../day';
import { holdsDebt, type Account } from '../entities/account';
import type { Anchor } from '../entities/anchor';
import { reminderOf, type Reminder } from '../entities/reminder';
import type { Transaction } from '../entities/transaction';
import { abs, isPositive, isZero, max, subtract, sum, ZERO, type Money } from '../money';
import { payableUntil } from './bankDays';
import { closingBefore, dueDates, isSameCycle, monthsLater, statementsOf } from './cycle';

/** One payment of a card or a loan. */
export interface Bill {
  account: Account;
  dueDate: Day;
  /** Later than the due date when banks are closed on it. */
  payableUntil: Day;
  /** No statement gives this date. */
  estimated: boolean;
  /** The payment that avoids interest, when a statement gives it. */
  amount: Money | null;
  minimum: Money | null;
  /** The payments seen since the statement closed. */
  paid: Money;
  remaining: Money | null;
  /** `marked` is the user's word; `paid` is what the ledger shows. */
  status: 'open' | 'paid' | 'marked';
}

export interface BillSources {
  accounts: readonly Account[];
  anchors: readonly Anchor[];
  reminders: readonly Reminder[];
  /** At least the rows of `paymentMonths` that pass `mayBePayment`. */
  rows: readonly Transaction[];
}

/** The months that can hold a payment of a bill due in the range. */
export const paymentMonths = ({ from, to }: DayRange): Month[] =>
  monthsThrough(addMonths(monthOf(from), -2), addMonths(monthOf(to), 1));

export const mayBePayment = ({ categoryId, counterAccountId }: Transaction): boolean =>
  counterAccountId !== null || categoryId === 'card-payment' || categoryId === 'own-transfer';

/** A paired payment is counted on the card's side alone. */
function pays(row: Transaction, accountId: string): boolean {
  return isPositive(row.amount)
    ? row.accountId === accountId
    : row.counterAccountId === accountId && row.pairId === null;
}

export const billedAccounts = (accounts: readonly Account[]): Account[] =>
  accounts.filter((account) => holdsDebt(account) && !account.archived);

/** The total debt less the instalments not yet due, for a bank that doesn't print the figure. */
function amountToPay({ noInterestPayment, balance, plans }: Anchor): Money | null {
  if (noInterestPayment !== null) return noInterestPayment;
  const pending = plans.flatMap((plan) => plan.pending ?? []);
  return pending.length === plans.length ? max(ZERO, subtract(balance, sum(pending))) : null;
}

export function billsDue(range: DayRange, sources: BillSources): Bill[] {
  const transfers = sources.rows.filter(mayBePayment);
  return billedAccounts(sources.accounts).flatMap((account) => {
    const statements = statementsOf(account, sources.anchors);
    const payments = transfers.filter((row) => pays(row, account.id));
    const { markedPaid } = reminderOf(sources.reminders, account.id, 'due');

    return dueDates(account, statements, range).map(({ day, estimated }): Bill => {
      const statement = statements.filter(({ dueDate }) => dueDate === day).at(-1);
      const closed = statement?.day ?? closingBefore(day, account, statements);
      const nextClosing = monthsLater(closed, 1);
      const paid = sum(
        payments
          .filter(({ date }) => date > closed && date <= nextClosing)
          .map((row) => abs(row.amount)),
      );
      const amount = statement ? amountToPay(statement) : null;
      const remaining = amount && max(ZERO, subtract(amount, paid));
      const isPaid = remaining === null ? isPositive(paid) : isZero(remaining);
      const isMarked = markedPaid.some((marked) => isSameCycle(marked, day));
      return {
        account,
        dueDate: day,
        payableUntil: payableUntil(day),
        estimated,
        amount,
        minimum: statement?.minimumPayment ?? null,
        paid,
        remaining,
        status: isPaid ? 'paid' : isMarked ? 'marked' : 'open',
      };
    });
  });
}
