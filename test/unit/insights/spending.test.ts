import { newBudget } from '@alcorte/domain/budgets/planning';
import { dayInMonth } from '@alcorte/domain/day';
import { describe, expect, test } from 'vitest';
import { buildCardRow, buildImports, CARD, createDetector } from '../../support/insights';

/** `count` meals on consecutive days, from the first of `month`. */
const buildMeals = (month, count, amount, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    buildCardRow(dayInMonth(month, index + 1), amount, {
      description: 'Starbucks',
      categoryId: 'food',
      ...fields,
    }),
  );

describe('category spike', () => {
  const detect = createDetector('category-spike');
  const imports = buildImports('card', '2026-01', '2026-04');
  const baseline = ['2026-01', '2026-02', '2026-03'].flatMap((month) =>
    buildMeals(month, 16, '-125.00'),
  );
  const spike = buildMeals('2026-04', 20, '-250.00');
  const rows = [...baseline, ...spike];

  test('is the latest complete month less the earlier average', () => {
    expect(detect({ rows, imports })).toMatchObject([
      {
        value: '3000.00',
        evidence: spike,
        facts: { month: '2026-04', spent: '5000.00', average: '2000.00', topMerchant: 'Starbucks' },
      },
    ]);
  });

  test('is reported for a few large purchases, when earlier months were nearly equal', () => {
    const regularMeals = [
      ...buildMeals('2026-01', 4, '-500.00'),
      ...buildMeals('2026-02', 4, '-540.00'),
      ...buildMeals('2026-03', 4, '-460.00'),
    ];
    expect(
      detect({ rows: [...regularMeals, ...buildMeals('2026-04', 4, '-1000.00')], imports }),
    ).toMatchObject([{ value: '2000.00' }]);
  });

  test('leaves a partly covered month out of the average', () => {
    const [december] = buildImports('card', '2025-12', '2025-12');
    const findings = detect({
      rows: [buildCardRow('2025-12-28', '-125.00', { categoryId: 'food' }), ...rows],
      imports: [{ ...december, periodStart: '2025-12-04' }, ...imports],
    });
    expect(findings).toMatchObject([{ facts: { average: '2000.00', baselineMonthCount: 3 } }]);
  });

  test('is not reported for a month that its statement covers in part', () => {
    const partialApril = { ...imports[3], periodEnd: '2026-04-25' };
    expect(detect({ rows, imports: [...imports.slice(0, 3), partialApril] })).toEqual([]);
  });

  test('is not caused by adding an account', () => {
    const debitMeals = buildMeals('2026-04', 20, '-250.00', { accountId: 'debit' });
    const debitImports = buildImports('debit', '2026-04', '2026-04');
    expect(
      detect({ rows: [...baseline, ...debitMeals], imports: [...imports, ...debitImports] }),
    ).toEqual([]);
  });

  test('is not caused by a purchase that was refunded', () => {
    const refundedPurchase = [
      ...buildMeals('2026-04', 1, '-9000.00'),
      ...buildMeals('2026-05', 1, '9000.00'),
    ];
    expect(detect({ rows: [...baseline, ...refundedPurchase], imports })).toEqual([]);
  });

  test('is not caused by a monthly bill that falls twice in a month', () => {
    const bills = ['01-02', '02-02', '03-02', '04-01', '04-30'].map((day) =>
      buildCardRow(`2026-${day}`, '-2500.00', { categoryId: 'utilities' }),
    );
    expect(detect({ rows: bills, imports })).toEqual([]);
  });
});

describe('small purchases', () => {
  const detect = createDetector('small-purchases');
  const imports = buildImports('card', '2026-04', '2026-04');

  test('sums the purchases of $150 or less in a complete month', () => {
    const smallMeals = buildMeals('2026-04', 18, '-75.00');
    expect(
      detect({ imports, rows: [...smallMeals, ...buildMeals('2026-04', 1, '-150.01')] }),
    ).toMatchObject([
      {
        value: '1350.00',
        evidence: smallMeals,
        facts: { purchaseCount: 18, yearlyCost: '16200.00' },
      },
    ]);
  });

  test.each([
    ['a few purchases', buildMeals('2026-04', 14, '-75.00')],
    ['fares', buildMeals('2026-04', 20, '-75.00', { categoryId: 'transport' })],
    ['the current month', buildMeals('2026-05', 15, '-75.00')],
  ])('ignores %s', (_title, rows) => {
    expect(detect({ imports, rows })).toEqual([]);
  });
});

describe('budget pace', () => {
  const detect = createDetector('budget-pace');
  const budget = newBudget('2026-05', 'food', '3000.00');
  const rows = buildMeals('2026-05', 11, '-210.00');

  test('projects the overrun, the day it runs out and a daily allowance', () => {
    expect(detect({ budgets: [budget], rows })).toMatchObject([
      {
        value: '1550.00',
        facts: { spent: '2310.00', runOutDate: '2026-05-20', dailyAllowance: '43.00' },
      },
    ]);
  });

  test.each([
    ['spending is on pace', { rows: buildMeals('2026-05', 10, '-140.00') }],
    [
      'one large purchase explains it',
      { rows: [...buildMeals('2026-05', 1, '-2000.00'), ...buildMeals('2026-05', 4, '-60.00')] },
    ],
    ['the budget has already run out', { rows: buildMeals('2026-05', 15, '-210.00') }],
    ['the month has just begun', { today: '2026-05-06' }],
    ['the budget is shared', { budgets: [{ ...budget, familyId: 'family' }] }],
  ])('is not reported when %s', (_title, fields) => {
    expect(detect({ budgets: [budget], rows, ...fields })).toEqual([]);
  });
});

describe('missing statement', () => {
  const detect = createDetector('missing-statement');
  const imports = buildImports('card', '2026-02', '2026-03');
  const rows = [buildCardRow('2026-02-10', '-8000.00'), buildCardRow('2026-03-10', '-10000.00')];

  test('is valued at the account’s average spending', () => {
    expect(detect({ imports, rows })).toMatchObject([
      { value: '9000.00', facts: { firstMonth: '2026-04', lastMonth: '2026-04' } },
    ]);
  });

  test.each([
    ['2026-05-06', 0],
    ['2026-05-07', 1],
  ])('waits a week after the closing date: on %s there are %i', (today, expectedCount) => {
    expect(detect({ imports, rows, today })).toHaveLength(expectedCount);
  });

  test.each([
    ['one statement covers two months', [{ ...imports[0], periodEnd: '2026-03-31' }], '4000.00'],
    ['a statement was imported twice', [...imports, { ...imports[1], id: 'repeat' }], '9000.00'],
  ])('averages by month when %s', (_title, accountImports, averageSpending) => {
    expect(detect({ imports: accountImports, rows })).toMatchObject([
      { facts: { averageSpending } },
    ]);
  });

  test('finds a gap between two statements', () => {
    const gapImports = [imports[0], ...buildImports('card', '2026-04', '2026-04')];
    expect(detect({ imports: gapImports, rows })).toMatchObject([
      { facts: { firstMonth: '2026-03' } },
    ]);
  });

  test('keeps its key as the gap grows', () => {
    expect(detect({ imports, rows, today: '2026-06-15' })).toMatchObject([
      { key: detect({ imports, rows })[0].key, value: '18000.00' },
    ]);
  });

  test('ignores an archived account', () => {
    expect(detect({ imports, rows, accounts: [{ ...CARD, archived: true }] })).toEqual([]);
  });
});
