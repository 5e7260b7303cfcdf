import {
  addDays,
  addMonths,
  makeDay,
  monthNumberOf,
  monthOf,
  monthsThrough,
  yearOf,
  type Day,
} from '@alcorte/domain/day';
import { countBy, maxBy } from '../numbers';
import type { StatementDates } from '../summary/period';
import type { Entry } from '../tables/entries';
import { resolveDate, swapDayAndMonth, swapDayAndYear, type PrintedDate } from '../text/dates';

export interface EntryDates {
  /** Null when the printed date doesn't exist or nothing gives its year. */
  operation: Day | null;
  posting: Day | null;
}

const MAX_DAYS_AFTER_PERIOD = 10;
const MAX_DAYS_BEFORE_PERIOD = 62;
/** Purchases take a few days to post, so most rows fall within this margin. */
const USUAL_DAYS_BEFORE_PERIOD = 7;
const USUAL_PERIOD_DAYS = 30;

/** Returns a predicate for plausible row dates. With no period, it accepts every date. */
export function createPlausibleDatePredicate(
  { periodStart, periodEnd }: StatementDates,
  margin: 'usual' | 'widest',
): (day: Day | null) => boolean {
  if (!periodEnd) return (day) => day !== null;
  const daysBefore = margin === 'usual' ? USUAL_DAYS_BEFORE_PERIOD : MAX_DAYS_BEFORE_PERIOD;
  const from = addDays(periodStart ?? addDays(periodEnd, -USUAL_PERIOD_DAYS), -daysBefore);
  const to = addDays(periodEnd, MAX_DAYS_AFTER_PERIOD);
  return (day) => day !== null && day >= from && day <= to;
}

/** Rows that print only the day take the month that keeps them in the period and in order. */
function resolveDaysOnly(entries: readonly Entry[], { periodStart, periodEnd }: StatementDates) {
  if (!periodEnd) return entries.map(() => ({ operation: null, posting: null }));
  const monthBefore = `${addMonths(monthOf(periodEnd), -1)}${periodEnd.slice(7)}`;
  const months = monthsThrough(monthOf(periodStart ?? monthBefore), monthOf(periodEnd));
  const isInPeriod = (day: Day) =>
    day <= periodEnd && (periodStart ? day >= periodStart : day > monthBefore);
  let previous = '';
  return entries.map(({ date }) => {
    const days = months.flatMap((m) => makeDay(yearOf(m), monthNumberOf(m), date.day) ?? []);
    const inPeriod = days.filter(isInPeriod);
    const operation = inPeriod.find((day) => day >= previous) ?? inPeriod.at(-1) ?? days[0] ?? null;
    previous = operation ?? previous;
    return { operation, posting: null };
  });
}

/** Gives each entry its year, and reads numeric dates in the order that fits the period best. */
export function resolveEntryDates(
  entries: readonly Entry[],
  dates: StatementDates,
  prefersMonthFirst = false,
): EntryDates[] {
  if (countBy(entries, ({ date }) => date.month === null) * 2 > entries.length) {
    return resolveDaysOnly(entries, dates);
  }
  const latest = dates.reference && addDays(dates.reference, MAX_DAYS_AFTER_PERIOD);
  // Where most rows have no year, a number after the month starts the description.
  const hasYears = countBy(entries, ({ date }) => date.year) * 2 >= entries.length;
  const resolveAll = (reorder: (date: PrintedDate) => PrintedDate) =>
    entries.map(({ date, postingDate }) => ({
      operation: resolveDate(reorder(hasYears ? date : { ...date, year: null }), latest),
      posting: postingDate && resolveDate(reorder(postingDate), latest),
    }));
  const isPlausible = createPlausibleDatePredicate(dates, 'usual');
  const countPlausible = (all: EntryDates[]) => countBy(all, (day) => isPlausible(day.operation));
  const dayFirst = resolveAll((date) => date);
  if (!prefersMonthFirst && countPlausible(dayFirst) === entries.length) return dayFirst;

  const monthFirst = resolveAll(swapDayAndMonth);
  const orders = prefersMonthFirst ? [monthFirst, dayFirst] : [dayFirst, monthFirst];
  return maxBy([...orders, resolveAll(swapDayAndYear)], countPlausible) ?? dayFirst;
}
