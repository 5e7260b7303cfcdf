import { findSimilarAccount } from '@alcorte/domain/imports/targetAccount';
import { findMismatch, findRepetition } from '@alcorte/domain/imports/warnings';
import { expect, test } from 'vitest';
import { buildReadyUpload, buildStatement } from '../../../dev/samples/imports';
import { anAccount } from '../../../dev/samples/records';
import { openImportDriver } from '../../support/importDriver';

test.each([
  [{}, null],
  [{ currency: 'USD' }, 'currency'],
  [{ accountType: 'credit' }, 'kind'],
  [{ bank: 'banorte' }, 'bank'],
  [{ last4: '0001' }, 'digits'],
  [{ last4: null }, null],
])('a statement with %o has the mismatch %s', (fields, expected) => {
  expect(findMismatch(buildStatement(fields), anAccount({ bank: 'bbva', last4s: ['7310'] }))).toBe(
    expected,
  );
});

test.each([
  ['2026-05-20', 'overlap'],
  ['2026-05-31', undefined],
  ['2026-06-01', undefined],
])('after importing May, a period from %s gives the warning %s', async (periodStart, expected) => {
  const record = await (await openImportDriver()).importStatement({});
  const upload = buildReadyUpload({ periodStart, periodEnd: '2026-06-30' });
  expect(findRepetition(upload, upload.statement, record.accountId, [record])?.kind).toBe(expected);
});

test('the same file is recognised even when it targets another account', async () => {
  const record = await (await openImportDriver()).importStatement({});
  const upload = buildReadyUpload({}, { digest: record.digest });
  expect(findRepetition(upload, upload.statement, 'another', [record]).kind).toBe('same-file');
});

test('the same file goes to the same account, even if it prints no bank and no digits', async () => {
  const statement = { bank: null, bankName: null, last4: null };
  const driver = await openImportDriver();
  const { digest, accountId } = await driver.importStatement(statement);
  expect(driver.reviewUpload(buildReadyUpload(statement, { digest })).account.id).toBe(accountId);
});

test.each([
  ['the same bank and other digits', { bank: 'bbva', last4s: ['0001'] }, true],
  ['no bank and no digits', { name: 'Mi cuenta', institution: '' }, true],
  ['another bank', { name: 'Nómina', institution: 'Banorte' }, false],
])('an account with %s is suggested only if it may be the same', (_, fields, expected) => {
  expect(findSimilarAccount(buildStatement({}), [anAccount(fields)]) !== undefined).toBe(expected);
});
