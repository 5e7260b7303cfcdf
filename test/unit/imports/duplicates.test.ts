import { patch, put } from '@alcorte/domain/changes';
import { createPlaceholderAccount } from '@alcorte/domain/entities/account';
import { expect, test } from 'vitest';
import { buildStatementRow } from '../../../dev/samples/imports';
import { anAccount, aTransaction } from '../../../dev/samples/records';
import { openImportDriver } from '../../support/importDriver';

const TICKET = buildStatementRow('2026-05-03', 'CINEPOLIS', '-89.00');
const getIncluded = ({ rows }) => rows.map(({ included }) => included);

const openWithTransaction = (fields) =>
  openImportDriver([
    put('accounts', anAccount({ bank: 'bbva', last4s: ['7310'] })),
    put(
      'transactions',
      aTransaction({ id: 'saved', date: '2026-05-03', amount: '-89.00', ...fields }),
    ),
  ]);

test('identical rows of one file are both included', async () => {
  const driver = await openImportDriver();
  expect(getIncluded(driver.reviewStatement({ rows: [TICKET, TICKET] }))).toEqual([true, true]);
});

test('one saved transaction flags exactly one of two identical rows', async () => {
  const driver = await openWithTransaction({});
  expect(getIncluded(driver.reviewStatement({ rows: [TICKET, TICKET] }))).toEqual([false, true]);
});

test('importing the same statement again flags every row', async () => {
  const driver = await openImportDriver();
  await driver.importStatement({ rows: [TICKET, TICKET] });
  expect(getIncluded(driver.reviewStatement({ rows: [TICKET, TICKET] }))).toEqual([false, false]);
});

test.each([
  [{ date: '2026-05-02' }, true],
  [{ date: '2026-05-04' }, true],
  [{ date: '2026-05-05' }, false],
  [{ amount: '-89.01' }, false],
  [{ amount: '89.00' }, false],
  [{ accountId: 'another' }, false],
])('a saved transaction with %o is a duplicate: %s', async (fields, expected) => {
  const driver = await openWithTransaction(fields);
  expect(driver.reviewStatement({ rows: [TICKET] }).rows[0].duplicateOf !== null).toBe(expected);
});

test('a transaction entered before any account existed moves to its statement’s card', async () => {
  const placeholder = createPlaceholderAccount({ id: 'first', name: 'Mi cuenta', createdAt: 1 });
  const driver = await openImportDriver([
    put('accounts', placeholder),
    put(
      'transactions',
      aTransaction({ date: '2026-05-03', amount: '-89.00', accountId: placeholder.id }),
    ),
  ]);
  const { accountId } = await driver.importStatement({ accountType: 'credit', rows: [TICKET] });
  expect(driver.getLedger().rows).toMatchObject([{ source: 'manual', accountId }]);
});

test('the row with the nearest date is the one flagged', async () => {
  const driver = await openWithTransaction({});
  const rows = [{ ...TICKET, date: '2026-05-02' }, TICKET];
  expect(getIncluded(driver.reviewStatement({ rows }))).toEqual([true, false]);
});

test('equal fares on either side of a closing date are both kept', async () => {
  const driver = await openImportDriver();
  const buildFare = (date) => buildStatementRow(date, 'METROBUS', '-6.00');
  await driver.importStatement({
    periodStart: '2026-04-16',
    periodEnd: '2026-05-15',
    rows: [buildFare('2026-05-15')],
  });
  await driver.importStatement({
    periodStart: '2026-05-16',
    periodEnd: '2026-06-15',
    rows: [buildFare('2026-05-16')],
  });
  expect(driver.getTotals('2026-05').spending).toBe('12.00');
});

test('an edited row is matched by its printed values and keeps its edits', async () => {
  const driver = await openImportDriver();
  await driver.importStatement({ rows: [TICKET] });
  const edits = { date: '2026-05-08', amount: '-90.00', categoryId: 'food', note: 'Con Ana' };
  await driver.save([patch('transactions', driver.getLedger().rows[0].id, edits)]);
  await driver.importStatement({ rows: [TICKET] });
  expect(driver.getLedger().rows).toEqual([expect.objectContaining(edits)]);
});

test('a merged receipt takes the amount with the tip and adds no transaction', async () => {
  const driver = await openWithTransaction({ source: 'receipt', amount: '-80.00' });
  await driver.importStatement({ rows: [TICKET] }, { edits: { 0: { merged: true } } });
  expect(driver.getLedger().rows).toMatchObject([{ id: 'saved', amount: '-89.00' }]);
});

test('a charge more than a quarter above a receipt is not offered as its tip', async () => {
  const driver = await openWithTransaction({ source: 'receipt', amount: '-70.00' });
  expect(driver.reviewStatement({ rows: [TICKET] }).rows[0].tipOn).toBeNull();
});
