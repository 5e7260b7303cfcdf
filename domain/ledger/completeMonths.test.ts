import { expect, test } from 'vitest';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { monthOf } from '../day';
import { groupBy } from '../lists';
import { findCompleteMonths } from './completeMonths';

const ACCOUNTS = [anAccount(), anAccount({ id: 'card', type: 'credit' })];
const ROW_DATES = ['2026-09-02', '2026-10-10', '2026-11-10', '2026-12-10', '2027-01-03'];

const createRow = (date, fields = {}) => aTransaction({ date, amount: '-10.00', ...fields });
const createImport = (accountId, periodStart, periodEnd) => ({
  status: 'confirmed',
  accountId,
  periodStart,
  periodEnd,
});

function findMonths({
  rows = ROW_DATES.map((date) => createRow(date)),
  imports = [],
  accounts = ACCOUNTS,
  count = 12,
}) {
  const rowsByMonth = Object.fromEntries(groupBy(rows, ({ date }) => monthOf(date)));
  return findCompleteMonths({ accounts, imports, rowsByMonth, today: '2027-01-08' }, count);
}

test('returns the newest finished months, up to the count', () => {
  expect(findMonths({ count: 3 })).toEqual(['2026-12', '2026-11', '2026-10']);
});

test('excludes a first month whose manual entries start part-way through', () => {
  expect(findMonths({ rows: [createRow('2026-11-20'), createRow('2026-12-20')] })).toEqual([
    '2026-12',
  ]);
});

test('requires statements for every day of the month', () => {
  const imports = [
    createImport('card', '2026-09-05', '2026-10-04'),
    createImport('card', '2026-10-05', '2026-11-04'),
  ];
  expect(findMonths({ imports })).toEqual(['2026-10']);
});

test('excludes a month whose statement is missing between two others', () => {
  const imports = [
    createImport('debit', '2026-10-01', '2026-10-31'),
    createImport('debit', '2026-12-01', '2026-12-31'),
  ];
  expect(findMonths({ imports })).not.toContain('2026-11');
});

test('includes months before the first statement of a new account', () => {
  const imports = [createImport('card', '2026-11-05', '2026-12-04')];
  expect(findMonths({ imports })).toEqual(['2026-10', '2026-09']);
});

test('excludes a month in which a card with no statement for it was paid', () => {
  const rows = [createRow('2026-09-02'), createRow('2026-10-10', { counterAccountId: 'card' })];
  const imports = [createImport('card', '2026-11-05', '2026-12-04')];
  expect(findMonths({ rows, imports })).toEqual(['2026-09']);
});

test('ignores the statements of an archived account', () => {
  const accounts = [anAccount(), anAccount({ id: 'card', type: 'credit', archived: true })];
  const imports = [createImport('card', '2026-09-05', '2026-10-04')];
  expect(findMonths({ accounts, imports })).toHaveLength(4);
});
