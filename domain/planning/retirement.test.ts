import { expect, test } from 'vitest';
import { projectRetirement } from './retirement';

const PLAN = {
  savings: '100000.00',
  monthlyContribution: '1000.00',
  returnPercent: '12',
  inflationPercent: '0',
  years: 1,
};

test('compounds savings and end-of-month contributions monthly', () => {
  // 100,000 × 1.01^12 + 1,000 × (1.01^12 − 1) / 0.01
  expect(projectRetirement(PLAN).futureValue).toBe('125365.01');
});

test('with no return the future value equals the contributions', () => {
  expect(projectRetirement({ ...PLAN, returnPercent: '0' })).toMatchObject({
    futureValue: '112000.00',
    contributed: '112000.00',
  });
});

test('discounts the future value by yearly inflation', () => {
  const plan = {
    ...PLAN,
    monthlyContribution: '0.00',
    returnPercent: '0',
    inflationPercent: '25',
    years: 2,
  };
  expect(projectRetirement(plan).todaysMoney).toBe('64000.00');
});
