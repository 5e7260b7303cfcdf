import { expect, test } from 'vitest';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { buildTaxReport } from './taxReport';

const ACCOUNTS = [
  anAccount(),
  anAccount({ id: 'cash', type: 'cash' }),
  anAccount({ id: 'dollars', currency: 'USD' }),
];

const createRow = (amount, fields = {}) =>
  aTransaction({ date: '2026-03-01', amount, categoryId: 'health', deductible: true, ...fields });

test('groups deductible rows by category, largest first', () => {
  const rows = [
    createRow('-800.00'),
    createRow('-200.50'),
    createRow('-4000.00', { categoryId: 'education' }),
    createRow('-99.00', { deductible: false }),
  ];
  expect(buildTaxReport(rows, ACCOUNTS)).toMatchObject({
    total: '5000.50',
    groups: [
      { categoryId: 'education', total: '4000.00' },
      { categoryId: 'health', total: '1000.50' },
    ],
  });
});

test('a deductible refund reduces the total', () => {
  expect(buildTaxReport([createRow('-800.00'), createRow('300.00')], ACCOUNTS).total).toBe(
    '500.00',
  );
});

test('another currency is not added to the peso total', () => {
  const rows = [createRow('-800.00'), createRow('-50.00', { accountId: 'dollars' })];
  expect(buildTaxReport(rows, ACCOUNTS).total).toBe('800.00');
});

test('flags a row paid from a cash account', () => {
  const { groups } = buildTaxReport([createRow('-800.00', { accountId: 'cash' })], ACCOUNTS);
  expect(groups[0].rows[0].paidInCash).toBe(true);
});
