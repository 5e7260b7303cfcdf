import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { anAccount, anAnchor, aTransaction } from '../../dev/samples/records';
import { buildUserData } from '../../dev/samples/userData';
import { CLOUD_COLLECTIONS } from '../collections';
import { exportCsv } from './csv';
import { exportJson } from './json';

const parseCsv = (text) => Papa.parse(text, { header: true }).data;

function exportTransaction(fields, language = 'es') {
  const transactions = [aTransaction({ date: '2026-03-01', amount: '-1234.50', ...fields })];
  const categories = [{ id: 'plants', name: 'Plantas', kind: 'expense' }];
  const userData = buildUserData({ accounts: [anAccount()], categories, transactions });
  return exportCsv(userData, 'transactions', language);
}

describe('CSV', () => {
  test('quotes, commas, accents and a two-line note stay in one record', () => {
    const csv = exportTransaction({ description: 'Peña, "El Güero"', note: 'uno\ndos' });
    expect(parseCsv(csv)).toMatchObject([{ Descripción: 'Peña, "El Güero"', Nota: 'uno\ndos' }]);
  });

  test('starts with the byte order mark that Excel needs for UTF-8', () => {
    expect(exportTransaction({}).charAt(0)).toBe('\ufeff');
  });

  test('a negative amount is an unquoted number', () => {
    expect(exportTransaction({})).toContain(',-1234.50,');
  });

  test.each(['=1+1', '+52 55 1234', '-1+1', '@SUM(A1)', ' =1+1', '=1+1\nsecond line', '-1\n=1+1'])(
    'the note %j is escaped as text',
    (note) => {
      expect(parseCsv(exportTransaction({ note }))[0].Nota).toBe(`'${note}`);
    },
  );

  test('account and custom category ids are replaced by names', () => {
    expect(parseCsv(exportTransaction({ categoryId: 'plants' }))).toMatchObject([
      { Cuenta: 'BBVA Débito', Categoría: 'Plantas' },
    ]);
  });

  test('headers and system categories follow the language', () => {
    expect(parseCsv(exportTransaction({}, 'en'))).toMatchObject([
      { Date: '2026-03-01', Category: 'Groceries' },
    ]);
  });

  test('other collections format timestamps as ISO 8601 and arrays as JSON', () => {
    const accounts = [anAccount({ last4s: ['0482'], createdAt: Date.UTC(2026, 2, 1) })];
    expect(parseCsv(exportCsv(buildUserData({ accounts }), 'accounts', 'es'))).toMatchObject([
      { createdAt: '2026-03-01T00:00:00.000Z', last4s: '["0482"]' },
    ]);
  });
});

describe('JSON', () => {
  const transactions = [aTransaction({ date: '2026-03-02', amount: '-100.10', note: '=1+1' })];
  const anchors = [anAnchor({ day: '2026-03-01', balance: '1000.00' })];
  const userData = buildUserData({ accounts: [anAccount()], anchors, transactions });
  const exported = JSON.parse(exportJson(userData, 'es', 1234));

  test('declares its format and version', () => {
    expect(exported).toMatchObject({ format: 'alcorte-export', version: 1, exportedAt: 1234 });
  });

  test('has a key for every synced collection', () => {
    expect(Object.keys(exported)).toEqual(expect.arrayContaining(CLOUD_COLLECTIONS));
  });

  test('keeps records unchanged', () => {
    expect(exported.transactions).toEqual(transactions);
  });

  test('adds the derived balance to each account', () => {
    expect(exported.accounts[0].balance).toBe('899.90');
  });
});
