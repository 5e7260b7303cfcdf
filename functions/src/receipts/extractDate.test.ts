import { expect, test } from 'vitest';
import { extractDate } from './extractDate';
import { normalizeLine } from './normalizeLine';

const TODAY = '2027-01-08';
const extractFromText = (text) => extractDate(normalizeLine(text).split(' | '), TODAY);

test.each([
  '03/12/2026',
  '3/12/26',
  '03-12-26 14:32',
  '03.12.2026',
  '03 / 12 / 2026',
  '2026-12-03T14:32:10',
  '2026/12/0314:32',
  '03/12/202614:32',
  '03/12/2614:32',
  '03/12/269:32',
  '03/12/26-14:32',
  '14:3203/12/26',
  '4471203 103/12/2026 14:32',
  '03/1272026 14:32',
  '03112/2026',
  '03/12/2D26',
  'Fecha:O3/12/2O26',
  'TR#123403/12/26 14:32',
  '03/12/261432',
  'CORTE: 12 CAJA: 1 03/12/26',
  'Promociones en tienda | 03/12/26 | 14:32',
  'HASTA PRONTO 03/12/26 14:32',
  '83/12/2826',
  '03/12/20 26 14:32',
  'FECHA 03DIC26 HORA 14:32',
  '03DIC2614:32',
  '03/D1C/2026',
  '03-dic.-2026',
  "03 Dec'26 14:32",
  'DIC 03, 2026',
  'CAJA 12 DIC 03 2026',
  'DEC 03 26 14:32',
  'Jueves, 3 de diciembre del 2026',
  'EXPEDIDO EN CDMX A 3 DE DICIEMBRE DE 2026',
  'FECHA: 031226',
  'FECHA: 20261203',
  '03/12/2026 02:32 a',
])('parses %s', (text) => {
  expect(extractFromText(text)).toBe('2026-12-03');
});

test('parses the year 20 fused with a time', () => {
  expect(extractFromText('03/12/2014:32')).toBe('2020-12-03');
});

test('uses month-first order when day-first is impossible', () => {
  expect(extractFromText('12/23/2026 2:32 PM')).toBe('2026-12-23');
});

test('uses month-first order when a date with a month name agrees', () => {
  expect(extractFromText('4/3/2026 1:10:00 PM | 03-Abr-2026')).toBe('2026-04-03');
});

test('uses month-first order when day-first is in the future', () => {
  expect(extractFromText('1/5/2027 2:32 PM')).toBe('2027-01-05');
});

test.each([
  ['an invoice deadline', 'Fecha límite para facturar: 31/12/2026 23:59'],
  ['a wrapped deadline', 'Puede facturar hasta el | 31/12/2026'],
  ['a promotion period', 'Del 01/11/26 al 15/12/26'],
  ['a points expiry', 'Tus puntos vencen el 31-DIC-26'],
  ['a street name', 'AV. 16 DE SEPTIEMBRE 2020'],
  ['a membership date', 'SOCIO DESDE 04/05/2019'],
  ['a parking entry', 'Entrada: 02/12/26 21:04'],
])('prefers the purchase date to %s', (_title, text) => {
  expect(extractFromText(`${text} | GRACIAS | 03/12/26 14:32`)).toBe('2026-12-03');
});

test('uses the opening date of a restaurant bill that closes after midnight', () => {
  expect(extractFromText('03/12/2026 10:32:10 PM 04/12/2026 12:20:45 AM')).toBe('2026-12-03');
});

test.each([
  ['a deadline alone', 'Facture antes del 31/12/2026'],
  ['the end of a range', 'Vigencia del 1 al 31/12/2026'],
  ['a future date', '25/03/2027 14:32'],
  ['an invalid date', '31/04/2026'],
  ['a software version', 'Version 03.12.21'],
  ['a phone number', 'TEL 55-12-10-11-24'],
  ['a card expiry', '************4821 12/26'],
  ['an item', '2 MAYO 25.50'],
  ['two equally likely dates', '03/11/2026 | 09/12/2026'],
])('returns null for %s', (_title, text) => {
  expect(extractFromText(text)).toBeNull();
});
