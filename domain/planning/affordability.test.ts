import { expect, test } from 'vitest';
import { checkAffordability, computeCapacity } from './affordability';

const MONTHS = [
  { income: '20000.00', spending: '14000.00' },
  { income: '20000.00', spending: '16000.00' },
  { income: '23000.00', spending: '18000.00' },
];

test('the available amount is the average surplus less the remaining budgets', () => {
  expect(computeCapacity(MONTHS, ['1500.00', '500.00'])).toMatchObject({
    surplus: '5000.00',
    available: '3000.00',
  });
});

test('an overspent budget does not increase the available amount', () => {
  expect(computeCapacity(MONTHS, ['2000.00', '-800.00']).available).toBe('3000.00');
});

test.each([
  ['3000.00', 'yes', 1],
  ['3000.01', 'tight', 1],
  ['5000.00', 'tight', 1],
  ['5000.01', 'no', 2],
  ['15000.00', 'no', 3],
])('a price of %s gives "%s" and %i month(s) of saving', (price, verdict, monthsNeeded) => {
  expect(checkAffordability(price, computeCapacity(MONTHS, ['2000.00']))).toEqual({
    verdict,
    monthsNeeded,
  });
});

test('with no surplus there is no number of months', () => {
  const capacity = computeCapacity([{ income: '9000.00', spending: '9000.00' }], []);
  expect(checkAffordability('1.00', capacity)).toEqual({ verdict: 'no', monthsNeeded: null });
});
