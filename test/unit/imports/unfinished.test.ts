import { newImport } from '@alcorte/domain/entities/statementImport';
import { listUnfinishedImports } from '@alcorte/domain/imports/unfinished';
import { expect, test } from 'vitest';

const NOW = 1_000_000;
const INTERRUPTED = { status: 'failed', error: 'interrupted' };
const buildRecord = (fields = {}) =>
  newImport({ id: 'import', status: 'extracting', fileName: 'mayo.pdf', createdAt: 0, ...fields });

function listImports({ local, remote, pendingIds = [] }) {
  const records = {
    uploads: local ? [buildRecord(local)] : [],
    imports: remote ? [buildRecord(remote)] : [],
  };
  return listUnfinishedImports(records, pendingIds, NOW);
}

test('an upload whose request died with the app is interrupted', () => {
  expect(listImports({ local: {} })).toMatchObject([INTERRUPTED]);
});

test('a retry in flight hides the server’s earlier failure', () => {
  const remote = { status: 'failed', error: 'password' };
  expect(listImports({ local: {}, remote, pendingIds: ['import'] })).toMatchObject([
    { status: 'extracting' },
  ]);
});

test('the server’s result is used while the request still hangs', () => {
  const remote = { status: 'ready' };
  expect(listImports({ local: {}, remote, pendingIds: ['import'] })).toMatchObject([remote]);
});

test('the server’s extraction continues until its deadline', () => {
  expect(listImports({ remote: { deadline: NOW + 1 } })).toMatchObject([{ status: 'extracting' }]);
});

test('the server’s extraction is interrupted after its deadline', () => {
  expect(listImports({ remote: { deadline: NOW - 1 } })).toMatchObject([INTERRUPTED]);
});

test('the server’s result replaces a lost response and keeps the local account and file', () => {
  const localFields = { accountId: 'debit', filePath: 'mayo.pdf' };
  expect(
    listImports({ local: { ...INTERRUPTED, ...localFields }, remote: { status: 'ready' } }),
  ).toMatchObject([{ status: 'ready', ...localFields }]);
});

test('a confirmed import is not listed', () => {
  expect(listImports({ remote: { status: 'confirmed' } })).toEqual([]);
});
