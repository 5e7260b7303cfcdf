import { put, type Change } from '../changes';
import { addDays, dayOfMonth, daysBetween, monthOf, type Day } from '../day';
import type { Account } from '../entities/account';
import type { Recurring } from '../entities/recurring';
import type { StatementImport } from '../entities/statementImport';
import { compareText, groupBy } from '../lists';
import { divide, sum, type Money } from '../money';
import { periodsAfter, RHYTHMS, SLACK_DAYS } from './cadence';
import { areAlike, sizeOf } from './runs';
import { expectedDays, type Series } from './series';

/** A charge made just before a statement closes is often printed on the next one. */
const POSTING_DAYS = 2;

export interface RecurringCharge extends Series, Recurring {
  /** The data shows that an expected charge was not made, or the account is archived. */
  lapsed: boolean;
}

interface RecurringContext {
  accounts: readonly Account[];
  /** The stored confirmations and dismissals. */
  answers: readonly Recurring[];
  imports: readonly Pick<StatementImport, 'accountId' | 'status' | 'periodEnd'>[];
  /** The last day that any row or statement covers. */
  dataThrough: Day | null;
  today: Day;
}

function fallsOnBeat(day: Day, { cadence, last }: Series): boolean {
  const periods = Math.round((daysBetween(last.date, day) * RHYTHMS[cadence].perYear) / 365);
  const beat = periodsAfter(last.date, cadence, periods, dayOfMonth(last.date));
  return Math.abs(daysBetween(beat, day)) <= SLACK_DAYS;
}

/** An answer follows its plan through a new price or a new billing day, though not both at once. */
function likeness(answer: Recurring, series: Series): number {
  if (answer.merchantKey !== series.merchantKey || answer.cadence !== series.cadence) return 0;
  const answered = sizeOf(answer.amount);
  const sizes = series.rows.map(({ amount }) => sizeOf(amount));
  const price = sizes.includes(answered)
    ? 4
    : sizes.some((size) => areAlike(size, answered))
      ? 2
      : 0;
  return price + Number(fallsOnBeat(answer.nextDate, series));
}

function answersBySeries(all: readonly Series[], answers: readonly Recurring[]) {
  const matched = new Map<Series, Recurring>();
  const unused = new Set(answers);
  const pairs = answers
    .flatMap((answer) => all.map((series) => ({ answer, series, score: likeness(answer, series) })))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  for (const { answer, series } of pairs) {
    if (!matched.has(series) && unused.delete(answer)) matched.set(series, answer);
  }
  return matched;
}

/** Whether `series` restarts, at a similar amount, a dismissed series that ended before it. */
function resumesDismissedSeries(series: Series, answers: Map<Series, Recurring>): boolean {
  return [...answers].some(
    ([earlier, { status }]) =>
      status === 'dismissed' &&
      earlier.merchantKey === series.merchantKey &&
      areAlike(sizeOf(earlier.amount), sizeOf(series.amount)) &&
      series.rows.every(({ date }) => date > earlier.last.date),
  );
}

/** Plans at a merchant are numbered, so neither a new charge nor a new price changes an id. */
function claimId({ cadence, merchantKey }: Series, taken: Set<string>): string {
  for (let number = 1; ; number++) {
    const id = `${cadence}-${merchantKey.replace(/\//g, '-')}-${number}`;
    if (taken.has(id)) continue;
    taken.add(id);
    return id;
  }
}

/** Measures up to the account's last statement, so a missing upload is not a cancellation. */
function hasLapsed({ cadence, last }: Series, context: RecurringContext): boolean {
  if (context.accounts.some(({ id, archived }) => id === last.accountId && archived)) return true;
  const lastPeriodEnd = context.imports
    .filter(({ accountId, status }) => accountId === last.accountId && status === 'confirmed')
    .flatMap(({ periodEnd }) => periodEnd ?? [])
    .sort()
    .at(-1);
  const elapsedDays = daysBetween(last.date, lastPeriodEnd ?? context.dataThrough ?? last.date);
  return elapsedDays > RHYTHMS[cadence].longest + SLACK_DAYS + POSTING_DAYS;
}

const firstMonth = ({ rows, last }: Series) => monthOf((rows[0] ?? last).date);

/** Joins each series with its stored answer and next date. Sorted by `nextDate`. */
export function listRecurringCharges(
  allSeries: readonly Series[],
  context: RecurringContext,
): RecurringCharge[] {
  const answers = answersBySeries(allSeries, context.answers);
  const usedIds = new Set(context.answers.map(({ id }) => id));
  return [...allSeries]
    .sort(
      (a, b) => compareText(firstMonth(a), firstMonth(b)) || sizeOf(a.amount) - sizeOf(b.amount),
    )
    .map((series) => ({
      ...series,
      id: answers.get(series)?.id ?? claimId(series, usedIds),
      status:
        answers.get(series)?.status ??
        (resumesDismissedSeries(series, answers) ? 'dismissed' : 'suggested'),
      lapsed: hasLapsed(series, context),
      nextDate: nextDateOf(series, context.today),
    }))
    .sort((a, b) => compareText(a.nextDate, b.nextDate) || compareText(a.id, b.id));
}

function nextDateOf(series: Series, today: Day): Day {
  const from = series.last.date > today ? series.last.date : today;
  const to = addDays(from, RHYTHMS[series.cadence].longest + 1);
  return expectedDays(series, { from, to })[0] ?? to;
}

export function answerCharge(charge: RecurringCharge, status: Recurring['status']): Change {
  const { id, merchantKey, amount, cadence, nextDate } = charge;
  return put('recurring', { id, merchantKey, amount, cadence, nextDate, status });
}

export const isActiveCharge = ({ status, lapsed }: RecurringCharge): boolean =>
  status !== 'dismissed' && !lapsed;

interface RecurringCost {
  currency: string;
  monthly: Money;
  yearly: Money;
}

/** Sums the active charges, one total for each currency. */
export function sumRecurringCosts(charges: readonly RecurringCharge[]): RecurringCost[] {
  const chargesByCurrency = groupBy(charges.filter(isActiveCharge), ({ currency }) => currency);
  return [...chargesByCurrency].map(([currency, currencyCharges]) => {
    const yearly = sum(currencyCharges.map(({ yearlyCost }) => yearlyCost));
    return { currency, yearly, monthly: divide(yearly, 12) };
  });
}
