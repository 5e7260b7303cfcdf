import { listCoveredMonths } from '@alcorte/domain/imports/coverage';
import { expect, test } from 'vitest';

function listMissingMonths(periods, today) {
  const imports = periods.map(([periodStart, periodEnd]) => ({ periodStart, periodEnd }));
  return listCoveredMonths(imports, today)
    .filter(({ covered }) => !covered)
    .map(({ month }) => month);
}

test('a month between two statements is missing', () => {
  const periods = [
    ['2026-03-01', '2026-03-31'],
    ['2026-05-01', '2026-05-31'],
  ];
  expect(listMissingMonths(periods, '2026-06-10')).toEqual(['2026-04']);
});

test.each([
  ['2026-07-04', []],
  ['2026-07-05', ['2026-06']],
])('on %s, a card that closes on the 4th is missing %j', (today, expected) => {
  expect(listMissingMonths([['2026-05-05', '2026-06-04']], today)).toEqual(expected);
});

test('a closing date that drifts around mid-month leaves no month missing', () => {
  const periods = [
    ['2026-01-15', '2026-02-13'],
    ['2026-02-14', '2026-03-16'],
    ['2026-03-17', '2026-04-14'],
  ];
  expect(listMissingMonths(periods, '2026-04-20')).toEqual([]);
});
