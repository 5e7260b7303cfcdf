import { describe, expect, it } from 'vitest';
import { createCharges } from '../../dev/samples/charges';
import { anAccount } from '../../dev/samples/records';
import { answerCharge, listRecurringCharges, sumRecurringCosts } from './charges';
import { detectSeries } from './series';

const ACCOUNTS = [anAccount(), anAccount({ id: 'dollars', currency: 'USD' })];
const NETFLIX_ROWS = createCharges('2026-01-10', [31, 28]);

function listCharges(rows, context = {}) {
  return listRecurringCharges(detectSeries(rows, { accounts: ACCOUNTS, categories: [] }), {
    accounts: ACCOUNTS,
    answers: [],
    imports: [],
    dataThrough: null,
    today: '2026-03-25',
    ...context,
  });
}

function createDismissal(charge) {
  const { id, fields } = answerCharge(charge, 'dismissed');
  return { id, ...fields };
}

const createImport = (periodEnd) => ({ accountId: 'debit', status: 'confirmed', periodEnd });

describe('answers', () => {
  const answers = [createDismissal(listCharges(NETFLIX_ROWS)[0])];

  it('suggests a new series with its next date', () => {
    expect(listCharges(NETFLIX_ROWS)).toMatchObject([
      { status: 'suggested', nextDate: '2026-04-10' },
    ]);
  });

  it('keeps a dismissal after new charges at a higher price', () => {
    const rows = [...NETFLIX_ROWS, ...createCharges('2026-04-10', [30, 31], { amount: '-299.00' })];
    expect(listCharges(rows, { answers })).toMatchObject([
      { status: 'dismissed', amount: '299.00' },
    ]);
  });

  it('keeps a dismissal after older statements are imported', () => {
    const rows = [...createCharges('2025-11-10', [30]), ...NETFLIX_ROWS];
    expect(listCharges(rows, { answers })).toMatchObject([{ status: 'dismissed' }]);
  });

  it('keeps a dismissal when the same charge resumes after a long gap', () => {
    const rows = [...NETFLIX_ROWS, ...createCharges('2026-10-22', [31, 30])];
    const statuses = listCharges(rows, { answers }).map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set(['dismissed']));
  });

  it('does not apply a dismissal to another plan at the same merchant', () => {
    const rows = [...NETFLIX_ROWS, ...createCharges('2026-01-20', [31, 28], { amount: '-69.00' })];
    expect(listCharges(rows, { answers })).toMatchObject([
      { amount: '249.00', status: 'dismissed' },
      { amount: '69.00', status: 'suggested' },
    ]);
  });
});

describe('lapsed charges', () => {
  it('lapses when a later statement lacks the charge', () => {
    expect(listCharges(NETFLIX_ROWS, { imports: [createImport('2026-04-30')] })[0].lapsed).toBe(
      true,
    );
  });

  it('stays active while its account has no later statement', () => {
    const context = {
      imports: [createImport('2026-03-31')],
      dataThrough: '2026-07-01',
      today: '2026-07-01',
    };
    expect(listCharges(NETFLIX_ROWS, context)).toMatchObject([
      { lapsed: false, nextDate: '2026-07-10' },
    ]);
  });

  it('lapses when its account is archived', () => {
    expect(listCharges(NETFLIX_ROWS, { accounts: [anAccount({ archived: true })] })[0].lapsed).toBe(
      true,
    );
  });
});

describe('total cost', () => {
  it('sums each currency separately', () => {
    const dollarRows = createCharges('2026-01-20', [31, 28], {
      accountId: 'dollars',
      amount: '-20.00',
    });
    expect(sumRecurringCosts(listCharges([...NETFLIX_ROWS, ...dollarRows]))).toEqual([
      { currency: 'MXN', monthly: '249.00', yearly: '2988.00' },
      { currency: 'USD', monthly: '20.00', yearly: '240.00' },
    ]);
  });

  it.each([{ status: 'dismissed' }, { lapsed: true }])('excludes a charge with %j', (fields) => {
    expect(sumRecurringCosts([{ ...listCharges(NETFLIX_ROWS)[0], ...fields }])).toEqual([]);
  });
});
