import { expect, test } from 'vitest';
import { aTransaction } from '../../dev/samples/records';
import { suggestCategoryId } from './categorySuggestion';

const sources = {
  rows: [
    aTransaction({ date: '2026-03-02', amount: '-10.00', categoryId: 'groceries' }),
    aTransaction({ date: '2026-03-01', amount: '-10.00', categoryId: 'utilities' }),
  ],
  categories: [],
  categoryRules: [],
};
const categoryRules = [{ merchantKey: 'oxxo', categoryId: 'food' }];

test('the merchant’s newest row gives the category', () => {
  expect(suggestCategoryId('OXXO', true, sources)).toBe('groceries');
});

test('a rule takes precedence over previous rows', () => {
  expect(suggestCategoryId('Oxxo', true, { ...sources, categoryRules })).toBe('food');
});

test('a known brand gives the category when there is no previous row', () => {
  expect(suggestCategoryId('netflix', true, sources)).toBe('subscriptions');
});

test('a deposit does not inherit the category of charges', () => {
  expect(suggestCategoryId('Oxxo', false, { ...sources, categoryRules })).toBeUndefined();
});
