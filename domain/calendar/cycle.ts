import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  isWithin,
  monthOf,
  monthsThrough,
  type Day,
  type DayRange,
} from '../day';
import type { Account } from '../entities/account';
import type { Anchor } from '../entities/anchor';
import { compareText } from '../lists';

const USUAL_DAYS_TO_PAY = 20;

interface CycleDate {
  day: Day;
  estimated: boolean;
}

/** Dates drift by a few days from one statement to the next, but never by half a month. */
export const isSameCycle = (a: Day, b: Day): boolean => Math.abs(daysBetween(a, b)) < 14;

export const monthsLater = (day: Day, months: number): Day =>
  dayInMonth(addMonths(monthOf(day), months), dayOfMonth(day));

/** An account's statements, oldest first. */
export function statementsOf({ id }: Account, anchors: readonly Anchor[]): Anchor[] {
  return anchors
    .filter(
      ({ accountId, importId, dueDate }) => accountId === id && (importId ?? dueDate) !== null,
    )
    .sort((a, b) => compareText(a.day, b.day) || a.createdAt - b.createdAt);
}

/** The printed dates in the range, and an estimate for each cycle that has none. */
function cycleDates(printed: Day[], usualDay: number | null, range: DayRange): CycleDate[] {
  const newest = printed.at(-1);
  const date = usualDay ?? (newest && dayOfMonth(newest));
  const estimates = monthsThrough(monthOf(range.from), monthOf(range.to))
    .flatMap((month) => (date ? dayInMonth(month, date) : []))
    .filter((day) => !printed.some((known) => isSameCycle(known, day)));
  return [...new Set([...printed, ...estimates])]
    .filter((day) => isWithin(day, range))
    .sort()
    .map((day) => ({ day, estimated: !printed.includes(day) }));
}

export function closingDates(account: Account, statements: Anchor[], range: DayRange): CycleDate[] {
  const printed = statements.map(({ day }) => day);
  return cycleDates(printed, account.statementDay, range);
}

export function dueDates(account: Account, statements: Anchor[], range: DayRange): CycleDate[] {
  const printed = statements.flatMap(({ dueDate }) => dueDate ?? []);
  return cycleDates(printed, account.dueDay, range);
}

/** When the statement that is due on that day closed. */
export function closingBefore(dueDate: Day, account: Account, statements: Anchor[]): Day {
  const range = { from: addDays(dueDate, -31), to: addDays(dueDate, -1) };
  return (
    closingDates(account, statements, range).at(-1)?.day ?? addDays(dueDate, -USUAL_DAYS_TO_PAY)
  );
}
