import { patchChanged, put, type Change } from '../changes';
import { dayOfMonth, type Instant } from '../day';
import { MAX_LAST4S, type Account } from '../entities/account';
import type { Anchor } from '../entities/anchor';
import type { AccountReading } from '../entities/statement';
import { add, compare, multiply, subtract, sum, type Money } from '../money';
import type { Ledger } from './ledger';
import { periodOfReading } from './period';
import { isConfirmed, type Part } from './unfinished';
import { mismatchOf } from './warnings';

interface Update {
  part: Part;
  account: Account;
  joinDigits: boolean;
  now: Instant;
}

/** The figures of what is plainly another account would give this one a wrong balance. */
const describes = (reading: AccountReading, account: Account) =>
  [null, 'digits'].includes(mismatchOf(reading, account));

/** Makes the account, or brings it up to date with what the statement says of it. */
export function accountChanges(
  { part: { reading }, account, joinDigits }: Update,
  ledger: Ledger,
): Change[] {
  if (!describes(reading, account)) return [];
  const closed = periodOfReading(reading).to;
  const newest = !ledger.imports.some(
    (other) =>
      isConfirmed(other) && other.accountId === account.id && (other.periodEnd ?? '') > closed,
  );
  const takesDigits = joinDigits || account.last4s.length === 0;
  const fields = {
    ...termsOf(reading, account, newest),
    bank: account.bank ?? reading.bank,
    institution: account.institution || (reading.bankName ?? ''),
    last4s: takesDigits ? withDigits(account.last4s, reading.last4, newest) : account.last4s,
  };
  return ledger.accounts.some(({ id }) => id === account.id)
    ? patchChanged('accounts', account, fields)
    : [put('accounts', { ...account, ...fields })];
}

/** The balance at the statement's close, with what to pay. Null when it prints no balance. */
export function anchorOf({ part: { id, reading }, account, now }: Update): Anchor | null {
  const balance = wholeBalance(reading);
  if (balance === null || !describes(reading, account)) return null;
  const { dueDate, noInterestPayment, minimumPayment, plans } = reading;
  return {
    id,
    accountId: account.id,
    importId: id,
    day: periodOfReading(reading).to,
    balance,
    dueDate,
    noInterestPayment,
    minimumPayment,
    plans,
    createdAt: now,
  };
}

/** The newest statement sets a card's terms. An older one only fills in what is missing. */
function termsOf(reading: AccountReading, account: Account, newest: boolean): Partial<Account> {
  if (reading.accountType !== 'credit') return {};
  const choose = <Value>(printed: Value | null, saved: Value | null) =>
    newest ? (printed ?? saved) : (saved ?? printed);
  const dateOf = (day: string | null) => (day ? dayOfMonth(day) : null);
  return {
    creditLimit: choose(reading.creditLimit, account.creditLimit),
    statementDay: choose(dateOf(reading.periodEnd), account.statementDay),
    dueDay: choose(dateOf(reading.dueDate), account.dueDay),
  };
}

function withDigits(known: string[], digits: string | null, newest: boolean): string[] {
  if (!digits || known.includes(digits)) return known;
  return (newest ? [...known, digits] : [digits, ...known]).slice(-MAX_LAST4S);
}

/** Older card layouts close on what is billed, and leave out the instalments still to come. */
function wholeBalance(reading: AccountReading): Money | null {
  const { closingBalance, openingBalance, plans, rows } = reading;
  if (closingBalance === null || plans.length === 0) return closingBalance;
  const pending = sum(
    plans.map(
      (plan) =>
        plan.pending ?? multiply(plan.monthlyPayment, Math.max(0, plan.total - plan.number)),
    ),
  );
  const moved = sum(rows.filter(({ included }) => included).map(({ amount }) => amount));
  const billed = reading.noInterestPayment ?? (openingBalance && subtract(openingBalance, moved));
  const leavesThemOut = billed
    ? compare(closingBalance, billed) <= 0
    : compare(closingBalance, pending) < 0;
  return leavesThemOut ? add(closingBalance, pending) : closingBalance;
}
