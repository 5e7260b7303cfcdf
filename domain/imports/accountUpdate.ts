import { patchChanged, put, type Change } from '../changes';
import { dayOfMonth, type Instant } from '../day';
import { MAX_LAST4S, type Account } from '../entities/account';
import type { Anchor } from '../entities/anchor';
import type { AccountReading } from '../entities/statement';
import { add, compare, multiply, subtract, sum, type Money } from '../money';
import type { Ledger } from './ledger';
import { getReadingPeriod } from './period';
import { isConfirmed, type Part } from './unfinished';
import { findMismatch } from './warnings';

interface AccountUpdate {
  part: Part;
  account: Account;
  joinDigits: boolean;
  now: Instant;
}

/** A statement of another bank, type or currency would give `account` a wrong balance. */
const isStatementOf = (reading: AccountReading, account: Account) =>
  [null, 'digits'].includes(findMismatch(reading, account));

/** Creates `account`, or updates it from the statement's header. */
export function buildAccountChanges(
  { part: { reading }, account, joinDigits }: AccountUpdate,
  ledger: Ledger,
): Change[] {
  if (!isStatementOf(reading, account)) return [];
  const closingDate = getReadingPeriod(reading).to;
  const isNewest = !ledger.imports.some(
    (other) =>
      isConfirmed(other) && other.accountId === account.id && (other.periodEnd ?? '') > closingDate,
  );
  const shouldAddLast4 = joinDigits || account.last4s.length === 0;
  const fields = {
    ...mergeCreditTerms(reading, account, isNewest),
    bank: account.bank ?? reading.bank,
    institution: account.institution || (reading.bankName ?? ''),
    last4s: shouldAddLast4 ? addLast4(account.last4s, reading.last4, isNewest) : account.last4s,
  };
  return ledger.accounts.some(({ id }) => id === account.id)
    ? patchChanged('accounts', account, fields)
    : [put('accounts', { ...account, ...fields })];
}

/** Returns the closing balance and the payments due, or null if no balance is printed. */
export function buildAnchor({ part: { id, reading }, account, now }: AccountUpdate): Anchor | null {
  const balance = computeTotalBalance(reading);
  if (balance === null || !isStatementOf(reading, account)) return null;
  const { dueDate, noInterestPayment, minimumPayment, plans } = reading;
  return {
    id,
    accountId: account.id,
    importId: id,
    day: getReadingPeriod(reading).to,
    balance,
    dueDate,
    noInterestPayment,
    minimumPayment,
    plans,
    createdAt: now,
  };
}

/** The latest statement sets a card's terms. An older one only fills in what is missing. */
function mergeCreditTerms(
  reading: AccountReading,
  account: Account,
  isNewest: boolean,
): Partial<Account> {
  if (reading.accountType !== 'credit') return {};
  const selectValue = <Value>(printed: Value | null, saved: Value | null) =>
    isNewest ? (printed ?? saved) : (saved ?? printed);
  const toDayOfMonth = (day: string | null) => (day ? dayOfMonth(day) : null);
  return {
    creditLimit: selectValue(reading.creditLimit, account.creditLimit),
    statementDay: selectValue(toDayOfMonth(reading.periodEnd), account.statementDay),
    dueDay: selectValue(toDayOfMonth(reading.dueDate), account.dueDay),
  };
}

function addLast4(last4s: string[], last4: string | null, isNewest: boolean): string[] {
  if (!last4 || last4s.includes(last4)) return last4s;
  return (isNewest ? [...last4s, last4] : [last4, ...last4s]).slice(-MAX_LAST4S);
}

/** Adds the pending instalments to `closingBalance` for older card layouts, which omit them. */
function computeTotalBalance(reading: AccountReading): Money | null {
  const { closingBalance, openingBalance, plans, rows } = reading;
  if (closingBalance === null || plans.length === 0) return closingBalance;
  const pending = sum(
    plans.map(
      (plan) =>
        plan.pending ?? multiply(plan.monthlyPayment, Math.max(0, plan.total - plan.number)),
    ),
  );
  const netAmount = sum(rows.filter(({ included }) => included).map(({ amount }) => amount));
  const billedAmount =
    reading.noInterestPayment ?? (openingBalance && subtract(openingBalance, netAmount));
  const omitsPending = billedAmount
    ? compare(closingBalance, billedAmount) <= 0
    : compare(closingBalance, pending) < 0;
  return omitsPending ? add(closingBalance, pending) : closingBalance;
}
