import { describe, expect, it } from 'vitest';
import { createCharges } from '../../dev/samples/charges';
import { anAccount, aTransaction } from '../../dev/samples/records';
import { normalizeMerchant } from '../merchant';
import { detectSeries, expectedDays } from './series';

const BOOKS = {
  accounts: [anAccount(), anAccount({ id: 'dollars', currency: 'USD' })],
  categories: [],
};

const summarizeSeries = (rows) =>
  detectSeries(rows, BOOKS)
    .map((series) => `${series.cadence} ${series.amount} x${series.rows.length}`)
    .sort();

function createStatementRow(descriptor, date, amount) {
  const { key, name } = normalizeMerchant(descriptor);
  return aTransaction({
    date,
    amount,
    description: name,
    merchantKey: key,
    categoryId: 'subscriptions',
  });
}

const createMonthlyRows = (amounts, categoryId = 'other') =>
  amounts.map((amount, index) =>
    aTransaction({ date: `2026-0${index + 1}-10`, amount, categoryId }),
  );

describe('cadence', () => {
  it.each([
    ['weekly', [7, 7]],
    ['weekly', [4, 10]],
    ['monthly', [28, 31]],
    ['monthly', [25, 34]],
    ['yearly', [362, 368]],
  ])('detects %s charges at intervals of %j days', (cadence, intervals) => {
    const rows = createCharges('2024-01-10', intervals, { categoryId: 'other' });
    expect(summarizeSeries(rows)).toEqual([`${cadence} 249.00 x3`]);
  });

  it.each([[[30]], [[3, 3]], [[11, 11]], [[24, 24]], [[35, 35]], [[361, 361]], [[369, 369]]])(
    'detects nothing at intervals of %j days',
    (intervals) => {
      expect(summarizeSeries(createCharges('2024-01-10', intervals))).toEqual([]);
    },
  );

  it('continues a series across a missing statement', () => {
    expect(summarizeSeries(createCharges('2026-01-10', [31, 28, 61]))).toEqual([
      'monthly 249.00 x4',
    ]);
  });

  it('ignores isolated charges before the series', () => {
    const rows = [...createCharges('2024-03-01', [200]), ...createCharges('2026-01-10', [31, 28])];
    expect(summarizeSeries(rows)).toEqual(['monthly 249.00 x3']);
  });

  it('restores the billing day after a short month', () => {
    const [series] = detectSeries(createCharges('2025-12-31', [31, 28]), BOOKS);
    expect(expectedDays(series, { from: '2026-03-01', to: '2026-05-31' })).toEqual([
      '2026-03-31',
      '2026-04-30',
      '2026-05-31',
    ]);
  });
});

describe('amounts', () => {
  it('accepts amounts within 10% of each other', () => {
    expect(summarizeSeries(createMonthlyRows(['-100.00', '-110.00', '-105.00']))).toEqual([
      'monthly 105.00 x3',
    ]);
  });

  it('rejects amounts more than 10% apart', () => {
    expect(summarizeSeries(createMonthlyRows(['-100.00', '-105.00', '-110.01']))).toEqual([]);
  });

  it('keeps one series through changing descriptors and a price rise', () => {
    const rows = [
      createStatementRow('SPOTIFY P1A2', '2026-01-15', '-129.00'),
      createStatementRow('PAYPAL *SPOTIFY', '2026-02-16', '-129.00'),
      createStatementRow('SPOTIFY P9Z8', '2026-03-17', '-129.00'),
      createStatementRow('SPOTIFY P9Z8', '2026-04-15', '-149.00'),
    ];
    expect(detectSeries(rows, BOOKS)).toMatchObject([
      {
        cadence: 'monthly',
        amount: '149.00',
        yearlyCost: '1788.00',
        rise: { from: '129.00', to: '149.00' },
      },
    ]);
  });

  it.each([2, 3])('continues after a promotion, once the full price has %i charges', (count) => {
    const amounts = [...Array(3).fill('-59.00'), ...Array(count).fill('-129.00')];
    expect(detectSeries(createMonthlyRows(amounts, 'subscriptions'), BOOKS)).toMatchObject([
      { amount: '129.00', rise: { from: '59.00', to: '129.00' } },
    ]);
  });

  it('does not take one large payment for the new price', () => {
    const rows = createMonthlyRows(['-99.00', '-99.00', '-99.00', '-899.00'], 'subscriptions');
    expect(summarizeSeries(rows)).toEqual(['monthly 99.00 x3']);
  });

  it('finds three equal plans that are billed on one day', () => {
    const rows = createCharges('2026-01-03', [0, 0, 31, 0, 0, 28, 0, 0]);
    expect(summarizeSeries(rows)).toEqual(Array(3).fill('monthly 249.00 x3'));
  });

  it('reports no price rise for a bill that always varies', () => {
    const rows = createMonthlyRows(['-500.00', '-520.00', '-510.00', '-540.00'], 'utilities');
    expect(detectSeries(rows, BOOKS)).toMatchObject([{ rise: null }]);
  });

  it('separates two plans at one merchant', () => {
    const rows = ['01', '02', '03'].flatMap((month) => [
      createStatementRow('APPLE.COM/BILL', `2026-${month}-03`, '-49.00'),
      createStatementRow('APPLE.COM/BILL', `2026-${month}-18`, '-129.00'),
    ]);
    expect(summarizeSeries(rows)).toEqual(['monthly 129.00 x3', 'monthly 49.00 x3']);
  });

  it.each([
    ['on a fixed day', '2026-01-05', [31, 28, 31]],
    ['at the end of the month', '2026-01-31', [28, 31, 30]],
  ])('finds a membership billed %s among other purchases', (_name, startDate, intervals) => {
    const fields = { description: 'Amazon', categoryId: 'shopping' };
    const membership = createCharges(startDate, intervals, { ...fields, amount: '-99.00' });
    const purchases = createCharges('2026-01-02', [9, 2, 17, 13, 3, 21, 12, 16], fields).map(
      (row, index) => ({ ...row, amount: `-${150 + index * 137}.00` }),
    );
    expect(summarizeSeries([...membership, ...purchases])).toEqual(['monthly 99.00 x4']);
  });
});

describe('exclusions', () => {
  it.each([
    ['instalments', { instalment: { number: 3, total: 12 } }],
    ['card payments', { categoryId: 'card-payment' }],
    ['cash withdrawals', { categoryId: 'cash' }],
    ['income', { categoryId: 'salary', amount: '19000.00' }],
    ['refunds', { amount: '249.00' }],
  ])('ignores %s', (_name, fields) => {
    expect(summarizeSeries(createCharges('2026-01-10', [31, 28], fields))).toEqual([]);
  });

  it('ignores a daily fare', () => {
    const rows = createCharges('2026-01-01', Array(90).fill(1), {
      amount: '-6.00',
      categoryId: 'transport',
    });
    expect(summarizeSeries(rows)).toEqual([]);
  });

  it('does not combine charges in different currencies', () => {
    const [first, ...rest] = createCharges('2026-01-10', [31, 28]);
    expect(summarizeSeries([{ ...first, accountId: 'dollars' }, ...rest])).toEqual([]);
  });
});
