import { expect, test } from 'vitest';
import { createSearch } from './search';

const TEXTS = [
  'Cinépolis',
  'Farmacias Guadalajara',
  'Farmacia del Ahorro',
  'Taquería El Güero',
  'Oxxo 4821',
  '7-Eleven',
  "McDonald's",
  'H&M',
  'Walmart -1234.50',
  'Uber',
  'Uber Eats',
  'Netflix',
  'Smart Fit',
  'Mercado Libre',
];
const findTexts = (query) => createSearch((text) => text).find([TEXTS], query);

test.each([
  ['CINEPOLIS', 'Cinépolis'],
  ['guero', 'Taquería El Güero'],
  ['Taqueri\u0301a', 'Taquería El Güero'],
])('%s matches regardless of case and accents', (query, expected) => {
  expect(findTexts(query)).toEqual([expected]);
});

test.each([
  ['farmacia guadalajra', 'Farmacias Guadalajara'],
  ['sinepolis', 'Cinépolis'],
  ['wallmart', 'Walmart -1234.50'],
  ['netlfix', 'Netflix'],
  ['oxo', 'Oxxo 4821'],
  ['ubre eats', 'Uber Eats'],
])('the typo in %s is corrected', (query, expected) => {
  expect(findTexts(query)).toEqual([expected]);
});

test.each([
  ['mcdonalds', "McDonald's"],
  ['McDonald’s', "McDonald's"],
  ['7eleven', '7-Eleven'],
  ['7 eleven', '7-Eleven'],
  ['h&m', 'H&M'],
  ['smartfit', 'Smart Fit'],
  ['mercadolibre', 'Mercado Libre'],
  ['ubereats', 'Uber Eats'],
])('%s matches regardless of punctuation and spacing', (query, expected) => {
  expect(findTexts(query)).toEqual([expected]);
});

test('every term must match, in any order', () => {
  expect(findTexts('  eats uber ')).toEqual(['Uber Eats']);
});

test('an amount matches as it is displayed', () => {
  expect(findTexts('−$1,234.50')).toEqual(['Walmart -1234.50']);
});

test('a number is never corrected', () => {
  expect(findTexts('4812')).toEqual([]);
});

test.each(['gasolina', 'renta', '.*', '(['])('the unrelated query %s matches nothing', (query) => {
  expect(findTexts(query)).toEqual([]);
});

test('an empty query returns every item in order', () => {
  expect(findTexts('')).toEqual(TEXTS);
});

test('a replaced group is searched with its new contents', () => {
  const search = createSearch((text) => text);
  search.find([['Netflix']], 'netflix');
  expect(search.find([['Spotify']], 'netflix')).toEqual([]);
});
