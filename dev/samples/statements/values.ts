import { addDays, type Day } from '@alcorte/domain/day';
import { abs, add, divide, isNegative, multiply, negate, sum } from '@alcorte/domain/money';
import type { Money } from '@alcorte/domain/money';
import type { RowSelector } from './layout';
import { isCounted, type PrintedRow, type StatementSpec } from './spec';
import { formatAmount, formatDay, type Values } from './template';

export const EXCHANGE_RATE = 18.25;

export function selectRows(rows: PrintedRow[], selector: RowSelector = 'all'): PrintedRow[] {
  const terms = selector.split(' ');
  return rows.filter((row) => {
    const tags = ['all', row.kind ?? 'purchase'];
    if (isCounted(row)) tags.push(isNegative(row.amount) ? 'out' : 'in');
    return (
      tags.some((tag) => terms.includes(tag)) && !tags.some((tag) => terms.includes(`!${tag}`))
    );
  });
}

/** A card's balance is debt, so spending raises it. */
export function getBalanceChange({ accountType }: StatementSpec, rows: PrintedRow[]): Money {
  const total = sum(rows.filter(isCounted).map((row) => row.amount));
  return accountType === 'credit' ? negate(total) : total;
}

const getPendingAmount = ({ amount, instalment }: PrintedRow): Money =>
  multiply(abs(amount), instalment ? instalment.count - instalment.number : 0);

export function computeSummary(spec: StatementSpec) {
  const { openingBalance, creditLimit = '60000.00', rows } = spec;
  const closing = add(openingBalance, getBalanceChange(spec, rows));
  const pending = sum(rows.map(getPendingAmount));
  return {
    closing,
    pending,
    debt: add(closing, pending),
    limit: creditLimit,
    minimum: multiply(creditLimit, 0.0125),
    due: addDays(spec.periodEnd, 20),
  };
}

const bindDay = (day: Day | null) => (pattern?: string) => day && formatDay(day, pattern);
const bindAmount = (amount: Money | null) => (pattern?: string) =>
  amount && formatAmount(amount, pattern);

export function getStatementValues(spec: StatementSpec): Values {
  const { closing, pending, debt, limit, minimum, due } = computeSummary(spec);
  return {
    last4: () => spec.last4,
    start: bindDay(spec.periodStart),
    end: bindDay(spec.periodEnd),
    previousEnd: bindDay(addDays(spec.periodStart, -1)),
    nextEnd: bindDay(addDays(spec.periodEnd, 30)),
    due: bindDay(due),
    opening: bindAmount(spec.openingBalance),
    closing: bindAmount(closing),
    noInterest: bindAmount(closing),
    pending: bindAmount(pending),
    debt: bindAmount(debt),
    limit: bindAmount(limit),
    available: bindAmount(add(limit, negate(debt))),
    minimum: bindAmount(minimum),
    count: (selector) => String(selectRows(spec.rows, selector).length),
    sum: (selector) =>
      formatAmount(abs(sum(selectRows(spec.rows, selector).map((row) => row.amount)))),
  };
}

interface RowContext {
  index: number;
  balance: Money;
  startsDay: boolean;
  endsDay: boolean;
}

export function getRowValues(row: PrintedRow, context: RowContext): Values {
  const { date, amount, instalment } = row;
  const { index, balance, startsDay, endsDay } = context;
  const isForeign = row.kind === 'foreign';
  return {
    date: bindDay(date),
    dateOncePerDay: bindDay(startsDay ? date : null),
    postedDate: bindDay(instalment ? date : addDays(date, 1)),
    purchaseDate: bindDay(instalment ? addDays(date, 20 - 30 * instalment.number) : date),
    time: () => `${10 + (index % 12)}:${10 + ((index * 7) % 50)}`,
    rowNumber: () => String(index + 1),
    reference: (length = '7') => String(982451653 * (index + 7919)).slice(-Number(length)),
    amount: bindAmount(amount),
    out: () => formatAmount(amount, '#;'),
    in: () => formatAmount(amount, ';#'),
    balance: bindAmount(balance),
    dayBalance: bindAmount(endsDay ? balance : null),
    dollars: bindAmount(isForeign ? divide(abs(amount), EXCHANGE_RATE) : null),
    originalAmount: bindAmount(divide(abs(amount), isForeign ? EXCHANGE_RATE : 1)),
    currency: () => (isForeign ? 'USD' : 'MXN'),
    rate: (pesoRate) => (isForeign ? String(EXCHANGE_RATE) : (pesoRate ?? null)),
    planName: () => instalment?.merchant ?? null,
    planTotal: bindAmount(multiply(abs(amount), instalment?.count ?? 1)),
    planPending: bindAmount(getPendingAmount(row)),
    counter: (separator = ' de ') =>
      instalment ? `${instalment.number}${separator}${instalment.count}` : null,
  };
}
