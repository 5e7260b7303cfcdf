import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  firstDayOf,
  lastDayOf,
  monthNumberOf,
  monthOf,
  toDate,
  type Day,
} from '@alcorte/domain/day';
import { monthsLater } from '@alcorte/domain/calendar/cycle';
import { getISODay } from 'date-fns/getISODay';
import type { CalendarUnit, Period } from '../query';

/** The lower bound of a period that has no start. */
export const EARLIEST_DAY: Day = '1970-01-01';

const MONTH_COUNTS = { month: 1, twoMonths: 2, quarter: 3, halfYear: 6, year: 12 };
const DAY_COUNTS = { day: 1, week: 7, halfMonth: 15 };

/** The calendar unit that contains `day`, moved by `offset` units. Weeks start on Monday. */
export function getUnitPeriod(unit: CalendarUnit, day: Day, offset = 0): Period {
  if (unit === 'day') return { unit, from: addDays(day, offset), to: addDays(day, offset) };
  if (unit === 'week' || unit === 'weekend') {
    const monday = addDays(day, 1 - getISODay(toDate(day)) + 7 * offset);
    return { unit, from: addDays(monday, unit === 'week' ? 0 : 5), to: addDays(monday, 6) };
  }
  if (unit === 'halfMonth') {
    const halfIndex = (dayOfMonth(day) > 15 ? 1 : 0) + offset;
    const month = addMonths(monthOf(day), Math.floor(halfIndex / 2));
    return halfIndex % 2 === 0
      ? { unit, from: firstDayOf(month), to: dayInMonth(month, 15) }
      : { unit, from: dayInMonth(month, 16), to: lastDayOf(month) };
  }
  const monthCount = MONTH_COUNTS[unit];
  const firstMonth = addMonths(
    monthOf(day),
    offset * monthCount - ((monthNumberOf(day) - 1) % monthCount),
  );
  return {
    unit,
    from: firstDayOf(firstMonth),
    to: lastDayOf(addMonths(firstMonth, monthCount - 1)),
  };
}

/** The `count` units that end on `today`. Null for weekends, which are not contiguous. */
export function getRollingPeriod(unit: CalendarUnit, count: number, today: Day): Period | null {
  if (unit === 'weekend') return null;
  if (unit === 'day' || unit === 'week' || unit === 'halfMonth') {
    return { from: addDays(today, 1 - count * DAY_COUNTS[unit]), to: today };
  }
  const monthCount = count * MONTH_COUNTS[unit];
  return {
    from: addDays(monthsLater(today, -monthCount), 1),
    to: today,
    finishedMonths: {
      from: getUnitPeriod('month', today, -monthCount).from,
      to: getUnitPeriod('month', today, -1).to,
    },
  };
}

/** The period of the same kind or length that ends just before `period`. */
export function getPreviousPeriod({ unit, from, to }: Period): Period {
  if (unit) return getUnitPeriod(unit, from, -1);
  return { from: addDays(from, -1 - daysBetween(from, to)), to: addDays(from, -1) };
}
