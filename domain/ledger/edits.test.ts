import { expect, test } from 'vitest';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { patch, put } from '../changes';
import { editedRow, restoringChanges } from './edits';

const accounts = [anAccount(), anAccount({ id: 'card', type: 'credit' })];
const createLedger = (rows) => ({ accounts, categories: [], anchors: [], imports: [], rows });
const row = aTransaction({ date: '2026-03-01', amount: '-85.50' });

test('an edit preserves a concurrent change to another field', () => {
  const ledger = createLedger([{ ...row, categoryId: 'food' }]);
  expect(editedRow(row, { ...row, note: 'Café' }, ledger).changes).toEqual([
    patch('transactions', row.id, { note: 'Café' }),
  ]);
});

test('renaming an imported row keeps its merchant key', () => {
  const importedRow = { ...row, printed: { date: row.date, amount: row.amount, text: 'OXXO' } };
  const fields = { ...importedRow, description: 'Hielos' };
  expect(editedRow(importedRow, fields, createLedger([importedRow])).row.merchantKey).toBe('oxxo');
});

test('renaming a manual row updates its merchant key', () => {
  const fields = { ...row, description: 'Hielos' };
  expect(editedRow(row, fields, createLedger([row])).row.merchantKey).toBe('hielos');
});

const payment = { ...row, categoryId: 'card-payment', pairId: 'partner', counterAccountId: 'card' };
const pairedRow = {
  ...payment,
  id: 'partner',
  accountId: 'card',
  amount: '85.50',
  pairId: row.id,
  counterAccountId: 'debit',
};

test('a restored row is paired with its partner again', () => {
  const ledger = createLedger([{ ...pairedRow, pairId: null, counterAccountId: null }]);
  expect(restoringChanges({ row: payment, partner: pairedRow }, 'restored', ledger)).toMatchObject([
    { id: 'restored', fields: { pairId: 'partner' } },
    { id: 'partner', fields: { pairId: 'restored', counterAccountId: 'debit' } },
  ]);
});

test('a restored row is unpaired when its partner no longer exists', () => {
  expect(
    restoringChanges({ row: payment, partner: pairedRow }, 'restored', createLedger([])),
  ).toEqual([
    put('transactions', { ...payment, id: 'restored', pairId: null, counterAccountId: null }),
  ]);
});
