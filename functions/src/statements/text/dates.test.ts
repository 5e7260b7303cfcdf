import { describe, expect, test } from 'vitest';
import { findDates, resolveDate } from './dates';

const readDays = (text) => findDates(text).map(({ date }) => resolveDate(date, '2026-12-31'));

describe('findDates', () => {
  test.each([
    '07/sep',
    '07-sep-26',
    '07 sep 26',
    '7 de septiembre del 2026',
    '07-sept-2026',
    '07/sep./2026',
    'sep. 07',
    'september 7, 2026',
    '07/09/2026',
    '07.09.26',
    '2026-09-07',
  ])('reads %s', (text) => {
    expect(readDays(text)).toEqual(['2026-09-07']);
  });

  test("does not take the next date's day for a year", () => {
    expect(readDays('07 sep 08 sep')).toEqual(['2026-09-07', '2026-09-08']);
  });

  test.each(['1,207.09', '7 marcas', '3 de 12', '45/13'])('finds no date in %s', (text) => {
    expect(readDays(text)).toEqual([]);
  });
});
