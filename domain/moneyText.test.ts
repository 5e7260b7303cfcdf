import { expect, test } from 'vitest';
import { negate, sum, toMoney } from './money';
import { formatMoney, parseMoney } from './moneyText';

test('sums are exact, halves round up and zero has no sign', () => {
  expect(sum(['0.10', '0.20'])).toBe('0.30');
  expect(toMoney('1.005')).toBe('1.01');
  expect([toMoney('-0.001'), negate('0.00')]).toEqual(['0.00', '0.00']);
});

test.each([
  ['1,234.50', '1234.50'],
  ['$1234.5', '1234.50'],
  ['12,50', '12.50'],
  ['1,234', '1234.00'],
  ['1.234,50', '1234.50'],
  ['1\u00a0234,50', '1234.50'],
  ["1'234,567.80", '1234567.80'],
  [' $ 85.50 MXN ', '85.50'],
  ['.5', '0.50'],
  ['−$20', '-20.00'],
  ['(85.50)', '-85.50'],
])('reads %s as %s', (typed, amount) => {
  expect(parseMoney(typed)).toEqual({ ok: true, amount });
});

test.each([
  [' ', 'empty'],
  ['1.234', 'ambiguous'],
  ['12.3456', 'too-many-decimals'],
  ['1e5', 'not-a-number'],
  ['1,23,4', 'not-a-number'],
  ['$', 'not-a-number'],
  ['9999999999999', 'too-large'],
])('refuses "%s" as %s', (typed, problem) => {
  expect(parseMoney(typed)).toEqual({ ok: false, problem });
});

test('shows the sign, the thousands, and the code of any other currency', () => {
  expect(formatMoney('-12345678.90')).toBe('−$12,345,678.90');
  expect(formatMoney('8200.00', { signed: true })).toBe('+$8,200.00');
  expect(formatMoney('999.50', { whole: true, currency: 'USD' })).toBe('$1,000\u00a0USD');
});
