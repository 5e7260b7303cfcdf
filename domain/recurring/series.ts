import { dayOfMonth, lastDayOf, monthOf, type Day, type DayRange } from '../day';
import type { Cadence } from '../entities/recurring';
import type { Transaction } from '../entities/transaction';
import { flowReader, type Books } from '../ledger/totals';
import { groupBy, indexById } from '../lists';
import { abs, compare, multiply, type Money } from '../money';
import { periodsAfter, RHYTHMS } from './cadence';
import { plansAt } from './merchantPlans';
import { MIN_CHARGES, type Run } from './runs';

/** Enough for three yearly charges, the last of them almost a year old. */
export const RECURRING_MONTHS = 37;

interface PriceRise {
  from: Money;
  to: Money;
  /** The last charge at the old price and the first at the new one. */
  before: Transaction;
  after: Transaction;
}

/** Charges that repeat at one merchant. Amounts have no sign. */
export interface Series {
  merchantKey: string;
  name: string;
  currency: string;
  cadence: Cadence;
  /** The latest price. */
  amount: Money;
  yearlyCost: Money;
  /** Oldest first. */
  rows: Transaction[];
  last: Transaction;
  rise: PriceRise | null;
}

/** Only a price that had held can rise: a bill that always varies is not news. */
function latestRise(rows: Transaction[], last: Transaction): PriceRise | null {
  const index = rows.map(({ amount }) => amount !== last.amount).lastIndexOf(true);
  const [earlier, before, after] = [rows[index - 1], rows[index], rows[index + 1]];
  if (!before || !after) return null;
  const held = earlier ? earlier.amount === before.amount : after !== last;
  const [from, to] = [abs(before.amount), abs(after.amount)];
  return held && compare(to, from) > 0 ? { from, to, before, after } : null;
}

function seriesOf({ cadence, charges }: Run, currency: string): Series[] {
  const rows = charges.map(({ row }) => row);
  const last = rows.at(-1);
  if (!last) return [];
  const amount = abs(last.amount);
  return [
    {
      merchantKey: last.merchantKey,
      name: last.description,
      currency,
      cadence,
      amount,
      yearlyCost: multiply(amount, RHYTHMS[cadence].perYear),
      rows,
      last,
      rise: latestRise(rows, last),
    },
  ];
}

/** Returns every series in `rows`, lapsed or not. `rows` may be in any order. */
export function detectSeries(rows: readonly Transaction[], books: Books): Series[] {
  if (rows.length < MIN_CHARGES) return [];
  const getFlow = flowReader(books);
  const accountsById = indexById(books.accounts);
  const charges = rows.filter(
    (row) =>
      row.merchantKey !== '' &&
      row.instalment === null &&
      row.categoryId !== 'cash' &&
      getFlow(row) === 'spending',
  );
  const chargesByCurrency = groupBy(charges, (row) => accountsById.get(row.accountId)?.currency);

  return [...chargesByCurrency].flatMap(([currency, currencyCharges]) => {
    if (!currency) return [];
    const chargesByMerchant = groupBy(currencyCharges, (row) => row.merchantKey);
    return [...chargesByMerchant.values()]
      .flatMap(plansAt)
      .flatMap((run) => seriesOf(run, currency));
  });
}

/** The days in the range on which a charge after the last seen one is expected. */
export function expectedDays({ cadence, rows, last }: Series, { from, to }: DayRange): Day[] {
  const recent = last.date === lastDayOf(monthOf(last.date)) ? rows.slice(-MIN_CHARGES) : [last];
  const billingDay = Math.max(...recent.map(({ date }) => dayOfMonth(date)));
  const days: Day[] = [];
  for (let periods = 1; ; periods++) {
    const day = periodsAfter(last.date, cadence, periods, billingDay);
    if (day > to) return days;
    if (day >= from) days.push(day);
  }
}
