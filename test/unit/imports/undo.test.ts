import { patch, put } from '@alcorte/domain/changes';
import { findRepetition } from '@alcorte/domain/imports/warnings';
import { expect, test } from 'vitest';
import { buildReadyUpload, buildStatementRow } from '../../../dev/samples/imports';
import { anAccount, anAnchor, aTransaction } from '../../../dev/samples/records';
import { openImportDriver } from '../../support/importDriver';

const ROWS = Array.from({ length: 40 }, (_, index) =>
  buildStatementRow('2026-05-03', 'OXXO', `-${index + 1}00.00`),
);

const openWithAccount = (...changes) =>
  openImportDriver([
    put('accounts', anAccount()),
    put('anchors', anAnchor({ day: '2026-04-30', balance: '900.00' })),
    ...changes,
  ]);

test('restores the previous balance', async () => {
  const driver = await openWithAccount();
  const record = await driver.importStatement({ rows: ROWS });
  expect(driver.getBalance('debit')).toBe('5000.00');
  await driver.undoImport(record);
  expect(driver.getBalance('debit')).toBe('900.00');
});

test('lets the same file be imported again with no duplicate and no warning', async () => {
  const driver = await openWithAccount();
  const record = await driver.importStatement({ rows: ROWS });
  await driver.undoImport(record);
  const { upload, part, rows } = driver.reviewUpload(
    buildReadyUpload({ rows: ROWS }, { digest: record.digest }),
  );
  expect(rows.filter(({ included }) => included)).toHaveLength(40);
  expect(findRepetition(upload, part.reading, 'debit', driver.getLedger().imports)).toBeNull();
});

test('keeps the rows that a later import skipped as duplicates', async () => {
  const driver = await openWithAccount();
  const first = await driver.importStatement({ rows: ROWS });
  const second = await driver.importStatement({ rows: ROWS.slice(0, 2) });
  await driver.undoImport(first);
  expect(driver.getLedger()).toMatchObject({
    imports: [{ id: second.id, rowCount: 2 }],
    rows: [{ importId: second.id }, { importId: second.id }],
  });
});

test.each([
  ['a manual transaction that matched a row', { amount: '-100.00' }],
  ['a receipt that was merged with its tip', { amount: '-90.00', source: 'receipt' }],
])('restores %s', async (_, fields) => {
  const transaction = aTransaction({ date: '2026-05-03', ...fields });
  const driver = await openWithAccount(put('transactions', transaction));
  await driver.undoImport(
    await driver.importStatement({ rows: ROWS }, { edits: { 0: { merged: true } } }),
  );
  expect(driver.getLedger().rows).toEqual([transaction]);
});

test('keeps an imported row with an attached photo as a receipt', async () => {
  const driver = await openWithAccount();
  const record = await driver.importStatement({ rows: ROWS });
  await driver.save([
    patch('transactions', driver.getLedger().rows[0].id, { receiptPath: 'ticket.jpg' }),
  ]);
  await driver.undoImport(record);
  expect(driver.getLedger().rows).toMatchObject([
    { source: 'receipt', importId: null, receiptPath: 'ticket.jpg' },
  ]);
});

test('a note survives undoing an import and importing the file again', async () => {
  const driver = await openWithAccount();
  const record = await driver.importStatement({});
  const edits = { note: 'Pilas', date: '2026-05-20' };
  await driver.save([patch('transactions', driver.getLedger().rows[0].id, edits)]);
  await driver.undoImport(record);
  await driver.importStatement({});
  expect(driver.getLedger().rows).toMatchObject([edits]);
});
