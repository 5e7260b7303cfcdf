import { expect, test, vi } from 'vitest';
import { addDays, addMonths, dayAt, dayInMonth, makeDay } from './day';
import { formatDay, formatRange } from './dayText';

test.each(['America/Mexico_City', 'Pacific/Kiritimati'])(
  'a day stays the same day in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(formatDay('2026-03-01', 'es', 'long')).toBe('1 de marzo de 2026');
    expect(addDays('2026-03-01', -1)).toBe('2026-02-28');
    vi.unstubAllEnvs();
  },
);

test('the evening of 31 March in Mexico City is in March', () => {
  expect(dayAt(Date.parse('2026-04-01T01:30:00Z'), 'America/Mexico_City')).toBe('2026-03-31');
});

test('an unknown time zone falls back to Mexico City', () => {
  expect(dayAt(Date.parse('2026-04-01T01:30:00Z'), 'GMT-06:00')).toBe('2026-03-31');
});

test('day 31 falls on the last day of a shorter month', () => {
  const months = ['2026-01', '2026-02', '2028-02', '2026-04'];
  expect(months.map((month) => dayInMonth(month, 31))).toEqual([
    '2026-01-31',
    '2026-02-28',
    '2028-02-29',
    '2026-04-30',
  ]);
  expect(makeDay(2026, 4, 31)).toBeNull();
});

test('months and ranges cross the new year', () => {
  expect(addMonths('2026-01', -1)).toBe('2025-12');
  expect(formatRange({ from: '2025-12-15', to: '2026-01-14' }, 'es')).toBe(
    '15 dic 2025 – 14 ene 2026',
  );
});
