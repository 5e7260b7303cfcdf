import { expect, test } from 'vitest';
import { getGoalStatus } from './goals';

const GOAL = { target: '1200.00', saved: '200.00', deadline: '2027-04-08' };
const TODAY = '2027-01-08';

test('rounds the monthly amount up', () => {
  expect(getGoalStatus(GOAL, TODAY)).toEqual({
    state: 'dated',
    remaining: '1000.00',
    monthlyAmount: '333.34',
  });
});

test('a deadline under a month away needs the whole remainder', () => {
  expect(getGoalStatus({ ...GOAL, deadline: TODAY }, TODAY).monthlyAmount).toBe('1000.00');
});

test.each([
  ['reached', { saved: '1200.00', deadline: '2026-01-01' }],
  ['undated', { deadline: null }],
  ['overdue', { deadline: '2027-01-07' }],
])('reports a goal that is %s', (state, fields) => {
  expect(getGoalStatus({ ...GOAL, ...fields }, TODAY).state).toBe(state);
});
