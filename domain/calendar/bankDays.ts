import { addDays, dayOfMonth, daysBetween, monthNumberOf, toDate, yearOf, type Day } from '../day';

const FIXED_HOLIDAYS = ['01-01', '05-01', '09-16', '11-02', '12-12', '12-25'];
/** By month, which of its Mondays is a holiday. */
const MONDAY_HOLIDAYS: Record<number, number> = { 2: 1, 3: 3, 11: 3 };
const FIRST_OCTOBER_INAUGURATION = 2024;

/** The Sunday after the church's first full moon of spring. */
function easterOf(year: number): Day {
  const golden = year % 19;
  const century = Math.floor(year / 100);
  const drift = century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25);
  const age = (19 * golden + 15 + drift) % 30;
  const moon = addDays(`${year}-03-21`, age === 29 || (age === 28 && golden > 10) ? age - 1 : age);
  return addDays(moon, 7 - toDate(moon).getDay());
}

export function isBankHoliday(day: Day): boolean {
  const year = yearOf(day);
  const date = day.slice(5);
  const isMonday = toDate(day).getDay() === 1;
  return (
    FIXED_HOLIDAYS.includes(date) ||
    (isMonday && MONDAY_HOLIDAYS[monthNumberOf(day)] === Math.ceil(dayOfMonth(day) / 7)) ||
    (date === '10-01' &&
      year >= FIRST_OCTOBER_INAUGURATION &&
      (year - FIRST_OCTOBER_INAUGURATION) % 6 === 0) ||
    // Good Friday and Holy Thursday.
    [2, 3].includes(daysBetween(day, easterOf(year)))
  );
}

const isWeekend = (day: Day) => toDate(day).getDay() % 6 === 0;

/** A payment that is due while banks are closed may be made on the next business day. */
export function payableUntil(dueDate: Day): Day {
  let day = dueDate;
  while (isWeekend(day) || isBankHoliday(day)) day = addDays(day, 1);
  return day;
}
