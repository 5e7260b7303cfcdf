import { expect, test } from 'vitest';
import { anAccount } from '../../dev/samples/records';
import { rangeOfMonth } from '../day';
import { listStatementCoverage } from './statementCoverage';

function listMarchGaps(...periods) {
  const imports = periods.map(([periodStart, periodEnd]) => ({
    status: 'confirmed',
    accountId: 'debit',
    periodStart,
    periodEnd,
  }));
  const sources = { accounts: [anAccount()], imports };
  return listStatementCoverage(sources, [], rangeOfMonth('2026-03')).map(({ gap }) => gap);
}

test('consecutive statements leave no gap', () => {
  expect(listMarchGaps(['2026-03-11', '2026-04-10'], ['2026-02-11', '2026-03-10'])).toEqual([null]);
});

test('the days after the last statement are a gap', () => {
  expect(listMarchGaps(['2026-02-11', '2026-03-10'])).toEqual([
    { from: '2026-03-11', to: '2026-03-31' },
  ]);
});

test('a skipped statement is a gap until the next one starts', () => {
  expect(listMarchGaps(['2026-01-11', '2026-02-10'], ['2026-03-11', '2026-04-10'])).toEqual([
    { from: '2026-03-01', to: '2026-03-10' },
  ]);
});

test('an account whose first statement is later is omitted', () => {
  expect(listMarchGaps(['2026-04-01', '2026-04-30'])).toEqual([]);
});
