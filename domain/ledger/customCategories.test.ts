import { expect, test } from 'vitest';
import { aTransaction } from '../../dev/samples/records';
import { patch, remove } from '../changes';
import { buildCategoryDeletionChanges, isCategoryNameTaken } from './customCategories';

const category = { id: 'custom', name: 'Bebé', kind: 'expense', icon: 'baby-carriage' };
const row = aTransaction({ date: '2026-03-01', amount: '-10.00', categoryId: 'custom' });
const NO_REFERENCES = { rows: [], categoryRules: [], budgets: [] };

test.each([
  ['bebe', true],
  ['SUPER', true],
  ['Regalos', false],
])('isCategoryNameTaken(%s) is %s', (name, expected) => {
  expect(isCategoryNameTaken(name, [category], 'es')).toBe(expected);
});

test.each([
  ['expense', 'other'],
  ['income', 'received'],
  ['transfer', 'own-transfer'],
])('rows of a deleted %s category are reassigned to %s', (kind, categoryId) => {
  const changes = buildCategoryDeletionChanges(
    { ...category, kind },
    { ...NO_REFERENCES, rows: [row] },
  );
  expect(changes).toContainEqual(patch('transactions', row.id, { categoryId }));
});

test('unpairing a row cannot restore a deleted category', () => {
  const rows = [{ ...row, categoryId: 'own-transfer', unpairedCategoryId: 'custom' }];
  expect(buildCategoryDeletionChanges(category, { ...NO_REFERENCES, rows })).toContainEqual(
    patch('transactions', row.id, { unpairedCategoryId: 'other' }),
  );
});

test('deleting a category deletes only its own rules and budgets', () => {
  const records = [
    { id: 'a', categoryId: 'custom' },
    { id: 'b', categoryId: 'food' },
  ];
  expect(
    buildCategoryDeletionChanges(category, { rows: [], categoryRules: records, budgets: records }),
  ).toEqual([remove('categoryRules', 'a'), remove('budgets', 'a'), remove('categories', 'custom')]);
});
