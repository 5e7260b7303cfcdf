import { addDays as addDaysToDate } from 'date-fns/addDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** A calendar day, `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;
/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const DAY_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
export const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;
export const DEFAULT_TIME_ZONE = 'America/Mexico_City';
export const DAY_MS = 86_400_000;

const pad = (value: number) => String(value).padStart(2, '0');

export const yearOf = (dayOrMonth: string): number => Number(dayOrMonth.slice(0, 4));
export const monthNumberOf = (dayOrMonth: string): number => Number(dayOrMonth.slice(5, 7));
export const dayOfMonth = (day: Day): number => Number(day.slice(8, 10));
export const monthOf = (day: Day): Month => day.slice(0, 7);

/** Null when there is no such day, as with 31 April. */
export function makeDay(year: number, month: number, date: number): Day | null {
  const day = `${year}-${pad(month)}-${pad(date)}`;
  return isDay(day) ? day : null;
}

export function isDay(text: string): boolean {
  return DAY_PATTERN.test(text) && (dayOfMonth(text) <= 28 || text <= lastDayOf(monthOf(text)));
}

/** Local noon, so that date-fns keeps the day through a daylight-saving change. */
export function toDate(day: Day): Date {
  return new Date(yearOf(day), monthNumberOf(day) - 1, dayOfMonth(day), 12);
}

export function fromDate(date: Date): Day {
  return `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

export const addDays = (day: Day, days: number): Day => fromDate(addDaysToDate(toDate(day), days));

/** Days since 1970, for gaps and look-ups in long lists. */
export function dayNumber(day: Day): number {
  return Date.UTC(yearOf(day), monthNumberOf(day) - 1, dayOfMonth(day)) / DAY_MS;
}

/** Positive when `to` is later. */
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

export function addMonths(month: Month, months: number): Month {
  const index = yearOf(month) * 12 + monthNumberOf(month) - 1 + months;
  return `${Math.floor(index / 12)}-${pad((index % 12) + 1)}`;
}

export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day => dayInMonth(month, 31);
export const rangeOfMonth = (month: Month): DayRange => ({
  from: firstDayOf(month),
  to: lastDayOf(month),
});

/** That day of the month, or the month's last when it is shorter. */
export function dayInMonth(month: Month, date: number): Day {
  return `${month}-${pad(Math.min(date, getDaysInMonth(toDate(firstDayOf(month)))))}`;
}

export function monthsThrough(first: Month, last: Month): Month[] {
  const months: Month[] = [];
  for (let month = first; month <= last; month = addMonths(month, 1)) months.push(month);
  return months;
}

export const isWithin = (day: Day, { from, to }: DayRange): boolean => day >= from && day <= to;

function createClockFormat(timeZone: string): Intl.DateTimeFormat {
  const options = {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    hour12: false,
  } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    // One phone writes the zone, and an older phone or the server may not know its name.
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone: DEFAULT_TIME_ZONE });
  }
}

/** The local day and hour in `timeZone`, or in DEFAULT_TIME_ZONE if that zone is unknown. */
export function getLocalTime(instant: Instant, timeZone: string): { day: Day; hour: number } {
  const text = createClockFormat(timeZone).format(instant);
  const [month, date, year, hour] = text.match(/\d+/g) ?? [];
  return { day: `${year}-${month}-${date}`, hour: Number(hour) % 24 };
}

export const dayAt = (instant: Instant, timeZone: string): Day =>
  getLocalTime(instant, timeZone).day;
