import {
  addDays,
  addMonths,
  dayOfMonth,
  makeDay,
  monthNumberOf,
  monthOf,
  yearOf,
  type Day,
} from '@alcorte/domain/day';
import type { Language } from '@alcorte/domain/text';
import type { CalendarUnit, Period } from '../query';
import { getUnitPeriod } from './calendarUnits';
import { getMonthNumber, getWeekdayIndex } from './periodWords';

/** The capture groups of a period rule's pattern. */
export type Groups = (string | undefined)[];

const ORDINAL_PREFIXES = [/^(?:pri|fir|1)/, /^(?:se|2)/, /^(?:t|3)/, /^(?:cu|fo|4)/];

export const parseCount = (text = '') => Number(text) || (/par|couple/.test(text) ? 2 : 1);
/** -1 for "last". */
export const parseOrdinalIndex = (text = '') =>
  ORDINAL_PREFIXES.findIndex((prefix) => prefix.test(text));
export const toPeriod = (from: Day | null, to: Day | null) =>
  from && to && from <= to ? { from, to } : null;
export const toUnitPeriod = (unit: CalendarUnit, day: Day | null) =>
  day ? getUnitPeriod(unit, day) : null;

function parseYear(text: string, today: Day): number {
  if (/^\d+$/.test(text)) return 2000 + (Number(text) % 100);
  return yearOf(today) - (/pasado|last/.test(text) ? 1 : 0);
}

/** Without `year`, the latest such month that has begun. Without `month`, the latest such date. */
export function resolveDay(today: Day, date = '1', month?: string, year?: string): Day | null {
  const dayNumber = Number(date) || 1;
  if (month === undefined) {
    const latestMonth = addMonths(monthOf(today), dayNumber > dayOfMonth(today) ? -1 : 0);
    return makeDay(yearOf(latestMonth), monthNumberOf(latestMonth), dayNumber);
  }
  const monthNumber = Number(month) || getMonthNumber(month);
  const defaultYear = yearOf(today) - (monthNumber > monthNumberOf(today) ? 1 : 0);
  return makeDay(year ? parseYear(year, today) : defaultYear, monthNumber, dayNumber);
}

/** Spanish puts the day first. English allows both orders, so 11/03 is ambiguous and yields null. */
export function resolveNumericDate(
  [first, second, year]: Groups,
  today: Day,
  language: Language,
): Period | null {
  const dayFirst = resolveDay(today, first, second, year);
  const monthFirst = language === 'en' ? resolveDay(today, second, first, year) : null;
  const isAmbiguous = dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
  return isAmbiguous ? null : toUnitPeriod('day', dayFirst ?? monthFirst);
}

export function resolveDateRange(
  today: Day,
  [firstDate, lastDate, month, year]: Groups,
): Period | null {
  const from = resolveDay(today, firstDate, month, year);
  return toPeriod(from, from && makeDay(yearOf(from), monthNumberOf(from), Number(lastDate)));
}

export function resolveMonthPart(
  [ordinal, part = '', month, year]: Groups,
  today: Day,
): Period | null {
  const firstDay = resolveDay(today, '1', month, year);
  if (!firstDay) return null;
  const index = parseOrdinalIndex(ordinal);
  if (!/semana|week/.test(part))
    return index > 1 ? null : getUnitPeriod('halfMonth', firstDay, Math.abs(index));
  const from =
    index < 0 ? addDays(getUnitPeriod('month', firstDay).to, -6) : addDays(firstDay, 7 * index);
  return { from, to: addDays(from, 6) };
}

export function resolveYearPart(
  unit: CalendarUnit,
  index: number,
  year: string | undefined,
  today: Day,
) {
  if (index < 0) return null;
  const period = getUnitPeriod(unit, `${parseYear(year ?? '', today)}-01-01`, index);
  return year || period.from <= today
    ? period
    : getUnitPeriod(unit, `${yearOf(today) - 1}-01-01`, index);
}

export function resolveWeekday([prefix, name, suffix]: Groups, today: Day): Period {
  const day = addDays(getUnitPeriod('week', today).from, getWeekdayIndex(name));
  const isInLastWeek = day > today || (day === today && (prefix ?? suffix) !== undefined);
  return getUnitPeriod('day', day, isInLastWeek ? -7 : 0);
}

export function getLatestWeekend(today: Day): Period {
  const weekend = getUnitPeriod('weekend', today);
  return weekend.from <= today ? weekend : getUnitPeriod('weekend', today, -1);
}
