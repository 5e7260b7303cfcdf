import { describe, expect, test } from 'vitest';
import { buildCardRow, buildImports, createDetector } from '../../support/insights';

/** One charge on the 7th of each month, the last in April 2026. */
const buildMonthlyCharges = (prices, fields = {}) =>
  prices.map((price, index) =>
    buildCardRow(`2026-0${5 - prices.length + index}-07`, `-${price}.00`, {
      description: 'Netflix',
      categoryId: 'subscriptions',
      ...fields,
    }),
  );

const buildAnswer = (status) => ({
  id: 'netflix',
  merchantKey: 'netflix',
  amount: '249.00',
  cadence: 'monthly',
  nextDate: '2026-05-07',
  status,
});

describe('price rise', () => {
  const detect = createDetector('price-rise');
  const rows = buildMonthlyCharges([249, 249, 249, 279]);

  test('is valued at a year of the difference', () => {
    expect(detect({ rows })).toMatchObject([
      {
        value: '360.00',
        evidence: rows.slice(2),
        facts: { oldPrice: '249.00', newPrice: '279.00', riseDate: '2026-04-07' },
      },
    ]);
  });

  test('is reported when only the first statement has the old price', () => {
    const fields = {
      rows: buildMonthlyCharges([219, 249, 249, 249]),
      imports: buildImports('card', '2026-01', '2026-04'),
    };
    expect(detect(fields)).toMatchObject([{ value: '360.00' }]);
  });

  test('keeps its key when the next charge arrives', () => {
    const nextCharge = { ...rows[3], id: 'may', date: '2026-05-07' };
    expect(detect({ rows: [...rows, nextCharge] })[0].key).toEqual(detect({ rows })[0].key);
  });

  test.each([
    ['a price cut', { rows: buildMonthlyCharges([249, 249, 249, 199]) }],
    ['a change under 3%', { rows: buildMonthlyCharges([249, 249, 249, 252]) }],
    ['a bill that always varies', { rows: buildMonthlyCharges([500, 520, 490, 530]) }],
    [
      'a larger transfer to a person',
      { rows: buildMonthlyCharges([500, 500, 500, 550], { categoryId: 'sent' }) },
    ],
    [
      'a prorated first charge',
      {
        rows: buildMonthlyCharges([190, 249, 249, 249]),
        imports: buildImports('card', '2025-12', '2026-04'),
      },
    ],
    ['a dismissed charge', { rows, recurring: [buildAnswer('dismissed')] }],
    [
      'a cancelled subscription',
      { rows, today: '2026-06-05', imports: buildImports('card', '2026-01', '2026-05') },
    ],
  ])('is not reported for %s', (_title, fields) => {
    expect(detect(fields)).toEqual([]);
  });
});

describe('new subscription', () => {
  const detect = createDetector('new-subscription');
  const rows = buildMonthlyCharges([249, 249, 249]);
  const imports = buildImports('card', '2026-01', '2026-04');

  test('is valued at its yearly cost', () => {
    expect(detect({ rows, imports })).toMatchObject([
      { value: '2988.00', evidence: rows, facts: { price: '249.00', firstDate: '2026-02-07' } },
    ]);
  });

  test.each([
    ['it is in the first statement', { imports: imports.slice(1) }],
    [
      'the statement before it is missing',
      { imports: [...buildImports('card', '2025-12', '2025-12'), ...imports.slice(1)] },
    ],
    [
      'the merchant charged earlier',
      { rows: [{ ...rows[0], id: 'earlier', date: '2025-11-20', accountId: 'debit' }, ...rows] },
    ],
    ['the user has confirmed it', { recurring: [buildAnswer('confirmed')] }],
    ['the row limit cut off earlier charges', { windowStart: '2026-01-20' }],
  ])('is not reported when %s', (_title, fields) => {
    expect(detect({ rows, imports, ...fields })).toEqual([]);
  });
});
