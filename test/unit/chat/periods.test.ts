import { expect, test } from 'vitest';
import { extractPeriods } from '../../../functions/src/chat/parsing/extractPeriods';
import { tokenize } from '../../../functions/src/chat/parsing/tokenize';

/** A Friday, so that most relative periods cross the year boundary. */
const TODAY = '2027-01-08';

function listRanges(phrase, language = 'es') {
  const { text, periods } = extractPeriods(tokenize(phrase).join(' '), TODAY, language);
  return [...text.matchAll(/@(\d+)/g)].map(
    ([, index]) => `${periods[index].from} ${periods[index].to}`,
  );
}

test.each([
  ['el mes pasado', '2026-12-01 2026-12-31'],
  ['en enero', '2027-01-01 2027-01-31'],
  ['en febrero', '2026-02-01 2026-02-28'],
  ['febrero de 2024', '2024-02-01 2024-02-29'],
  ['enero del año pasado', '2026-01-01 2026-01-31'],
  ['esta quincena', '2027-01-01 2027-01-15'],
  ['la quincena pasada', '2026-12-16 2026-12-31'],
  ['la quincena antepasada', '2026-12-01 2026-12-15'],
  ['la primera quincena del mes pasado', '2026-12-01 2026-12-15'],
  ['la última semana de noviembre', '2026-11-24 2026-11-30'],
  ['la semana pasada', '2026-12-28 2027-01-03'],
  ['el finde', '2027-01-02 2027-01-03'],
  ['el viernes pasado', '2027-01-01 2027-01-01'],
  ['antier', '2027-01-06 2027-01-06'],
  ['del 20 de diciembre al 5 de enero', '2026-12-20 2027-01-05'],
  ['del 20 de nov a la fecha', '2026-11-20 2027-01-08'],
  ['de marzo a mayo de 2025', '2025-03-01 2025-05-31'],
  ['últimos 10 días', '2026-12-30 2027-01-08'],
  ['últimos tres meses', '2026-10-09 2027-01-08'],
  ['el trimestre pasado', '2026-10-01 2026-12-31'],
  ['el tercer trimestre', '2026-07-01 2026-09-30'],
  ['03/11/26', '2026-11-03 2026-11-03'],
  ['2026-11', '2026-11-01 2026-11-30'],
  ['since Dec 24, 2026', '2026-12-24 2027-01-08'],
])('%s is %s', (phrase, expectedRange) => {
  expect(listRanges(phrase)).toEqual([expectedRange]);
});

test('one year applies to both months before it', () => {
  expect(listRanges('marzo y abril de 2025')).toEqual([
    '2025-03-01 2025-03-31',
    '2025-04-01 2025-04-30',
  ]);
});

test('an English numeric date with two valid readings is not a period', () => {
  expect(listRanges('on 11/03', 'en')).toEqual([]);
});
