import { expect, it } from 'vitest';
import { addDays } from '../day';
import { isBankHoliday, payableUntil } from './bankDays';

it.each([
  [2025, '01-01 02-03 03-17 04-17 04-18 05-01 09-16 11-02 11-17 12-12 12-25'],
  [2026, '01-01 02-02 03-16 04-02 04-03 05-01 09-16 11-02 11-16 12-12 12-25'],
  [2027, '01-01 02-01 03-15 03-25 03-26 05-01 09-16 11-02 11-15 12-12 12-25'],
  [2030, '01-01 02-04 03-18 04-18 04-19 05-01 09-16 10-01 11-02 11-18 12-12 12-25'],
])('lists the bank holidays of %i', (year, expected) => {
  const days = Array.from({ length: 365 }, (_, index) => addDays(`${year}-01-01`, index));
  expect(days.filter(isBankHoliday).map((day) => day.slice(5))).toEqual(expected.split(' '));
});

it.each([
  ['a business day', '2026-04-01', '2026-04-01'],
  ['Holy Thursday', '2026-04-02', '2026-04-06'],
  ['a Saturday before a Monday holiday', '2026-03-14', '2026-03-17'],
])('gives the last day to pay a bill due on %s', (_name, dueDate, expected) => {
  expect(payableUntil(dueDate)).toBe(expected);
});
